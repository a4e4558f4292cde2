import type { ReactElement, ReactNode } from 'react';

import { RADIUS, SPACING } from '../../constants/theme';
import { useAppContext } from '../../hooks/useAppContext';
import { createStylesHook } from '../../hooks/useTheme';
import { Touchable } from '../ui/Touchable';

interface KeypadKeyProps {
  /** Read by screen readers. */
  label: string;
  isAccented?: boolean;
  children: ReactNode;
  onPress: () => void;
}

export function KeypadKey({ label, isAccented = false, children, onPress }: KeypadKeyProps): ReactElement {
  const { haptics } = useAppContext();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      hitSlop={SPACING.xs / 2}
      onPress={() => {
        haptics.playHaptic('selection');
        onPress();
      }}
      style={[styles.key, isAccented && styles.accented]}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  accented: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
}));
