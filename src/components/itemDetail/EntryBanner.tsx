import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getBaseQuantity } from '../../domain/countEntry';
import type { Item } from '../../domain/item';
import type { CountForm } from '../../hooks/counting/useCountForm';
import { useFormatters } from '../../hooks/useFormatters';
import { QuantityBanner } from './QuantityBanner';
import { QuantityInput } from './QuantityInput';

interface EntryBannerProps {
  item: Item;
  form: CountForm;
  isExpectedHidden: boolean;
  onSubmit: () => void;
}

/** The stored count until the user types, and from then on the typed quantity with the resulting variance. */
export function EntryBanner({ item, form, isExpectedHidden, onSubmit }: EntryBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormatters();
  const isEmpty = form.entry.text === '';
  const baseQty = getBaseQuantity(item);
  const isStoredCountShown = isEmpty && baseQty !== null;

  function getCaption(): string {
    if (isStoredCountShown && item.countedAt !== null) return formatDateTime(item.countedAt);
    if (form.saveChoice) return t('itemDetail.totalIfAdded', { quantity: formatQuantity(form.saveChoice.addedQty) });
    return isEmpty ? t('itemDetail.hint') : item.unit;
  }

  return (
    <QuantityBanner
      label={
        item.countedQty === null || isStoredCountShown
          ? t('itemDetail.counted')
          : t('itemDetail.countedBefore', { quantity: formatQuantity(item.countedQty) })
      }
      quantities={form.quantities}
      isExpectedHidden={isExpectedHidden}
      errorText={form.errorText}
    >
      <QuantityInput
        text={form.entry.text}
        quantity={isEmpty ? baseQty : form.entryQty}
        caption={getCaption()}
        onChangeText={(text) => form.editEntry({ type: 'setText', text })}
        onSubmit={onSubmit}
      />
    </QuantityBanner>
  );
}
