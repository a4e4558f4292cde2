import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 720;

/** True on a phone whose safe area needs a denser layout to show a screen that does not scroll. */
export function useIsShortScreen(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom < MIN_REGULAR_HEIGHT;
}
