import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { parseQuantity, toQuantityText } from '../../domain/quantityInput';
import type { ManualItemFields } from '../../services/items/manualItems';
import { useQuantitySchema } from '../counting/useQuantitySchema';
import { useFormatters } from '../useFormatters';

export type ItemFormValues = Record<keyof ManualItemFields, string>;

const REQUIRED_FIELDS = ['name', 'sku'] as const;

export interface ItemFormState {
  control: Control<ItemFormValues>;
  isDirty: boolean;
  /** The first required field that starts empty. */
  autoFocusField: keyof ItemFormValues | undefined;
  focusField: (name: keyof ItemFormValues) => void;
  submitForm: (onValid: (fields: ManualItemFields) => void) => void;
}

export function useItemForm(initialFields: Partial<ManualItemFields>): ItemFormState {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormatters();
  const optionalText = string().trim().defined();
  const schema = object({
    sku: string().trim().required(t('countList.form.skuRequired')),
    name: string().trim().required(t('countList.form.nameRequired')),
    barcode: optionalText,
    unit: optionalText,
    locationName: optionalText,
    expectedQty: useQuantitySchema().trim(),
  });
  const { control, formState, handleSubmit, setFocus } = useForm<ItemFormValues>({
    defaultValues: toFormValues(initialFields, decimalSeparator),
    resolver: yupResolver(schema),
  });

  return {
    control,
    isDirty: formState.isDirty,
    autoFocusField: REQUIRED_FIELDS.find((name) => !initialFields[name]),
    focusField: setFocus,
    submitForm: (onValid) => void handleSubmit((values) => onValid(toItemFields(values, decimalSeparator)))(),
  };
}

function toFormValues(fields: Partial<ManualItemFields>, decimalSeparator: string): ItemFormValues {
  return {
    sku: fields.sku ?? '',
    name: fields.name ?? '',
    barcode: fields.barcode ?? '',
    unit: fields.unit ?? '',
    locationName: fields.locationName ?? '',
    expectedQty: toQuantityText(fields.expectedQty ?? 0, decimalSeparator),
  };
}

function toItemFields(values: ItemFormValues, decimalSeparator: string): ManualItemFields {
  return {
    ...values,
    barcode: values.barcode || null,
    locationName: values.locationName || null,
    // After validation, only empty text has no quantity.
    expectedQty: parseQuantity(values.expectedQty, decimalSeparator).quantity ?? 0,
  };
}
