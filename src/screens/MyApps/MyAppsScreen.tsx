import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/shared';

export function MyAppsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="My Apps" />
    </Screen>
  );
}
