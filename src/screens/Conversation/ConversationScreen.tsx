import type { ReactElement } from 'react';

import { useConversationControls } from './hooks/useConversationControls';
import { useReplyAnnouncement } from './hooks/useReplyAnnouncement';
import { ConversationHeader } from '../../components/chat/ConversationHeader';
import { EmptyConversation } from '../../components/chat/EmptyConversation';
import { MessageComposer } from '../../components/chat/MessageComposer';
import { MessageList } from '../../components/chat/MessageList';
import { MessageListSkeleton } from '../../components/chat/MessageListSkeleton';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { ErrorState, Screen, Separator } from '../../components/shared';
import { useAutoSpeak } from '../../hooks/useAutoSpeak';
import { useMessages } from '../../hooks/useMessages';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { AppStackScreenProps } from '../../types/navigation';

// An empty conversation is not listed and cannot be reopened, so its draft goes to the next one.
const NEW_CONVERSATION_DRAFT_KEY = 'new';

export function ConversationScreen({ route }: AppStackScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const { messages, ...paging } = useMessages(conversationId);
  const { sendMessage, stopReply, regenerateReply } = useConversationControls(
    conversationId,
    messages,
  );
  useReplyAnnouncement(messages);
  useAutoSpeak(messages?.at(-1));

  const isEmpty = messages?.length === 0;
  const hasMessages = messages !== undefined && !isEmpty;

  return (
    <Screen edges={['top', 'bottom']} avoidsKeyboard>
      <ConversationHeader conversationId={conversationId} hasMessages={hasMessages} />
      <Separator />
      <OfflineBanner />

      {!messages && !paging.error && <MessageListSkeleton />}
      {!messages && paging.error && (
        <ErrorState message={getErrorMessage(paging.error)} onRetry={paging.reload} />
      )}
      {isEmpty && <EmptyConversation onSelectPrompt={(content) => void sendMessage(content)} />}
      {hasMessages && (
        <MessageList messages={messages} paging={paging} onRegenerate={regenerateReply} />
      )}

      <MessageComposer
        draftKey={isEmpty ? NEW_CONVERSATION_DRAFT_KEY : conversationId}
        onSend={sendMessage}
        onStop={stopReply}
      />
    </Screen>
  );
}
