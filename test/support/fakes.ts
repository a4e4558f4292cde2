import type { MemoryFileStorage } from '../../dev/memoryFileStorage';
import type { PickedFile } from '../../src/platform/filePicker/types';
import type { SharedFileFormat } from '../../src/platform/shareSheet/types';

export const TEST_START_TIME = Date.UTC(2027, 0, 9, 12);

export function createFakeClock() {
  let currentTime = TEST_START_TIME;
  return {
    getTime: () => currentTime,
    advanceTime: (durationMs: number) => {
      currentTime += durationMs;
    },
  };
}

/** Its timers fire only in `advanceTimers`, so a snackbar cannot time out during a slow test. */
export function createFakeScheduler() {
  const timers = new Set<{ callback: () => void; dueTimeMs: number }>();
  let elapsedMs = 0;
  return {
    startTimer: (callback: () => void, delayMs: number) => {
      const timer = { callback, dueTimeMs: elapsedMs + delayMs };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTimers: (durationMs: number) => {
      elapsedMs += durationMs;
      const dueTimers = [...timers].filter(({ dueTimeMs }) => dueTimeMs <= elapsedMs);
      for (const timer of dueTimers) {
        timers.delete(timer);
        timer.callback();
      }
    },
  };
}

export function createPickedFile(name: string, content: string | Uint8Array) {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    name,
    byteCount: bytes.length,
    readFirstBytes: async (maxByteCount: number) => bytes.subarray(0, maxByteCount),
    readBytes: jest.fn(async () => bytes),
    deleteCopy: jest.fn(async () => undefined),
  };
}

/** With no file queued, the picker behaves as if the user cancelled. */
export function createFakeFilePicker() {
  const queuedFiles: PickedFile[] = [];
  return {
    pickSpreadsheet: async () => queuedFiles.shift() ?? null,
    queueFile: (name: string, content: string | Uint8Array) => {
      const file = createPickedFile(name, content);
      queuedFiles.push(file);
      return file;
    },
  };
}

export function createRecordingShareSheet({ filesByUri }: MemoryFileStorage) {
  const sharedFiles: { fileUri: string; format: SharedFileFormat; content: Buffer }[] = [];
  return {
    sharedFiles,
    shareFile: async (fileUri: string, format: SharedFileFormat) => {
      const bytes = filesByUri.get(fileUri);
      if (!bytes) throw new Error(`No file has fileUri=${fileUri}`);
      sharedFiles.push({ fileUri, format, content: Buffer.from(bytes) });
    },
  };
}
