import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { ImportField } from '../../domain/importMapping';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface MappingFieldRowProps {
  field: ImportField;
  headers: readonly string[];
  getSampleText: (header: string) => string;
  onPress: () => void;
}

/** The dropdown of one field, with the first values of its column. */
export function MappingFieldRow({ field, headers, getSampleText, onPress }: MappingFieldRowProps): ReactElement {
  const { t } = useTranslation();
  const [firstHeader] = headers;
  const label = t(`importer.fields.${field}`);
  const value = headers.join(', ') || t('importer.mapping.notUsed');
  return (
    <Touchable aria-label={`${label}, ${value}`} onPress={onPress} style={styles.row}>
      <AppText color="neutral" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.column}>
        <AppText
          variant={firstHeader ? 'bodyStrong' : 'body'}
          color={firstHeader ? 'text' : 'neutral'}
          numberOfLines={2}
        >
          {value}
        </AppText>
        {firstHeader !== undefined && (
          <AppText variant="secondary" color="neutral" numberOfLines={1}>
            {getSampleText(firstHeader)}
          </AppText>
        )}
      </View>
      <Icon name="chevron-down" color="neutral" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  label: { minWidth: 76 },
  column: { flex: 1 },
});
