import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="Settings" />
    </Screen>
  );
}
