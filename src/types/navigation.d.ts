import type { RootStackParamList } from '../navigation/routes';

// Types useNavigation() with the app's routes.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
