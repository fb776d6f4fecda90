import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Message } from '../../../types/api';
import { stripMarkdown } from '../../../utils/markdown';

/** Has the screen reader speak each reply that finishes while this screen is focused. */
export function useReplyAnnouncement(messages: Message[] | undefined): void {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const previousMessagesRef = useRef(messages);

  useEffect(() => {
    const previousMessages = previousMessagesRef.current;
    previousMessagesRef.current = messages;

    const reply = messages?.at(-1);
    if (!previousMessages || reply?.role !== 'assistant' || reply.status !== 'done') {
      return;
    }

    const wasDone = previousMessages.some(({ id, status }) => id === reply.id && status === 'done');
    if (!wasDone && navigation.isFocused()) {
      const text = stripMarkdown(reply.content);
      AccessibilityInfo.announceForAccessibility(t('message.announcement', { text }));
    }
  }, [messages, navigation, t]);
}
