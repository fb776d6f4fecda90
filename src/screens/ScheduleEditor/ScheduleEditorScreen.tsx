import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function ScheduleEditorScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="ScheduleEditor" />
    </Screen>
  );
}
