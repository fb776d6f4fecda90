import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';

import { ConversationRow } from './ConversationRow';
import { TEXT_INSET } from './ConversationRow.styles';
import { PagingStatus } from './PagingStatus';
import { useConversationMenu } from '../../hooks/useConversationMenu';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { PagedQueryState } from '../../hooks/usePagedQuery';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { useTabBarClearance } from '../../hooks/useTabBarClearance';
import type { ListedConversation } from '../../services/chat/pendingMessages';
import { formatRelativeTime } from '../../utils/dateFormat';
import { Separator } from '../shared';

// With anchoring, a conversation that moves to the top would appear above the visible area.
const SCROLL_ANCHORING = { disabled: true };

interface ConversationListProps {
  conversations: ListedConversation[];
  /** Omitted for search results, which are not paged. */
  paging?: PagedQueryState;
}

export function ConversationList({ conversations, paging }: ConversationListProps): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useTabBarClearance();
  const regionalSettings = useRegionalSettings();
  const now = useCurrentTime();
  const showMenu = useConversationMenu();
  const listRef = useRef<FlashListRef<ListedConversation>>(null);

  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="conversation-list"
      data={conversations}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item: conversation }) => (
        <ConversationRow
          conversation={conversation}
          relativeTime={formatRelativeTime(conversation.updatedAt, regionalSettings, now)}
          onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
          onLongPress={() => showMenu(conversation)}
        />
      )}
      ItemSeparatorComponent={RowSeparator}
      ListFooterComponent={paging && <PagingStatus paging={paging} />}
      contentContainerStyle={{ paddingBottom }}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={paging?.loadMore}
    />
  );
}

function RowSeparator(): ReactElement {
  return <Separator inset={TEXT_INSET} />;
}
