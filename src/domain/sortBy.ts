/** Returns a copy of `elements` in binary order of their keys. Each key is computed once and must be unique. */
export function sortBy<Element>(elements: readonly Element[], getKey: (element: Element) => string): Element[] {
  return elements
    .map((element) => ({ element, key: getKey(element) }))
    .sort((first, second) => (first.key < second.key ? -1 : 1))
    .map(({ element }) => element);
}
