import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportReview } from '../../components/import/ImportReview';
import { ImportStart } from '../../components/import/ImportStart';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useImportFile } from '../../hooks/import/useImportFile';
import { useImportTarget } from '../../hooks/import/useImportTarget';
import type { RootScreenProps } from '../../navigation/routes';

export function ImportScreen({ route }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const intent = route.params?.intent ?? 'new';
  const fileState = useImportFile({ requiresBackup: intent === 'combine' });
  const targetQuery = useImportTarget();
  const { file, fileKey } = fileState;
  return (
    <Screen>
      <ScreenHeader
        title={file && intent !== 'combine' ? t('importer.previewTitle') : t(`importer.titles.${intent}`)}
      />
      {file ? (
        <QueryView query={targetQuery}>
          {(openSession) => (
            <ImportReview key={fileKey} file={file} fileState={fileState} openSession={openSession} intent={intent} />
          )}
        </QueryView>
      ) : (
        <ImportStart intent={intent} fileState={fileState} />
      )}
    </Screen>
  );
}
