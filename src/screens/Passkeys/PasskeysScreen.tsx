import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function PasskeysScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="Passkeys" />
    </Screen>
  );
}
