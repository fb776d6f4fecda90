import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { i18n } from '../../i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering. Retry mounts it again, at its first screen. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(): void {
    // After an error during start-up, the splash screen still covers the app.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <Screen>
        <ErrorState
          message={i18n.t('crashMessage')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
