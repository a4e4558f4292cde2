import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { ItemHistory } from './ItemHistory';

export function HistoryButton({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton icon="clock" label={t('itemDetail.history.open')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('itemDetail.history.title')} subtitle={item.name} onClose={() => setIsSheetOpen(false)}>
          <ItemHistory itemId={item.id} />
        </Sheet>
      )}
    </>
  );
}
