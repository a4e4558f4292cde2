import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { DestinationType } from '../../hooks/import/useImportDestination';
import type { ImportFileState } from '../../hooks/import/useImportFile';
import { useTheme } from '../../hooks/useTheme';
import { getErrorMessage } from '../../locales/errorMessage';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ScreenFooter, ScreenScrollView } from '../ui/Screen';
import { StateCard } from '../ui/StateCard';
import { TemplateRow } from './TemplateRow';

interface ImportStartProps {
  intent: DestinationType;
  fileState: ImportFileState;
}

/** The states without a file: reading, cancelled and refused. */
export function ImportStart({ intent, fileState: { isReading, error, pickFile } }: ImportStartProps): ReactElement {
  const { t } = useTranslation();
  if (isReading) return <ReadingIndicator />;
  return (
    <>
      <ScreenScrollView>
        {error ? (
          <StateCard
            icon="alert-circle"
            tone="red"
            title={t('importer.start.refused')}
            message={getErrorMessage(t, error)}
          />
        ) : (
          <StateCard
            icon={intent === 'combine' ? 'smartphone' : 'file-text'}
            title={t(`importer.start.${intent}.title`)}
            message={t(`importer.start.${intent}.message`)}
          />
        )}
        {intent !== 'combine' && (
          <ListGroup>
            <ListRow
              icon="check"
              tone="green"
              title={t('importer.start.requiredColumns.title')}
              subtitle={t('importer.start.requiredColumns.subtitle')}
            />
            <ListRow
              icon="columns"
              tone="neutral"
              title={t('importer.start.optionalColumns.title')}
              subtitle={t('importer.start.optionalColumns.subtitle')}
            />
            <TemplateRow />
          </ListGroup>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          icon="folder"
          label={t(error ? 'importer.start.chooseAnother' : 'importer.start.choose')}
          onPress={pickFile}
        />
      </ScreenFooter>
    </>
  );
}

/** ActivityIndicator is animated natively, so it keeps turning while a file is parsed. */
function ReadingIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View accessible aria-busy style={styles.reading}>
      <ActivityIndicator size="large" color={colors.primary} style={styles.spinner} />
      <AppText variant="section" align="center">
        {t('importer.start.reading')}
      </AppText>
      <AppText color="neutral" align="center">
        {t('importer.start.readingHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flex: 0.8, justifyContent: 'center', gap: SPACING.xs },
  spinner: { marginBottom: SPACING.lg },
});
