import { type ReactElement, useState } from 'react';

import { AppProviders, type AppProvidersProps } from './AppProviders';
import { BackgroundSync } from './components/offline/BackgroundSync';
import { AppNavigator } from './navigation/AppNavigator';
import { createLinkingOptions } from './navigation/linking';

export function App({ adapters, apiUrl }: Omit<AppProvidersProps, 'children'>): ReactElement {
  const [linking] = useState(createLinkingOptions);

  return (
    <AppProviders adapters={adapters} apiUrl={apiUrl}>
      <AppNavigator linking={linking} />
      <BackgroundSync />
    </AppProviders>
  );
}
