import { createNavigationContainerRef } from '@react-navigation/native';

import type { AppStackParamList, TabParamList } from '../types/navigation';

export const navigationRef = createNavigationContainerRef<AppStackParamList>();

/** Shows a tab, closing every screen above the tabs. */
export function openTab(screen: keyof TabParamList): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}
