import { render, type RenderResult, screen } from '@testing-library/react-native';

import {
  type EnvironmentOptions,
  prepareEnvironment,
  TEST_API_URL,
  type TestEnvironment,
} from './environment';
import { App } from '../../src/App';

/** Starts the whole app and resolves when its first screen is shown. */
export async function renderApp(
  options?: EnvironmentOptions,
): Promise<RenderResult & TestEnvironment> {
  const environment = await prepareEnvironment(options);
  const result = render(<App adapters={environment.adapters} apiUrl={TEST_API_URL} />);

  await screen.findAllByRole('button');
  return { ...result, ...environment };
}

/** Ends the running app and starts it again with the same storage, adapters and server. */
export function restartApp({ api, adapters }: TestEnvironment): ReturnType<typeof renderApp> {
  screen.unmount();
  return renderApp({ api, adapters, isSignedIn: false });
}
