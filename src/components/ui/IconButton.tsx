import type { ReactElement } from 'react';

import { RADIUS, SIZES } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: 'round' | 'outlined' | 'plain';
  isActive?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'round',
  isActive = false,
  disabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isActive && styles.active]}
    >
      <Icon name={icon} color={isActive ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  round: { borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  outlined: { borderRadius: RADIUS.input, backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  plain: { borderRadius: RADIUS.pill },
  active: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
