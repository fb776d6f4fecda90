import type { ReactElement } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';
import { BackgroundSync } from './components/offline/BackgroundSync';
import { AppNavigator } from './navigation/AppNavigator';

export function App({ adapters, apiUrl }: Omit<AppProvidersProps, 'children'>): ReactElement {
  return (
    <AppProviders adapters={adapters} apiUrl={apiUrl}>
      <AppNavigator />
      <BackgroundSync />
    </AppProviders>
  );
}
