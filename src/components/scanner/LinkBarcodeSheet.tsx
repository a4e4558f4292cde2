import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ONE_UNIT } from '../../domain/quantity';
import type { BarcodeLink } from '../../domain/scan';
import { useChangeBarcodeLink } from '../../hooks/scanner/useBarcodeLinks';
import { showSnackbar } from '../../store/snackbarStore';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { ItemPicker } from './ItemPicker';
import { PackSizeForm } from './PackSizeForm';

interface LinkBarcodeSheetProps {
  sessionId: string;
  barcode: string;
  /** The existing link that the sheet corrects. */
  oldLink?: BarcodeLink;
  onSaved: () => void;
  onClose: () => void;
}

/** Two steps: the item, then the pack size. */
export function LinkBarcodeSheet({
  sessionId,
  barcode,
  oldLink,
  onSaved,
  onClose,
}: LinkBarcodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [item, setItem] = useState(oldLink?.item);
  const { mutate: changeLink, isPending } = useChangeBarcodeLink(sessionId);

  function handleLinkRemoved(): void {
    const action = { label: t('common.undo'), onPress: () => changeLink({ newLink: oldLink }) };
    showSnackbar({ kind: 'success', text: t('scanner.link.removed'), action });
    onSaved();
  }

  return (
    <Sheet
      title={t(item ? 'scanner.link.packTitle' : 'scanner.link.pickTitle')}
      subtitle={barcode}
      hasOwnScrolling={!item}
      onClose={onClose}
    >
      {item ? (
        <>
          <ListGroup>
            <ListRow
              title={item.name}
              subtitle={item.sku}
              trailing={
                <Button
                  variant="secondary"
                  isCompact
                  label={t('scanner.link.changeItem')}
                  onPress={() => setItem(undefined)}
                />
              }
            />
          </ListGroup>
          <PackSizeForm
            initialPackQty={oldLink?.packQty ?? ONE_UNIT}
            isSaving={isPending}
            onSave={(packQty) => changeLink({ oldLink, newLink: { item, barcode, packQty } }, { onSuccess: onSaved })}
          />
          {oldLink && (
            <Button
              variant="danger"
              label={t('scanner.link.remove')}
              disabled={isPending}
              onPress={() => changeLink({ oldLink }, { onSuccess: handleLinkRemoved })}
            />
          )}
        </>
      ) : (
        <ItemPicker sessionId={sessionId} onSelect={setItem} />
      )}
    </Sheet>
  );
}
