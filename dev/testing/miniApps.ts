import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './chat';
import type { EnvironmentOptions } from './environment';
import { renderApp } from './renderApp';
import type { SandboxViewProps } from '../../src/adapters/sandboxView';
import { SANDBOX_TEST_ID } from '../adapters/sandboxView';

export async function renderMyApps(options?: EnvironmentOptions): ReturnType<typeof renderApp> {
  const result = await renderApp(options);
  fireEvent.press(await screen.findByRole('tab', { name: /My Apps/ }));
  return result;
}

export function getSandboxProps(): SandboxViewProps {
  return screen.getByTestId(SANDBOX_TEST_ID, { includeHiddenElements: true })
    .props as SandboxViewProps;
}

/** Delivers `message` as the host document does, with the token that the document holds. */
export async function postSandboxMessage(message: object): Promise<void> {
  await screen.findByTestId(SANDBOX_TEST_ID);
  const { html, onMessage } = getSandboxProps();
  const token = /"token":"([^"]+)"/.exec(html)?.[1];

  await act(() => Promise.resolve(onMessage(JSON.stringify({ token, ...message }))));
}

/** Starts the app and opens the saved app that `buildApp` describes by default. */
export async function openSavedApp(options: EnvironmentOptions): ReturnType<typeof renderApp> {
  const result = await renderMyApps(options);
  await pressButton(/Habit Tracker/);
  await screen.findByTestId(SANDBOX_TEST_ID);
  return result;
}
