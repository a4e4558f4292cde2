import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import type { Quantity } from '../../domain/quantity';
import { parseQuantity, toQuantityText } from '../../domain/quantityInput';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';

interface PackSizeFormProps {
  initialPackQty: Quantity;
  isSaving: boolean;
  onSave: (packQty: Quantity) => void;
}

export function PackSizeForm({ initialPackQty, isSaving, onSave }: PackSizeFormProps): ReactElement {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const parsePackQty = (text: string): Quantity => parseQuantity(text, decimalSeparator).quantity ?? 0;
  const schema = object({
    packText: string()
      .defined()
      .test('isPositiveQuantity', t('scanner.link.packError'), (text) => parsePackQty(text) > 0),
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { packText: toQuantityText(initialPackQty, decimalSeparator) },
  });
  const submitForm = handleSubmit(({ packText }) => onSave(parsePackQty(packText)));

  return (
    <>
      <FormField
        control={control}
        name="packText"
        label={t('scanner.link.packLabel')}
        helpText={t('scanner.link.packHelp')}
        keyboardType="decimal-pad"
        submitBehavior="submit"
        autoFocus
        selectTextOnFocus
      />
      <Button label={t('scanner.link.save')} isLoading={isSaving} onPress={() => void submitForm()} />
    </>
  );
}
