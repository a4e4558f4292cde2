import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useSaveFeedback } from '../../hooks/counting/useSaveFeedback';
import { createStylesHook } from '../../hooks/useTheme';
import type { SavedChange } from '../../services/counting/itemChanges';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

interface UndoBarProps {
  savedChange: SavedChange;
  onUndo: () => void;
}

/** Confirms the previous item's save between the header buttons, where it covers nothing and needs no timeout. */
export function UndoBar({ savedChange, onUndo }: UndoBarProps): ReactElement {
  const { t } = useTranslation();
  const { getSummary } = useSaveFeedback();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View accessible style={styles.texts}>
        <AppText variant="label" color="green" numberOfLines={1}>
          {getSummary(savedChange)}
        </AppText>
        <AppText variant="caption" color="neutral" numberOfLines={1}>
          {savedChange.item.name}
        </AppText>
      </View>
      <Button variant="text" isCompact label={t('common.undo')} onPress={onUndo} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1 },
}));
