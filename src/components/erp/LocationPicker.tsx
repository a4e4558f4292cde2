import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getServerHost, type ErpConnection } from '../../domain/erpConnection';
import { searchLocations, type LocationNode } from '../../domain/erpLocations';
import { useImportSession } from '../../hooks/erp/useErpImport';
import { useLocationSelection, type LocationSelection } from '../../hooks/erp/useLocationSelection';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ScreenFooter } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';
import { SectionHeader } from '../ui/SectionHeader';
import { StateCard } from '../ui/StateCard';
import { SwitchRow } from '../ui/SwitchRow';
import { VirtualizedListGroup } from '../ui/VirtualizedListGroup';
import { ConnectionCard } from './ConnectionCard';
import { ImportDialogs } from './ImportDialogs';
import { LocationRow } from './LocationRow';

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
  const sessionImport = useImportSession(selectedLocations);

  function startImport(): void {
    Keyboard.dismiss();
    sessionImport.mutate('all');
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
      <ImportDialogs mutation={sessionImport} />
    </>
  );
}

interface SelectionControlsProps {
  locations: readonly LocationNode[];
  listedLocations: readonly LocationNode[];
  selection: LocationSelection;
}

function SelectionControls({ locations, listedLocations, selection }: SelectionControlsProps): ReactElement {
  const { t } = useTranslation();
  if (listedLocations.length === 0) {
    return <StateCard icon="search" title={t('erp.import.noMatchTitle')} message={t('erp.import.noMatchMessage')} />;
  }
  const listedIds = listedLocations.map(({ id }) => id);
  const areAllSelected = listedIds.every((id) => selection.selectedIds.has(id));
  return (
    <>
      {listedLocations.some(({ descendantCount }) => descendantCount > 0) && (
        <ListGroup>
          <SwitchRow
            title={t('erp.import.includeChildren')}
            isOn={selection.includesDescendants}
            onChange={selection.setIncludesDescendants}
          />
        </ListGroup>
      )}
      <SectionHeader
        title={t('erp.import.selectedCount', {
          selectedCount: selection.selectedIds.size,
          locationCount: locations.length,
        })}
        action={{
          label: areAllSelected ? t('erp.import.clear') : t('erp.import.selectAll'),
          onPress: () => selection.setSelected(listedIds, !areAllSelected),
        }}
      />
    </>
  );
}
