import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { useCountForm } from '../../hooks/counting/useCountForm';
import type { CountSequence } from '../../hooks/counting/useCountSequence';
import { useItemSave, type SaveDestination } from '../../hooks/counting/useItemSave';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { CountOperation } from '../../services/counting/saveCountedQuantity';
import { CountEditKindDialog } from '../erp/CountEditKindDialog';
import { UploadRestrictionNotice } from '../erp/UploadRestrictionNotice';
import { ScreenFooter } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { DetailsScrollView } from './DetailsScrollView';
import { EditItemButton } from './EditItemButton';
import { EntryBanner } from './EntryBanner';
import { HistoryButton } from './HistoryButton';
import { ItemActions } from './ItemActions';
import { ItemHeading } from './ItemHeading';
import { Keypad } from './Keypad';
import { QuickActions } from './QuickActions';
import { SaveButtons } from './SaveButtons';
import { SaveChoiceButtons } from './SaveChoiceButtons';
import { UndoBar } from './UndoBar';

interface ItemCounterProps {
  session: CountSession;
  storedItem: Item;
  sequence: CountSequence;
}

/** The editable Item Detail. It holds the unsaved input of one item, so it needs that item's id as its key. */
export function ItemCounter({ session, storedItem, sequence }: ItemCounterProps): ReactElement {
  const { t } = useTranslation();
  const gap = useIsShortScreen() ? SPACING.sm : SPACING.md;
  const { requestSave, isSaving, isSaved, submittedItem, deferredRequest, cancelDeferredRequest } = useItemSave(
    sequence.continueAfterSave,
  );
  // While the screen closes, the saved item would turn the typed number into an offer to add it again.
  const item = submittedItem ?? storedItem;
  const form = useCountForm(item);
  const isBlind = isExpectedHidden(session);

  function saveOperation(operation: CountOperation | null, destination: SaveDestination): void {
    requestSave({ item, operation, annotation: form.annotation, destination });
  }

  function saveEntry(type: 'add' | 'replace', destination: SaveDestination, submitForm = form.submitForm): void {
    submitForm((quantity) => saveOperation(quantity === null ? null : { type, quantity }, destination));
  }

  /** Enter is "Save and next". Without a list it does nothing, because a handheld scanner ends each code with Enter. */
  function handleEnterKey(): void {
    if (sequence.hasList && form.isDirty && !form.saveChoice) saveEntry('replace', 'next', form.submitWithEnterKey);
  }

  return (
    <>
      <ScreenHeader
        title={item.recountRequestedAt === null ? t('itemDetail.title') : t('itemDetail.recountTitle')}
        action={<HistoryButton item={item} />}
      >
        {sequence.lastChange && (
          <UndoBar
            savedChange={sequence.lastChange}
            onUndo={() => sequence.undoLastChange({ shouldReopenItem: !form.isDirty })}
          />
        )}
      </ScreenHeader>
      <DetailsScrollView>
        <View style={{ gap }}>
          <ItemHeading
            item={item}
            action={item.origin === 'manual' && <EditItemButton itemId={item.id} disabled={form.isDirty} />}
          />
          <EntryBanner item={item} form={form} isExpectedHidden={isBlind} onSubmit={handleEnterKey} />
          <QuickActions expectedQty={isBlind ? null : item.expectedQty} onAction={form.editEntry} />
        </View>
        <ItemActions
          session={session}
          item={item}
          form={form}
          onReset={() => saveOperation({ type: 'reset' }, 'back')}
        />
        <UploadRestrictionNotice session={session} item={item} />
      </DetailsScrollView>
      <Keypad onAction={form.editEntry} />
      <ScreenFooter>
        {form.saveChoice ? (
          <SaveChoiceButtons choice={form.saveChoice} onSelect={(type) => saveEntry(type, 'back')} />
        ) : (
          <SaveButtons
            hasChanges={form.isDirty}
            hasList={sequence.hasList}
            onSave={(destination) => saveEntry('replace', destination)}
            onSkip={() => sequence.skipItem(item)}
          />
        )}
      </ScreenFooter>
      <UnsavedChangesGuard
        hasUnsavedChanges={form.isDirty && !isSaved}
        isSaving={isSaving}
        message={t('itemDetail.unsaved', { name: item.name })}
      />
      {deferredRequest && (
        <CountEditKindDialog
          onSelect={(editKind) => requestSave({ ...deferredRequest, editKind })}
          onCancel={cancelDeferredRequest}
        />
      )}
    </>
  );
}
