import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { IMPORT_FIELDS, listFieldHeaders, type ImportField } from '../../domain/importMapping';
import { useMappingSheet } from '../../hooks/import/useMappingSheet';
import { AppText } from '../ui/AppText';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { MappingSheet } from './MappingSheet';
import { QuantityColumnNotice } from './QuantityColumnNotice';
import type { PreviewSectionProps } from './types';

/** Shows which header became which field. */
export function ColumnsSection(props: PreviewSectionProps): ReactElement {
  const { t } = useTranslation();
  const { isOpen, isLocked, openSheet, closeSheet } = useMappingSheet();
  const { mapping, choices, updateChoices } = props.preview;
  const mappedFields = IMPORT_FIELDS.filter((field) => listFieldHeaders(mapping, field).length > 0);
  const separatorTextKey = choices.decimalSeparator === ',' ? 'answeredComma' : 'answeredPoint';
  return (
    <>
      <SectionHeader
        title={t('importer.columns.title')}
        action={{ label: t('importer.columns.map'), icon: isLocked ? 'lock' : undefined, onPress: openSheet }}
      />
      <ListGroup>
        {mappedFields.map((field) => (
          <ColumnRow key={field} field={field} headers={listFieldHeaders(mapping, field)} />
        ))}
      </ListGroup>
      <QuantityColumnNotice {...props} />
      {choices.decimalSeparator !== null && (
        <Notice
          text={t(`importer.questions.decimalSeparator.${separatorTextKey}`)}
          action={{ label: t('common.undo'), onPress: () => updateChoices({ decimalSeparator: null }) }}
        />
      )}
      {isOpen && <MappingSheet {...props} onClose={closeSheet} />}
    </>
  );
}

function ColumnRow({ field, headers }: { field: ImportField; headers: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const label = t(`importer.fields.${field}`);
  const value = headers.length > 1 ? t('importer.columns.locationColumns', { count: headers.length }) : headers[0];
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.row}>
      <AppText color="neutral">{label}</AppText>
      <AppText variant="bodyStrong" align="right" style={styles.header}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  header: { flexGrow: 1, maxWidth: '100%' },
});
