import type { ProgressOptions } from '../../../domain/progress';

const READ_SHARE = 0.8;
const HALFWAY_PAGE_COUNT = 6;

interface ImportProgress {
  onPage: () => void;
  storeOptions: ProgressOptions;
}

/** Divides the progress between reading and storing. The number of pages is unknown, so each adds less than the last. */
export function splitImportProgress({ signal, onProgress }: ProgressOptions): ImportProgress {
  let pageCount = 0;
  return {
    onPage() {
      pageCount += 1;
      onProgress?.((READ_SHARE * pageCount) / (pageCount + HALFWAY_PAGE_COUNT));
    },
    storeOptions: { signal, onProgress: (fraction) => onProgress?.(READ_SHARE + (1 - READ_SHARE) * fraction) },
  };
}
