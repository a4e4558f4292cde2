import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScanLocation } from '../../domain/scan';
import { getItemCount } from '../../domain/summary';
import { useLocationTotals } from '../../hooks/sessions/useTotals';
import { ListGroup } from '../ui/ListGroup';
import { OptionRow } from '../ui/OptionRow';
import { QueryView } from '../ui/QueryView';
import { Sheet } from '../ui/Sheet';
import { SheetList } from './SheetList';

interface ScanLocationSheetProps {
  sessionId: string;
  selectedLocationName: ScanLocation;
  onSelect: (locationName: ScanLocation) => void;
  onClose: () => void;
}

export function ScanLocationSheet({
  sessionId,
  selectedLocationName,
  onSelect,
  onClose,
}: ScanLocationSheetProps): ReactElement {
  const { t } = useTranslation();
  const locationsQuery = useLocationTotals(sessionId);

  function selectLocation(locationName: ScanLocation): void {
    onSelect(locationName);
    onClose();
  }

  return (
    <Sheet
      hasOwnScrolling
      title={t('scanner.location.title')}
      subtitle={t('scanner.location.subtitle')}
      onClose={onClose}
    >
      <ListGroup>
        <OptionRow
          title={t('scanner.location.all')}
          subtitle={t('scanner.location.allHelp')}
          isSelected={selectedLocationName === undefined}
          onPress={() => selectLocation(undefined)}
        />
      </ListGroup>
      <QueryView query={locationsQuery}>
        {(locations) => (
          <SheetList
            data={locations}
            keyExtractor={({ locationName }) => locationName ?? ''}
            renderItem={({ item: totals }) => (
              <OptionRow
                icon="map-pin"
                title={totals.locationName ?? t('common.noLocation')}
                subtitle={t('scanner.location.progress', {
                  countedItemCount: getItemCount(totals, 'counted'),
                  itemCount: getItemCount(totals, 'all'),
                })}
                isSelected={totals.locationName === selectedLocationName}
                onPress={() => selectLocation(totals.locationName)}
              />
            )}
          />
        )}
      </QueryView>
    </Sheet>
  );
}
