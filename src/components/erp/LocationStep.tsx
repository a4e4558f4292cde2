import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ErpConnection } from '../../domain/erpConnection';
import { useErpLocations } from '../../hooks/erp/useErpLocations';
import { getErrorMessage } from '../../locales/errorMessage';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { StateCard } from '../ui/StateCard';
import { LocationPicker } from './LocationPicker';

const SKELETON_HEIGHTS: readonly number[] = [96, 50, 50, 280];

/** Loads the locations from the ERP, and shows the picker or the reason why there is none. */
export function LocationStep({ connection }: { connection: ErpConnection }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: locations, error, isPending, isFetching, refetch } = useErpLocations(connection);

  if (locations && locations.length > 0) return <LocationPicker connection={connection} locations={locations} />;
  if (isPending || isFetching) return <Skeleton blockHeights={SKELETON_HEIGHTS} />;
  return (
    <ScreenScrollView>
      <StateCard
        icon={error ? 'cloud-off' : 'map-pin'}
        tone={error ? 'red' : 'brand'}
        title={error ? t('erp.import.loadFailed') : t('erp.import.emptyTitle')}
        message={error ? getErrorMessage(t, error) : t('erp.import.emptyMessage')}
      >
        <Button label={t('common.retry')} onPress={() => void refetch()} />
        <Button
          variant="secondary"
          label={t('erp.import.openConnection')}
          onPress={() => navigation.navigate('ErpConnection')}
        />
      </StateCard>
    </ScreenScrollView>
  );
}
