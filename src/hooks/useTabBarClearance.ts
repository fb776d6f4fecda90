import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme';

/** Returns the distance between the floating tab bar and the bottom of the screen. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.md);
}

/** Returns the bottom padding that lets a tab's content scroll clear of the floating tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.lg;
}
