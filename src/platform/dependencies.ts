import type { Timestamp } from '../domain/time';
import type { Billing } from './billing/types';
import type { BuildConfig } from './buildConfig/types';
import type { Camera } from './camera/types';
import type { DatabaseOpener } from './database/types';
import type { Diagnostics } from './diagnostics/types';
import type { FilePicker } from './filePicker/types';
import type { FileStorage } from './fileStorage/types';
import type { Haptics } from './haptics/types';
import type { HttpClient } from './http/types';
import type { Printer } from './printer/types';
import type { ScanSounds } from './scanSounds/types';
import type { SecureStorage } from './secureStorage/types';
import type { ShareSheet } from './shareSheet/types';

export interface Clock {
  getTime: () => Timestamp;
}

export interface Scheduler {
  /** Calls `callback` after `delayMs`. The returned function cancels the timer. */
  startTimer: (callback: () => void, delayMs: number) => () => void;
}

export interface RandomSource {
  generateId: () => string;
  generateBytes: (byteCount: number) => Promise<Uint8Array>;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
}

export interface LinkOpener {
  openUrl: (url: string) => Promise<unknown>;
  openSystemSettings: () => Promise<void>;
}

export interface NativeAppearance {
  /** `unspecified` follows the system. */
  setColorScheme: (scheme: 'light' | 'dark' | 'unspecified') => void;
}

/** Everything that the app needs from the device. Each entry point passes its own implementations to `<App>`. */
export interface AppDependencies {
  appearance: NativeAppearance;
  billing: Billing;
  buildConfig: BuildConfig;
  camera: Camera;
  clock: Clock;
  databaseOpener: DatabaseOpener;
  diagnostics: Diagnostics;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  httpClient: HttpClient;
  linkOpener: LinkOpener;
  locale: DeviceLocale;
  printer: Printer;
  random: RandomSource;
  scanSounds: ScanSounds;
  scheduler: Scheduler;
  secureStorage: SecureStorage;
  shareSheet: ShareSheet;
}
