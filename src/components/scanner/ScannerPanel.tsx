import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import type { Scanner } from '../../hooks/scanner/useScanner';
import { useBottomInset } from '../../hooks/useTabBarInset';
import { createStylesHook } from '../../hooks/useTheme';
import { useSettingsStore } from '../../store/settingsStore';
import { Button } from '../ui/Button';
import { IconHeading } from '../ui/IconHeading';
import { CompactItemForm } from './CompactItemForm';

const MODE_ICONS = { rapid: 'zap', lookup: 'maximize' } as const;

interface ScannerPanelProps {
  session: CountSession;
  scanner: Scanner;
  onTypeCode: () => void;
}

/** The sheet over the live camera. It is not modal, so the next scan needs no tap. */
export function ScannerPanel({ session, scanner, onTypeCode }: ScannerPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const { scannedItem, controller } = scanner;
  return (
    <View style={[styles.panel, { paddingBottom: bottomInset }]}>
      <ScrollView
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {scannedItem ? (
          <CompactItemForm
            scannedItem={scannedItem}
            controller={controller}
            isExpectedHidden={isExpectedHidden(session)}
          />
        ) : (
          <ModeSummary />
        )}
        <Button variant="text" isCompact icon="type" label={t('scanner.typing.open')} onPress={onTypeCode} />
      </ScrollView>
    </View>
  );
}

function ModeSummary(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const mode = useSettingsStore((state) => (state.isRapidScanEnabled ? 'rapid' : 'lookup'));
  return (
    <IconHeading
      icon={MODE_ICONS[mode]}
      title={t(`scanner.ready.${mode}.title`)}
      subtitle={t(`scanner.ready.${mode}.message`)}
      titleVariant="bodyStrong"
      style={styles.summary}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    maxHeight: '50%',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.screen, paddingTop: SPACING.screen },
  summary: { paddingBottom: SPACING.lg, borderBottomWidth: 1, borderColor: colors.surfaceMuted },
}));
