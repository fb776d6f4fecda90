import { screen, userEvent } from '@testing-library/react-native';

import type { EnvironmentOptions, TestEnvironment } from './environment';
import { renderApp } from './renderApp';

export async function openTalkMode(options?: EnvironmentOptions): Promise<TestEnvironment> {
  const environment = await renderApp(options);
  await userEvent.press(await screen.findByRole('button', { name: 'Talk' }));
  return environment;
}
