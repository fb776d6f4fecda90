import { useOverlays } from '../../../contexts/OverlayContext';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMessageCommands } from '../../../hooks/useMessageCommands';
import { useOutboxEntries } from '../../../hooks/useOutbox';
import { getErrorMessage } from '../../../i18n/errorMessage';
import type { ChatMessage } from '../../../services/chat/pendingMessages';
import { stopReplyOperation } from '../../../services/outbox/messageOperations';

interface ConversationControls {
  /** Resolves with false when the message could not be queued. */
  sendMessage: (content: string) => Promise<boolean>;
  /** Defined while a reply is in progress. */
  stopReply?: () => void;
  /** Defined while the last reply can be replaced. */
  regenerateReply?: () => void;
}

export function useConversationControls(
  conversationId: string,
  messages: ChatMessage[] = [],
): ConversationControls {
  const commands = useMessageCommands(conversationId);
  const stopEntries = useOutboxEntries(stopReplyOperation);
  const isOnline = useIsOnline();
  const { showToast } = useOverlays();

  async function reportFailure(command: Promise<unknown>): Promise<boolean> {
    try {
      await command;
      return true;
    } catch (error) {
      showToast({ message: getErrorMessage(error) });
      return false;
    }
  }

  const activeReplyId = findUnfinishedReplyIds(messages).find(
    (replyId) => !stopEntries.some(({ payload }) => payload.replyId === replyId),
  );
  const regenerableMessage = findRegenerableMessage(messages);

  return {
    sendMessage: (content) => reportFailure(commands.sendMessage(content, 'text')),
    // Offline, Send stays available so that further messages can be queued.
    stopReply:
      isOnline && activeReplyId
        ? () => void reportFailure(commands.stopReply(activeReplyId))
        : undefined,
    regenerateReply: regenerableMessage
      ? () => void reportFailure(commands.regenerateReply(regenerableMessage))
      : undefined,
  };
}

/** Returns the ids of the replies that are streaming or have been requested, oldest first. */
function findUnfinishedReplyIds(messages: ChatMessage[]): string[] {
  return messages.flatMap(({ id, status, outboxEntry }) => {
    if (status === 'streaming') {
      return [id];
    }
    return outboxEntry && !outboxEntry.error ? [outboxEntry.payload.replyId] : [];
  });
}

/** Returns the user's last message, if its reply has ended and holds no confirmed action. */
function findRegenerableMessage(messages: ChatMessage[]): ChatMessage | undefined {
  const [userMessage, reply] = messages.slice(-2);
  if (reply?.role !== 'assistant' || reply.status === 'streaming' || userMessage?.outboxEntry) {
    return undefined;
  }

  const wasConfirmed =
    reply.action !== null && !['proposed', 'cancelled'].includes(reply.action.state);
  return wasConfirmed ? undefined : userMessage;
}
