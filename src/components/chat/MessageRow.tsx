import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssistantMessage, type AssistantMessageProps } from './AssistantMessage';
import { Bubble } from './Bubble';
import { useStyles } from './MessageRow.styles';
import type { ChatMessage } from '../../services/chat/pendingMessages';
import { FailedEntryNotice } from '../offline/FailedEntryNotice';
import { Icon, Text } from '../shared';

interface MessageRowProps extends AssistantMessageProps {
  message: ChatMessage;
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {props.message.role === 'user' ? (
        <UserMessage message={props.message} />
      ) : (
        <AssistantMessage {...props} />
      )}
    </View>
  );
});

function UserMessage({ message }: { message: ChatMessage }): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { content, outboxEntry } = message;

  return (
    <>
      <Bubble sender="user">
        <Text selectable color="onAccent" accessibilityHint={t('message.ownMessage')}>
          {content}
        </Text>
      </Bubble>
      {outboxEntry?.error && <FailedEntryNotice entry={outboxEntry} />}
      {outboxEntry && !outboxEntry.error && (
        <View style={styles.sendingStatus}>
          <Icon name="clock" size={12} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {t('message.sending')}
          </Text>
        </View>
      )}
    </>
  );
}
