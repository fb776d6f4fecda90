import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './ConversationHeader.styles';
import { useConversationMenu } from '../../hooks/useConversationMenu';
import { useConversation } from '../../hooks/useConversations';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { MAX_HEADER_FONT_SCALE } from '../../theme';
import { BarHeader, BrandMark, IconButton, Text } from '../shared';
import { AutoSpeakButton } from '../voice/AutoSpeakButton';

interface ConversationHeaderProps {
  conversationId: string;
  hasMessages: boolean;
}

export function ConversationHeader({
  conversationId,
  hasMessages,
}: ConversationHeaderProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const navigation = useNavigation();
  const conversation = useConversation(conversationId, { hasMessages });
  const showMenu = useConversationMenu({ onDeleted: () => navigation.goBack() });

  const buttons = (
    <>
      <IconButton
        icon="headphones"
        iconSize={20}
        label={t('talk')}
        onPress={() => navigation.navigate('TalkMode', { conversationId })}
      />
      <AutoSpeakButton />
      {conversation && (
        <IconButton
          icon="more-vertical"
          label={t('menu.open')}
          onPress={() => showMenu(conversation)}
        />
      )}
    </>
  );

  return (
    <BarHeader trailing={buttons}>
      {!isNarrow && <BrandMark size={36} />}
      <Text
        role="heading"
        weight="semiBold"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}
      >
        {conversation?.title ?? t('newConversation')}
      </Text>
    </BarHeader>
  );
}
