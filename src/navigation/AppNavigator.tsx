import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';

import type { AppLinkingOptions } from './linking';
import { StackNavigator } from './StackNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { ErrorState, Screen } from '../components/shared';
import { OverlayProvider } from '../components/shared/OverlayProvider';
import { useSession } from '../contexts/SessionProvider';
import { getErrorMessage } from '../i18n/errorMessage';
import { navigationRef } from '../services/navigation';

// This must run before the first render, when the splash screen would otherwise hide itself.
void SplashScreen.preventAutoHideAsync();

export function AppNavigator({ linking }: { linking: AppLinkingOptions }): ReactElement | null {
  const { status, reloadSession } = useSession();
  const navigationTheme = useNavigationTheme();

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  if (status === 'loading') return null;

  if (status === 'unreadable') {
    return (
      <Screen>
        <ErrorState
          message={getErrorMessage({ code: 'session_unreadable' })}
          onRetry={reloadSession}
        />
      </Screen>
    );
  }

  const isSignedIn = status === 'signedIn';

  return (
    <NavigationContainer
      ref={navigationRef}
      // A launch link stays unread until the user has signed in.
      linking={isSignedIn ? linking : undefined}
      theme={navigationTheme}
    >
      <OverlayProvider>
        <StackNavigator isSignedIn={isSignedIn} />
      </OverlayProvider>
    </NavigationContainer>
  );
}
