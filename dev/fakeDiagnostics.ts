import { disabledDiagnostics } from '../src/platform/diagnostics/disabledDiagnostics';
import type { Diagnostics } from '../src/platform/diagnostics/types';

/** Sends nothing. Opening the route `crashingScreenName` throws, which shows the error boundary's screen. */
export function createFakeDiagnostics(crashingScreenName?: string): Diagnostics {
  return {
    ...disabledDiagnostics,
    setScreenName(screenName) {
      if (screenName === crashingScreenName) throw new Error(`Simulated crash: screenName=${screenName}`);
    },
  };
}
