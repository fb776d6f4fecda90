import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function TalkModeScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="TalkMode" />
    </Screen>
  );
}
