import { screen } from '@testing-library/react-native';

interface RenderedElement {
  props: { index?: number };
  parent: RenderedElement | null;
}

/** Returns every element that displays `pattern` or has it in its accessibility label. */
export function queryAllByTextOrLabel(pattern: RegExp, options?: { includeHiddenElements: boolean }) {
  return [...screen.queryAllByText(pattern, options), ...screen.queryAllByLabelText(pattern, options)];
}

/** Returns 0 for an element outside a FlashList. */
function getCellIndex(element: RenderedElement | null): number {
  if (!element) return 0;
  return element.props.index ?? getCellIndex(element.parent);
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
export function sortByCellIndex<Element extends RenderedElement>(elements: Element[]) {
  return [...elements].sort((first, second) => getCellIndex(first) - getCellIndex(second));
}
