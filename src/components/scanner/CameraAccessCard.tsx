import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CameraStatus } from '../../hooks/scanner/useCameraAccess';
import { useAppContext } from '../../hooks/useAppContext';
import { useShowError } from '../../hooks/useShowError';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { StateCard } from '../ui/StateCard';

interface CameraAccessCardProps {
  status: Exclude<CameraStatus, 'granted' | 'loading'>;
  /** Renders a Notice instead of the card, so that the results of handheld scans fit. */
  isCompact: boolean;
  onRequestAccess: () => void;
}

/** Replaces the viewfinder while the camera cannot run. */
export function CameraAccessCard({ status, isCompact, onRequestAccess }: CameraAccessCardProps): ReactElement {
  const { t } = useTranslation();
  const { linkOpener } = useAppContext();
  const showError = useShowError();
  const textKey = status === 'blocked' ? 'denied' : status;
  const openSettings = (): void => void linkOpener.openSystemSettings().catch(showError);

  if (isCompact) {
    const action = {
      label: t('scanner.camera.turnOn'),
      onPress: status === 'blocked' ? openSettings : onRequestAccess,
    };
    return (
      <View style={styles.content}>
        <Notice icon="camera-off" text={t('scanner.camera.handheldOnly')} action={action} />
      </View>
    );
  }
  return (
    <ScrollView keyboardShouldPersistTaps="always" alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <StateCard
        icon={status === 'undetermined' ? 'camera' : 'camera-off'}
        tone={status === 'failed' ? 'red' : 'brand'}
        title={t(`scanner.camera.${textKey}.title`)}
        message={t(`scanner.camera.${textKey}.message`)}
      >
        {status === 'undetermined' && <Button label={t('scanner.camera.allow')} onPress={onRequestAccess} />}
        {status === 'failed' && <Button label={t('common.retry')} onPress={onRequestAccess} />}
        {textKey === 'denied' && <Button label={t('scanner.camera.openSettings')} onPress={openSettings} />}
        {status === 'denied' && (
          <Button variant="text" isCompact label={t('scanner.camera.askAgain')} onPress={onRequestAccess} />
        )}
      </StateCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
