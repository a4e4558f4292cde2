import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  type AccessibilityProps,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from '../../hooks/useTheme';

interface TouchableProps extends AccessibilityProps {
  children: ReactNode;
  onPress: () => void;
  disabled?: boolean;
  hitSlop?: number;
  onLayout?: (event: LayoutChangeEvent) => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, with the platform's pressed state. */
export function Touchable({ children, disabled = false, style, ...touchableProps }: TouchableProps): ReactElement {
  const { pressedOverlay } = useTheme().colors;
  return (
    <TouchableRipple
      role="button"
      borderless
      disabled={disabled}
      rippleColor={pressedOverlay}
      underlayColor={pressedOverlay}
      style={[disabled && styles.disabled, style]}
      {...touchableProps}
    >
      {/* TouchableRipple accepts exactly one child. */}
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });
