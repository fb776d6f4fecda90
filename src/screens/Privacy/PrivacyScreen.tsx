import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="Privacy" />
    </Screen>
  );
}
