import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function AppRunnerScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="AppRunner" />
    </Screen>
  );
}
