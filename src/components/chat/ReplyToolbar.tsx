import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './ReplyToolbar.styles';
import { useOverlays } from '../../contexts/OverlayContext';
import type { Message } from '../../types/api';
import { IconButton } from '../shared';
import { ReadAloudButton } from '../voice/ReadAloudButton';

const ICON_SIZE = 18;

interface ReplyToolbarProps {
  message: Message;
  onRegenerate?: () => void;
}

export function ReplyToolbar({ message, onRegenerate }: ReplyToolbarProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { showToast } = useOverlays();

  async function copyReply(): Promise<void> {
    await setStringAsync(message.content);
    showToast({ message: t('message.copied') });
  }

  return (
    <View style={styles.toolbar}>
      {message.content !== '' && (
        <>
          <IconButton
            icon="copy"
            iconSize={ICON_SIZE}
            color="textSecondary"
            label={t('message.copy')}
            onPress={() => void copyReply()}
          />
          <ReadAloudButton messageId={message.id} content={message.content} />
        </>
      )}
      {onRegenerate && (
        <IconButton
          icon="refresh-cw"
          iconSize={ICON_SIZE}
          color="textSecondary"
          label={t('message.regenerate')}
          onPress={onRegenerate}
          style={styles.regenerateButton}
        />
      )}
    </View>
  );
}
