import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanupAsync, configure, fireEvent, render, screen } from '@testing-library/react-native';

import type { ItemSeed } from '../../dev/seedSession';
import { App } from '../../src/App';
import type { AppDependencies } from '../../src/platform/dependencies';
import { DEFAULT_SETTINGS, updateSettings, type Settings } from '../../src/store/settingsStore';
import { registerCleanup } from './cleanup';
import type { TestDependencies, TestDeviceOptions } from './testDependencies';
import { addTestSession, createTestContext, type TestSessionFields } from './testSession';

// Only a failing query waits this long. A passing one can take several seconds on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

export interface RenderAppOptions extends TestDeviceOptions {
  /** With `items`, the app starts with a session that holds them. */
  items?: Partial<ItemSeed>[];
  session?: TestSessionFields;
  settings?: Partial<Settings>;
}

/** Renders the whole app on a new device. The returned context has its own connection to the app's database. */
export async function renderApp({ items, session, settings = {}, ...deviceOptions }: RenderAppOptions = {}) {
  const context = await createTestContext(deviceOptions);
  if (items) await addTestSession(context, items, session);
  updateSettings(settings);
  await launchApp(context);
  return context;
}

/** Starts the app on an existing device and waits for its first screen. */
export async function launchApp(dependencies: AppDependencies) {
  registerCleanup(async () => {
    await cleanupAsync();
    updateSettings(DEFAULT_SETTINGS);
    await AsyncStorage.clear();
  });
  render(<App dependencies={dependencies} />);
  await screen.findAllByRole('heading');
  await flushUpdates();
}

export async function restartApp(dependencies: AppDependencies) {
  await cleanupAsync();
  await launchApp(dependencies);
}

/** Lets pending database calls finish and renders their results. React Query notifies on a zero timeout. */
export async function flushUpdates() {
  await act(async () => {
    await new Promise((resolve) => setTimeout(resolve, 0));
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

export async function advanceTimers({ scheduler }: TestDependencies, durationMs: number) {
  act(() => scheduler.advanceTimers(durationMs));
  await flushUpdates();
}

/** Waits for the enabled control with this role and accessible name, and presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await flushUpdates();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: 'Dashboard' | 'Count' | 'Reports' | 'Settings') {
  return pressControl('tab', name);
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}
