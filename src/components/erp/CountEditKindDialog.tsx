import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CountEditKind } from '../../domain/syncState';
import { AppDialog } from '../ui/AppDialog';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

interface CountEditKindDialogProps {
  onSelect: (editKind: CountEditKind) => void;
  onCancel: () => void;
}

/** Asked before saving a count of an item with a movement offset. It shows no quantity, so it suits a blind count. */
export function CountEditKindDialog({ onSelect, onCancel }: CountEditKindDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog title={t('erp.editKind.title')} message={t('erp.editKind.message')} onDismiss={onCancel}>
      <ListGroup>
        <ListRow
          title={t('erp.editKind.correction')}
          subtitle={t('erp.editKind.correctionHelp')}
          onPress={() => onSelect('correction')}
        />
        <ListRow
          title={t('erp.editKind.recount')}
          subtitle={t('erp.editKind.recountHelp')}
          onPress={() => onSelect('recount')}
        />
      </ListGroup>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </AppDialog>
  );
}
