import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { ActionPanel } from './ActionPanel';
import { ActionSummary } from './ActionSummary';
import { useAction } from './useAction';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Message } from '../../types/api';
import { Sheet } from '../shared';

// The transcript unmounts rows that scroll out of view, so component state cannot hold this.
const presentedMessageIds = new Set<string>();

interface ActionCardProps {
  message: Pick<Message, 'id' | 'action'>;
  /** Whether `message` ends the conversation. Its sheet then opens by itself, once. */
  isLatest: boolean;
}

export function ActionCard({ message, isLatest }: ActionCardProps): ReactElement | null {
  const controller = useAction(message);
  const isFocused = useIsFocused();
  const [isReviewing, setIsReviewing] = useState(
    () => isLatest && message.action?.state === 'proposed' && !presentedMessageIds.has(message.id),
  );

  useEffect(() => {
    presentedMessageIds.add(message.id);
  }, [message.id]);
  useAnnouncement(isReviewing && isFocused ? controller?.outcomeSentence : undefined);

  if (!controller) return null;

  return (
    <>
      <ActionSummary controller={controller} onReview={() => setIsReviewing(true)} />
      <Sheet
        isOpen={isReviewing && controller.outcomeSentence === undefined}
        onClose={() => setIsReviewing(false)}
        label={controller.title}
      >
        <ActionPanel controller={controller} />
      </Sheet>
    </>
  );
}
