import { screen } from '@testing-library/react-native';

import { pressButton } from './renderApp';

/** Waits for the elements whose accessibility label matches `pattern`, and returns their labels in screen order. */
export async function listLabels(pattern: RegExp) {
  const elements = await screen.findAllByLabelText(pattern);
  return elements.map(({ props }) => String(props['aria-label'] ?? props.accessibilityLabel));
}

export function listCardLabels() {
  return listLabels(/^(Total items|Counted|Pending|Variance|Matching|Critical): [\d,]+$/);
}

export function openSessionsSheet() {
  return pressButton(/^Switch count/);
}

export async function openHistory() {
  await openSessionsSheet();
  await pressButton(/^History, (\d+|Nothing) archived/);
}

/** Waits for the session header whose name and status start with `text`. */
export function findSessionHeader(text: string) {
  return screen.findByRole('button', { name: new RegExp(`^Switch count: ${text}`) });
}

/** Returns the names of the item rows on screen. It finds only names such as "Red item" and "Red item 2". */
export async function listItemNames() {
  const rowLabels = await listLabels(/^\w+ item( \d)?, /);
  return rowLabels.map((rowLabel) => rowLabel.split(',')[0]);
}
