import { Paths } from 'expo-file-system';

import { AppError } from '../../domain/errors';

// More than the largest report, because a failed atomic write releases the space that it used.
const MIN_AVAILABLE_BYTE_COUNT = 64 * 1024 * 1024;

/** Call after a failed write. The native errors have no code for a full disk, and iOS localizes their messages. */
export function throwIfDiskFull(cause: unknown): void {
  const { availableDiskSpace } = Paths;
  if (availableDiskSpace < MIN_AVAILABLE_BYTE_COUNT) {
    throw new AppError('storage_full', `Cannot write a file: availableDiskSpace=${availableDiskSpace}`, { cause });
  }
}
