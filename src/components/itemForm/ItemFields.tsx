import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ItemFormState, ItemFormValues } from '../../hooks/items/useItemForm';
import { Card } from '../ui/Card';
import { FormField } from '../ui/FormField';

interface ItemFieldsProps {
  form: ItemFormState;
  isExpectedHidden: boolean;
}

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

export function ItemFields({
  form: { control, autoFocusField, focusField },
  isExpectedHidden,
}: ItemFieldsProps): ReactElement {
  const { t } = useTranslation();

  function getReturnKeyProps(nextField: keyof ItemFormValues): ReturnKeyProps {
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: () => focusField(nextField) };
  }

  return (
    <Card style={styles.fields}>
      <FormField
        control={control}
        name="name"
        label={t('countList.form.name')}
        autoFocus={autoFocusField === 'name'}
        {...getReturnKeyProps('sku')}
      />
      <FormField
        control={control}
        name="sku"
        label={t('countList.form.sku')}
        autoFocus={autoFocusField === 'sku'}
        autoCapitalize="characters"
        autoCorrect={false}
        {...getReturnKeyProps('barcode')}
      />
      <FormField
        control={control}
        name="barcode"
        label={t('countList.form.barcode')}
        placeholder={t('countList.form.optional')}
        autoCapitalize="none"
        autoCorrect={false}
        {...getReturnKeyProps('locationName')}
      />
      <View style={styles.row}>
        <View style={styles.location}>
          <FormField
            control={control}
            name="locationName"
            label={t('countList.form.location')}
            placeholder={t('countList.form.optional')}
            {...getReturnKeyProps('unit')}
          />
        </View>
        <View style={styles.unit}>
          <FormField
            control={control}
            name="unit"
            label={t('countList.form.unit')}
            placeholder={t('countList.form.optional')}
            autoCapitalize="none"
          />
        </View>
      </View>
      {!isExpectedHidden && (
        <FormField
          control={control}
          name="expectedQty"
          label={t('countList.form.expectedQuantity')}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.md },
  location: { flex: 3 },
  unit: { flex: 2 },
});
