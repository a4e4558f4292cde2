import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { DestinationSheet, getDestinationTextKey } from './DestinationSheet';
import type { ReviewProps } from './types';

/** Shows the file and the session that it is imported into. */
export function SourceCard({ file, fileState, destination, detail }: ReviewProps & { detail: string }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { type, name, countMode, targetSession } = destination;
  const isNewBlindSession = type === 'new' && countMode === 'blind';
  return (
    <>
      <ListGroup>
        <ListRow
          icon="file-text"
          title={file.name}
          maxTitleLineCount={2}
          subtitle={detail}
          trailing={
            <Button
              variant="text"
              isCompact
              label={t('importer.file.change')}
              accessibilityLabel={t('importer.file.changeLabel')}
              isLoading={fileState.isReading}
              onPress={fileState.pickFile}
              style={styles.changeButton}
            />
          }
        />
        <ListRow
          icon="corner-down-right"
          tone="neutral"
          title={targetSession?.name ?? name}
          maxTitleLineCount={1}
          subtitle={t(
            isNewBlindSession
              ? 'importer.destination.newBlind'
              : `importer.destination.${getDestinationTextKey(type, file)}.label`,
          )}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && <DestinationSheet file={file} destination={destination} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ changeButton: { marginRight: -SPACING.sm } });
