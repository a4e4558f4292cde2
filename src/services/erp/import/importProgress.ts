import type { ProgressOptions } from '../../../domain/progress';

const READ_FRACTION = 0.8;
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
      onProgress?.((READ_FRACTION * pageCount) / (pageCount + HALFWAY_PAGE_COUNT));
    },
    storeOptions: { signal, onProgress: (fraction) => onProgress?.(READ_FRACTION + (1 - READ_FRACTION) * fraction) },
  };
}
