import type { ReactElement } from 'react';

import { Screen, TabHeader } from '../../components/shared';

export function ConversationListScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Chat" />
    </Screen>
  );
}
