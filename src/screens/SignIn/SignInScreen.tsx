import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function SignInScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="SignIn" />
    </Screen>
  );
}
