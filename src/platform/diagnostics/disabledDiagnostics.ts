import type { Diagnostics } from './types';

export const disabledDiagnostics: Diagnostics = {
  captureError: () => undefined,
  setScreenName: () => undefined,
  measureDuration: (_name, operation) => operation(),
};
