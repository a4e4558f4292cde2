import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CAMERA_SCRIM, RADIUS, SPACING, type ToneName } from '../../constants/theme';
import type { ScanOutcome } from '../../domain/scan';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const OUTCOME_TONES: Record<ScanOutcome, ToneName> = { success: 'green', duplicate: 'yellow', failure: 'red' };

interface ViewfinderProps {
  outcome: ScanOutcome | null;
  isPaused: boolean;
  hasScannedItem: boolean;
}

function getHintKey({
  outcome,
  isPaused,
  hasScannedItem,
}: ViewfinderProps): 'paused' | 'duplicate' | 'failure' | 'next' | 'idle' {
  if (isPaused) return 'paused';
  if (outcome === 'duplicate' || outcome === 'failure') return outcome;
  return hasScannedItem ? 'next' : 'idle';
}

/** The frame over the camera image, in the colour of the last scan's outcome. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { outcome, isPaused } = props;
  const borderColor = outcome && !isPaused ? tones[OUTCOME_TONES[outcome]].fill : colors.text;
  return (
    <View style={styles.viewfinder}>
      <View testID="scan-frame" style={[styles.frame, { borderColor }]} />
      <View style={styles.hint}>
        <AppText variant="label" align="center">
          {t(`scanner.hints.${getHintKey(props)}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, overflow: 'hidden' },
  frame: { flex: 1, width: '88%', maxWidth: 420, maxHeight: 184, borderRadius: RADIUS.sheet, borderWidth: 3 },
  hint: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: CAMERA_SCRIM,
  },
});
