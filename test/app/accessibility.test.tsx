import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';

import { listScreenOpeners, SCREEN_OPENERS_BY_ROUTE } from '../support/screenOpeners';

interface RenderedElement {
  type: unknown;
  props: Partial<Record<string, unknown>>;
}

/** Pressability gives the host view of every pressable component an `onClick` handler. */
function isControl({ type, props }: RenderedElement) {
  return type === 'TextInput' || (typeof type === 'string' && Boolean(props.onClick ?? props.onPress));
}

function getRoleAndLabel({ type, props }: RenderedElement) {
  return {
    role: props.role ?? props.accessibilityRole ?? (type === 'TextInput' ? 'textbox' : undefined),
    label: props['aria-label'] ?? props.accessibilityLabel,
  };
}

function listIncompleteControls() {
  return screen.UNSAFE_root.findAll((element) => isControl(element) && !isHiddenFromAccessibility(element))
    .map(getRoleAndLabel)
    .filter(({ role, label }) => !role || !label);
}

describe('the accessibility check', () => {
  it.each([
    ['a button without a label', <Pressable key="button" role="button" onPress={jest.fn()} />],
    ['a pressable without a role', <Pressable key="pressable" aria-label="Save" onPress={jest.fn()} />],
    ['an input without a label', <TextInput key="input" />],
  ])('reports %s', (_description, control) => {
    render(control);

    expect(listIncompleteControls()).toHaveLength(1);
  });
});

describe('every control', () => {
  it.each(listScreenOpeners(SCREEN_OPENERS_BY_ROUTE))('has a role and a label: %s', async (_name, openScreen) => {
    await openScreen('standard');

    expect(listIncompleteControls()).toEqual([]);
  });
});
