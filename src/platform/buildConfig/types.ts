/** The values that are set when the app is built (docs/release.md). `null` means not configured. */
export interface BuildConfig {
  appVersion: string;
  supportEmail: string | null;
  prioritySupportEmail: string | null;
  sentryDsn: string | null;
}
