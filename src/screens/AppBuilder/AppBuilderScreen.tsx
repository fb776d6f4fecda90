import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function AppBuilderScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="AppBuilder" />
    </Screen>
  );
}
