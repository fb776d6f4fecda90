import type { ReactElement } from 'react';

import { ActionPanel } from '../../components/actions/ActionPanel';
import { ActionSummary } from '../../components/actions/ActionSummary';
import type { ActionController } from '../../components/actions/types';
import { Card } from '../../components/shared';

export function TalkActionCard({ action }: { action: ActionController }): ReactElement {
  if (action.outcomeSentence !== undefined) return <ActionSummary controller={action} />;

  return (
    <Card>
      <ActionPanel controller={action} />
    </Card>
  );
}
