import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { MessageRow } from './MessageRow';
import { PagingStatus } from './PagingStatus';
import { useAutoScroll } from './useAutoScroll';
import type { PagedQueryState } from '../../hooks/usePagedQuery';
import type { ChatMessage } from '../../services/chat/pendingMessages';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

interface MessageListProps {
  messages: ChatMessage[];
  paging: PagedQueryState;
  /** Set while the last reply can be replaced. */
  onRegenerate?: () => void;
}

export function MessageList({ messages, paging, onRegenerate }: MessageListProps): ReactElement {
  const latestMessage = messages.at(-1);
  const { listRef, handleScroll, scrollToEndIfFollowing } = useAutoScroll<ChatMessage>(
    latestMessage?.outboxEntry?.id,
  );

  return (
    <FlashList
      ref={listRef}
      testID="message-list"
      data={messages}
      keyExtractor={(message) => message.id}
      getItemType={(message) => message.role}
      renderItem={({ item: message }) => (
        <MessageRow
          message={message}
          isLatest={message === latestMessage}
          onRegenerate={message === latestMessage ? onRegenerate : undefined}
        />
      )}
      ListHeaderComponent={<PagingStatus paging={paging} />}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onStartReached={paging.loadMore}
      onScroll={handleScroll}
      onContentSizeChange={scrollToEndIfFollowing}
      onLayout={scrollToEndIfFollowing}
    />
  );
}
