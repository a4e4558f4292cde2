/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const DAY_MS = 24 * 60 * 60 * 1000;
