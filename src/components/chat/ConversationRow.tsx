import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AVATAR_SIZE, useStyles } from './ConversationRow.styles';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import type { ListedConversation } from '../../services/chat/pendingMessages';
import { stripMarkdown } from '../../utils/markdown';
import { truncateText } from '../../utils/truncateText';
import { BrandMark, SpringPressable, Text } from '../shared';

const MAX_PREVIEW_LENGTH = 200;

interface ConversationRowProps {
  conversation: ListedConversation;
  relativeTime: string;
  onPress: () => void;
  onLongPress: () => void;
}

export function ConversationRow({
  conversation,
  relativeTime,
  onPress,
  onLongPress,
}: ConversationRowProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  const { title, preview, outboxEntry } = conversation;
  const hasFailed = Boolean(outboxEntry?.error);
  const unsentStatus = t(hasFailed ? 'list.notSent' : 'message.sending');

  return (
    <SpringPressable
      onPress={onPress}
      onLongPress={onLongPress}
      longPressLabel={t('menu.open')}
      style={styles.row}
    >
      <BrandMark size={AVATAR_SIZE} />
      <View style={styles.fill}>
        <View style={!isNarrow && styles.titleLine}>
          <Text weight="semiBold" numberOfLines={isNarrow ? 2 : 1} style={!isNarrow && styles.fill}>
            {title}
          </Text>
          <Text variant="caption" color={hasFailed ? 'error' : 'textSecondary'}>
            {outboxEntry ? unsentStatus : relativeTime}
          </Text>
        </View>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={1}>
          {stripMarkdown(truncateText(preview, MAX_PREVIEW_LENGTH)) || t('list.noReply')}
        </Text>
      </View>
    </SpringPressable>
  );
}
