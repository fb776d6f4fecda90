import { render, type RenderResult, screen } from '@testing-library/react-native';

import {
  type EnvironmentOptions,
  prepareEnvironment,
  TEST_API_URL,
  type TestEnvironment,
} from './environment';
import { App } from '../../src/App';

/**
 * Starts the whole app and resolves when its first screen is shown. To restart it, unmount it and
 * call this again with the same `api` and `adapters`.
 */
export async function renderApp(
  options?: EnvironmentOptions,
): Promise<RenderResult & TestEnvironment> {
  const environment = await prepareEnvironment(options);
  const result = render(<App adapters={environment.adapters} apiUrl={TEST_API_URL} />);

  await screen.findAllByRole('button');
  return { ...result, ...environment };
}
