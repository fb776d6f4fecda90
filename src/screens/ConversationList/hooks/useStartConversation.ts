import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createMessagesQuery } from '../../../services/chat/messages';
import { createEmptyPagedData } from '../../../services/pagination';
import type { Message } from '../../../types/api';

export function useStartConversation(): () => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return () => {
    // The second press of a double tap would stack another conversation on the first.
    if (!navigation.isFocused()) return;

    const conversationId = randomUUID();

    // The conversation is known to be empty, so it opens without a request, offline too.
    queryClient.setQueryData(
      createMessagesQuery(conversationId).queryKey,
      createEmptyPagedData<Message>(),
    );
    navigation.navigate('Conversation', { conversationId });
  };
}
