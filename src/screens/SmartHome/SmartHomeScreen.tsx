import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/shared';

export function SmartHomeScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Smart Home" />
    </Screen>
  );
}
