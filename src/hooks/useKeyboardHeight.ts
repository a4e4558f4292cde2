import { useKeyboardState } from 'react-native-keyboard-controller';

/** Returns 0 while no keyboard is on screen. iOS reports a suppressed keyboard as visible, with a height of 0. */
export function useKeyboardHeight(): number {
  return useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
}
