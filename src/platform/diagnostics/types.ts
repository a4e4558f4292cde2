/** A closed set, so that a name can never hold item data. */
export type TimingName = 'app_start' | 'long_operation';

/** Crash and performance reporting. */
export interface Diagnostics {
  captureError: (error: unknown) => void;
  /** Later events carry this route name. */
  setScreenName: (screenName: string) => void;
  measureDuration: <Result>(name: TimingName, operation: () => Promise<Result>) => Promise<Result>;
}
