import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BACKUP_SELECTION } from '../../domain/report';
import { Button } from '../ui/Button';
import { StateCard } from '../ui/StateCard';

/** Replaces the report options during a blind count. */
export function BlindBackupCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateCard icon="eye-off" title={t('reports.backup.title')} message={t('reports.backup.blindMessage')}>
      <Button
        label={t('reports.previewAndShare')}
        trailingIcon="arrow-right"
        onPress={() => navigation.navigate('ReportPreview', BACKUP_SELECTION)}
      />
    </StateCard>
  );
}
