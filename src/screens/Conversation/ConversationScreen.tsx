import type { ReactElement } from 'react';

import { Screen, BarHeader } from '../../components/shared';

export function ConversationScreen(): ReactElement {
  return (
    <Screen>
      <BarHeader title="Conversation" />
    </Screen>
  );
}
