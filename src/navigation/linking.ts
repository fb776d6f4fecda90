import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { AppStackParamList } from '../types/navigation';

export type AppLinkingOptions = LinkingOptions<AppStackParamList>;

/** Call once per launch: the options remember that the launch URL has been opened. */
export function createLinkingOptions(): AppLinkingOptions {
  let isLaunchUrlConsumed = false;

  return {
    prefixes: ['sayso://'],
    // A query string would let another app set any route parameter.
    filter: (url) => !url.includes('?'),
    config: {
      // Puts the tabs under a screen that a link opens on a cold start, so that Back has a target.
      initialRouteName: 'Tabs',
      screens: { TalkMode: 'talk', AppRunner: 'apps/:appId' },
    },
    // The system returns the launch URL on every call, and the navigator mounts again after each
    // sign-in and each retry of the error boundary.
    getInitialURL() {
      if (isLaunchUrlConsumed) return null;

      isLaunchUrlConsumed = true;
      return Linking.getInitialURL();
    },
  };
}
