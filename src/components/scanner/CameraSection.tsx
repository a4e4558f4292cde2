import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CAMERA_SCRIM, DARK_THEME, SIZES, SPACING } from '../../constants/theme';
import { useCameraAccess } from '../../hooks/scanner/useCameraAccess';
import type { Scanner } from '../../hooks/scanner/useScanner';
import { useIsAppInForeground } from '../../hooks/useIsAppInForeground';
import { ThemeContext } from '../../hooks/useTheme';
import { Notice } from '../ui/Notice';
import { CameraAccessCard } from './CameraAccessCard';
import { ScannerCamera } from './ScannerCamera';
import { ScannerHeader } from './ScannerHeader';
import { Viewfinder } from './Viewfinder';

interface CameraSectionProps {
  scanner: Scanner;
  isPaused: boolean;
  onSelectLocation: () => void;
  /** Shown below the viewfinder. */
  children: ReactNode;
}

/** The camera image, which fills the parent, and the controls over it. They are dark in both themes. */
export function CameraSection({ scanner, isPaused, onSelectLocation, children }: CameraSectionProps): ReactElement {
  const { t } = useTranslation();
  const { top: topInset } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const { status, requestAccess, reportFailure } = useCameraAccess();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const { queuedScanCount, scannedItem, unmatchedBarcodes } = scanner;
  const hasScannedItem = scannedItem !== null;

  return (
    <ThemeContext value={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {status === 'granted' && isFocused && isInForeground && (
        <ScannerCamera
          controller={scanner.controller}
          isPaused={isPaused}
          isTorchOn={isTorchOn}
          onError={reportFailure}
        />
      )}
      <LinearGradient colors={[CAMERA_SCRIM, 'transparent']} style={[styles.scrim, { height: 3 * topInset }]} />
      <View style={[styles.controls, { marginTop: topInset }]}>
        <ScannerHeader
          locationName={scanner.locationName}
          isTorchOn={isTorchOn}
          isTorchAvailable={status === 'granted'}
          onClose={scanner.closeScanner}
          onSelectLocation={onSelectLocation}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        />
        {status === 'granted' || status === 'loading' ? (
          <Viewfinder outcome={scanner.recentOutcome} isPaused={isPaused} hasScannedItem={hasScannedItem} />
        ) : (
          <CameraAccessCard
            status={status}
            isCompact={hasScannedItem || unmatchedBarcodes.length > 0}
            onRequestAccess={requestAccess}
          />
        )}
        {queuedScanCount > 1 && !isPaused && (
          <Notice icon="layers" text={t('scanner.scansQueued', { count: queuedScanCount })} />
        )}
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0 },
  controls: {
    flex: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});
