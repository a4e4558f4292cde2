import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getServerHost, type ErpConnection } from '../../domain/erpConnection';
import { searchLocations, type LocationNode } from '../../domain/erpLocations';
import { useImportSession } from '../../hooks/erp/useErpImport';
import { useLocationSelection } from '../../hooks/erp/useLocationSelection';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { VirtualizedListGroup } from '../ui/VirtualizedListGroup';
import { ConnectionCard } from './ConnectionCard';
import { ImportDialogs } from './ImportDialogs';
import { LocationRow } from './LocationRow';
import { SelectionControls } from './SelectionControls';

interface LocationPickerProps {
  connection: ErpConnection;
  locations: readonly LocationNode[];
}

export function LocationPicker({ connection, locations }: LocationPickerProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const listedLocations = useMemo(() => searchLocations(locations, searchText), [locations, searchText]);
  const selection = useLocationSelection(locations);
  const selectedLocations = locations.filter(({ id }) => selection.selectedIds.has(id));
  const importMutation = useImportSession(selectedLocations);

  function startImport(): void {
    Keyboard.dismiss();
    importMutation.mutate('all');
  }

  return (
    <>
      <VirtualizedListGroup
        rows={listedLocations}
        renderRow={(location) => (
          <LocationRow
            location={location}
            isSearchResult={isSearching}
            isSelected={selection.selectedIds.has(location.id)}
            onPress={() => selection.toggleLocation(location.id)}
          />
        )}
        header={
          <>
            {/* Hidden while searching, so that the results are above the keyboard. */}
            {!isSearching && (
              <ConnectionCard
                connection={connection}
                detail={`${getServerHost(connection.url)} · ${connection.database}`}
              />
            )}
            <SearchField label={t('erp.import.search')} value={searchText} onChangeText={setSearchText} />
            <SelectionControls locations={locations} listedLocations={listedLocations} selection={selection} />
          </>
        }
      />
      <ScreenFooter>
        <Button
          label={t('erp.import.submit', { count: selectedLocations.length })}
          disabled={selectedLocations.length === 0}
          onPress={startImport}
        />
      </ScreenFooter>
      <ImportDialogs mutation={importMutation} />
    </>
  );
}
