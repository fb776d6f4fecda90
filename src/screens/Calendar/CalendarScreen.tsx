import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/shared';

export function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Calendar" />
    </Screen>
  );
}
