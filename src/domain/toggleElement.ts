/** Returns `elements` without `element` if it is present, and with it appended otherwise. */
export function toggleElement<Element>(elements: readonly Element[], element: Element): Element[] {
  return elements.includes(element) ? elements.filter((other) => other !== element) : [...elements, element];
}
