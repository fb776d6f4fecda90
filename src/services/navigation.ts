import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppStackParamList, TabParamList } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<AppStackParamList>();

/** Shows a tab from outside a screen. On a cold start, it waits until the navigator is ready. */
export function openTab(screen: keyof TabParamList): void {
  if (navigationRef.isReady()) {
    navigationRef.navigate('Tabs', { screen }, { pop: true });
    return;
  }

  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    openTab(screen);
  });
}
