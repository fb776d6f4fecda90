import type { ReactElement, ReactNode } from 'react';

import type { Adapters } from './adapters';
import { UiProvider } from './components/shared/UiProvider';
import { AdaptersProvider } from './contexts/AdaptersProvider';
import { SessionProvider } from './contexts/SessionProvider';

export interface AppProvidersProps {
  adapters: Adapters;
  apiUrl: string;
  children: ReactNode;
}

export function AppProviders({ adapters, apiUrl, children }: AppProvidersProps): ReactElement {
  return (
    <UiProvider>
      <AdaptersProvider adapters={adapters}>
        <SessionProvider apiUrl={apiUrl}>{children}</SessionProvider>
      </AdaptersProvider>
    </UiProvider>
  );
}
