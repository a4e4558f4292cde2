import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemListQuery } from '../../domain/itemList';
import { useLocationTotals, useSessionTotals } from '../../hooks/sessions/useTotals';
import { QueryView } from '../ui/QueryView';
import { LocationOption } from './LocationOption';

interface LocationListProps {
  sessionId: string;
  selectedLocationName: ItemListQuery['locationName'];
  onSelect: (locationName: ItemListQuery['locationName']) => void;
}

/** "All locations" and each location of the session, with its progress. */
export function LocationList({ sessionId, selectedLocationName, onSelect }: LocationListProps): ReactElement {
  const { t } = useTranslation();
  const sessionTotals = useSessionTotals(sessionId).data;
  const locationsQuery = useLocationTotals(sessionId);
  return (
    <QueryView query={locationsQuery}>
      {(locations) => (
        <FlashList
          data={locations}
          // JSON keeps the key of `null` distinct from that of a location named "null".
          keyExtractor={({ locationName }) => JSON.stringify(locationName)}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          ListHeaderComponent={
            sessionTotals && (
              <LocationOption
                name={t('common.allLocations')}
                totals={sessionTotals}
                isSelected={selectedLocationName === undefined}
                onPress={() => onSelect(undefined)}
              />
            )
          }
          renderItem={({ item: location }) => (
            <LocationOption
              name={location.locationName ?? t('common.noLocation')}
              totals={location}
              isSelected={selectedLocationName === location.locationName}
              onPress={() => onSelect(location.locationName)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
