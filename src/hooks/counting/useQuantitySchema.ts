import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { string, type StringSchema } from 'yup';

import { MAX_QUANTITY } from '../../domain/quantity';
import { parseQuantity } from '../../domain/quantityInput';
import { useFormatters } from '../useFormatters';

/** Accepts empty text and whatever `parseQuantity` accepts. The type of an error is its `QuantityErrorCode`. */
export function useQuantitySchema(): StringSchema<string> {
  const { t } = useTranslation();
  const { decimalSeparator, formatQuantity } = useFormatters();
  return useMemo(() => {
    const messageValues = { decimalSeparator, maxQuantity: formatQuantity(MAX_QUANTITY) };
    return string()
      .defined()
      .test((text, { createError }) => {
        const { errorCode } = parseQuantity(text, decimalSeparator);
        if (text === '' || errorCode === null) return true;
        return createError({ type: errorCode, message: t(`itemDetail.quantityErrors.${errorCode}`, messageValues) });
      });
  }, [decimalSeparator, formatQuantity, t]);
}
