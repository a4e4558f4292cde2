const INDEX_DIGIT_COUNT = 6;

/**
 * Returns the UUID of row `index` in a batch, by replacing the last hexadecimal digits of the random `batchId`.
 * A batch then needs one native call for randomness, and its rows are adjacent in the primary key index.
 */
export function getBatchRowId(batchId: string, index: number): string {
  return batchId.slice(0, -INDEX_DIGIT_COUNT) + index.toString(16).padStart(INDEX_DIGIT_COUNT, '0');
}
