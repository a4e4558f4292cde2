import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';

import { isSameAnnotation, type ItemAnnotation } from '../../domain/annotation';
import {
  applyEntryAction,
  EMPTY_ENTRY,
  getBaseQuantity,
  getEntryQuantity,
  getSaveChoice,
  type CountEntry,
  type EntryAction,
  type SaveChoice,
} from '../../domain/countEntry';
import { VARIANCE_REASONS, type Item } from '../../domain/item';
import type { Quantity } from '../../domain/quantity';
import type { ItemQuantities } from '../../domain/variance';
import { isPossibleScan } from '../../services/scanning/isPossibleScan';
import { useAppContext } from '../useAppContext';
import { useFormatters } from '../useFormatters';
import { useShowError } from '../useShowError';
import { useQuantitySchema } from './useQuantitySchema';

type CountFormValues = CountEntry & ItemAnnotation;

export interface CountForm {
  entry: CountEntry;
  /** `null` while the entry is empty or invalid. */
  entryQty: Quantity | null;
  /** The item's quantities, with the result of the primary save button once the user types. */
  quantities: ItemQuantities;
  saveChoice: SaveChoice | null;
  errorText: string | undefined;
  annotation: ItemAnnotation;
  isDirty: boolean;
  editEntry: (action: EntryAction) => void;
  setAnnotation: (annotation: ItemAnnotation) => void;
  /** Calls `onValid` if the entry is valid. `entryQty` is `null` for an empty entry. */
  submitForm: (onValid: (entryQty: Quantity | null) => void) => void;
  /** Like `submitForm`, but it also rejects a possible code, because a handheld scanner ends each code with Enter. */
  submitWithEnterKey: CountForm['submitForm'];
}

/** The unsaved quantity, note and reason of `item`. */
export function useCountForm(item: Item): CountForm {
  const { t } = useTranslation();
  const { database } = useAppContext();
  const { decimalSeparator } = useFormatters();
  const showError = useShowError();
  const schema = object({
    text: useQuantitySchema(),
    isTotal: boolean().defined(),
    note: string().defined(),
    varianceReason: string().oneOf(VARIANCE_REASONS).nullable().defined(),
  });
  const { control, formState, getValues, handleSubmit, setError, setValue } = useForm<CountFormValues>({
    defaultValues: { ...EMPTY_ENTRY, note: item.note, varianceReason: item.varianceReason },
    resolver: yupResolver(schema),
  });
  const [text, isTotal, note, varianceReason] = useWatch({
    control,
    name: ['text', 'isTotal', 'note', 'varianceReason'],
  });
  const entry = { text, isTotal };
  const entryContext = { baseQty: getBaseQuantity(item), decimalSeparator };
  const entryQty = getEntryQuantity(entry, decimalSeparator);
  const saveChoice = getSaveChoice(entry, entryContext);
  const resultQty = saveChoice?.addedQty ?? entryQty;
  const annotation = { note, varianceReason };
  const { errors, isSubmitted } = formState;
  // An expression is incomplete after each operator key, which is an error only when the user saves it.
  const isErrorSuppressed = errors.text?.type === 'incomplete' && !isSubmitted;

  return {
    entry,
    entryQty,
    quantities: { expectedQty: item.expectedQty, countedQty: text === '' ? item.countedQty : resultQty },
    saveChoice,
    errorText: isErrorSuppressed ? undefined : errors.text?.message,
    annotation,
    isDirty: text !== '' || !isSameAnnotation(annotation, item),
    editEntry(action) {
      const newEntry = applyEntryAction(getValues(), action, entryContext);
      setValue('isTotal', newEntry.isTotal);
      setValue('text', newEntry.text, { shouldValidate: true });
    },
    setAnnotation(newAnnotation) {
      setValue('note', newAnnotation.note);
      setValue('varianceReason', newAnnotation.varianceReason);
    },
    submitForm(onValid) {
      void handleSubmit((values) => onValid(getEntryQuantity(values, decimalSeparator)))();
    },
    submitWithEnterKey(onValid) {
      handleSubmit(async (values) => {
        if (await isPossibleScan(database, item.sessionId, values.text)) {
          setError('text', { message: t('itemDetail.possibleScan') });
        } else {
          onValid(getEntryQuantity(values, decimalSeparator));
        }
      })().catch(showError);
    },
  };
}
