import { StyleSheet, useWindowDimensions } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';

const NUMBER_COLUMN_PERCENT = 18;
// The advance of a tabular digit in the 13-point font.
const DIGIT_WIDTH = 8.4;
// The length of a common percentage, such as 12.5%.
const MIN_COLUMN_CAPACITY = 5;

export const comparisonStyles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'center' },
  itemColumn: { flex: 1 },
  numberColumn: { width: `${NUMBER_COLUMN_PERCENT}%` },
});

/** The number of characters that fit a number column, or 0 if the text size is too large for columns. */
export function useColumnCapacity(): number {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, SIZES.maxContentWidth) - 2 * (SPACING.screen + SPACING.md);
  const capacity = Math.floor((rowWidth * NUMBER_COLUMN_PERCENT) / 100 / (DIGIT_WIDTH * fontScale));
  return capacity < MIN_COLUMN_CAPACITY ? 0 : capacity;
}
