import { NavigationContainer } from '@react-navigation/native';
import {
  render,
  renderHook,
  type RenderHookResult,
  type RenderResult,
  screen,
} from '@testing-library/react-native';
import type { ComponentType, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import {
  type EnvironmentOptions,
  prepareEnvironment,
  TEST_API_URL,
  type TestEnvironment,
} from './environment';
import { AppProviders } from '../../src/AppProviders';
import { OverlayProvider } from '../../src/components/shared/OverlayProvider';
import { useSession } from '../../src/contexts/SessionProvider';

const CONTENT_TEST_ID = 'test-content';

/** Renders `element` inside the app's providers, and resolves once the session is loaded. */
export async function renderWithProviders(
  element: ReactElement,
  options?: EnvironmentOptions,
): Promise<RenderResult & TestEnvironment> {
  const environment = await prepareEnvironment(options);
  const result = render(element, { wrapper: createWrapper(environment) });

  await screen.findByTestId(CONTENT_TEST_ID);
  return { ...result, ...environment };
}

export async function renderHookWithProviders<Result>(
  useResult: () => Result,
  options?: EnvironmentOptions,
): Promise<RenderHookResult<Result, unknown> & TestEnvironment> {
  const environment = await prepareEnvironment(options);
  const result = renderHook(useResult, { wrapper: createWrapper(environment) });

  await screen.findByTestId(CONTENT_TEST_ID);
  return { ...result, ...environment };
}

function createWrapper({ adapters }: TestEnvironment): ComponentType<PropsWithChildren> {
  return function Wrapper({ children }) {
    return (
      <AppProviders adapters={adapters} apiUrl={TEST_API_URL}>
        <LoadedContent>{children}</LoadedContent>
      </AppProviders>
    );
  };
}

function LoadedContent({ children }: PropsWithChildren): ReactElement | null {
  const { status } = useSession();
  if (status === 'loading') {
    return null;
  }

  return (
    <View testID={CONTENT_TEST_ID}>
      <NavigationContainer>
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </View>
  );
}
