import type { LinkingOptions } from '@react-navigation/native';

import type { AppStackParamList } from '../types/navigation';

export const linking: LinkingOptions<AppStackParamList> = {
  prefixes: ['sayso://'],
  // A query string would let another app set any route parameter.
  filter: (url) => !url.includes('?'),
  config: {
    // Puts the tabs under a screen that a link opens on a cold start, so that Back has a target.
    initialRouteName: 'Tabs',
    screens: { TalkMode: 'talk', AppRunner: 'apps/:appId' },
  },
};
