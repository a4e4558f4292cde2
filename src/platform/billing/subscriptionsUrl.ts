import { Platform } from 'react-native';

/** The store's own page for changing or cancelling a subscription. */
export const STORE_SUBSCRIPTIONS_URL: string =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';
