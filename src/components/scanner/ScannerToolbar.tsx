import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { updateSettings, useSettingsStore } from '../../store/settingsStore';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

export function ScannerToolbar({ onShowLinks }: { onShowLinks: () => void }): ReactElement {
  const { t } = useTranslation();
  const { isRapidScanEnabled, isScanSoundEnabled } = useSettingsStore();
  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={isScanSoundEnabled ? 'volume-2' : 'volume-x'}
        label={t(isScanSoundEnabled ? 'scanner.soundOff' : 'scanner.soundOn')}
        onPress={() => updateSettings({ isScanSoundEnabled: !isScanSoundEnabled })}
      />
      <Button
        variant={isRapidScanEnabled ? 'primary' : 'secondary'}
        isCompact
        icon={isRapidScanEnabled ? 'zap' : 'zap-off'}
        label={t(isRapidScanEnabled ? 'scanner.rapidModeOn' : 'scanner.rapidModeOff')}
        onPress={() => updateSettings({ isRapidScanEnabled: !isRapidScanEnabled })}
        style={styles.mode}
      />
      <IconButton icon="link" label={t('scanner.link.listTitle')} onPress={onShowLinks} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  mode: { flexShrink: 1 },
});
