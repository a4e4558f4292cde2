import { Platform } from 'react-native';

import type { DatabaseFaults } from './databaseFaults';
import type { StoreResponse, SubscriptionState } from './fakeBilling';
import type { SessionSample } from './loadSessions';

/** The start state of the browser preview, for screenshots and end-to-end tests. */
export interface LaunchOptions extends DatabaseFaults {
  subscription?: SubscriptionState;
  storeResponse?: StoreResponse;
  /** Loaded only into a database that has no session. The last one becomes the active session. */
  sessions?: SessionSample[];
  /** The route that throws when it opens. */
  crashingScreenName?: string;
  /** The emulated text size setting. 2 is 200%. */
  fontScale?: number;
  hideControls?: boolean;
  /** No UI timer fires, so a snackbar stays until it is dismissed. */
  pauseTimers?: boolean;
}

/** Reads the JSON in the page's `launch` query parameter. */
export function readLaunchOptions(): LaunchOptions {
  if (Platform.OS !== 'web') return {};
  // A developer or a test supplies this JSON, so it is not validated.
  return JSON.parse(new URLSearchParams(window.location.search).get('launch') ?? '{}') as LaunchOptions;
}
