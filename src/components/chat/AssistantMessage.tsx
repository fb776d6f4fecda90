import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Bubble } from './Bubble';
import { MarkdownText } from './MarkdownText';
import { ReplyToolbar } from './ReplyToolbar';
import { WritingIndicator } from './WritingIndicator';
import { useMessageText } from '../../hooks/useMessageText';
import type { Message } from '../../types/api';
import { ActionCard } from '../actions/ActionCard';
import { Banner, Text } from '../shared';

export interface AssistantMessageProps {
  message: Message;
  isLatest: boolean;
  /** Set only while the reply can be replaced. */
  onRegenerate?: () => void;
}

export function AssistantMessage({
  message,
  isLatest,
  onRegenerate,
}: AssistantMessageProps): ReactElement {
  const { t } = useTranslation(['chat', 'common', 'errors']);
  const text = useMessageText(message);
  const { status } = message;
  const hasText = text.trim() !== '';

  return (
    <>
      {(hasText || status !== 'failed') && (
        <Bubble sender="assistant">
          {hasText && <MarkdownText text={text} />}
          {!hasText && status === 'streaming' && <WritingIndicator />}
          {status === 'stopped' && (
            <Text variant="caption" color="textSecondary">
              {t('message.stopped')}
            </Text>
          )}
          {(status === 'done' || status === 'stopped') && (
            <ReplyToolbar message={message} onRegenerate={onRegenerate} />
          )}
        </Bubble>
      )}
      {status === 'failed' && (
        <Banner
          message={t('errors:reply_failed')}
          action={onRegenerate && { label: t('common:retry'), onPress: onRegenerate }}
        />
      )}
      {/* The list reuses rows, and the key keeps one card's state from passing to another. */}
      {message.action && <ActionCard key={message.id} message={message} isLatest={isLatest} />}
    </>
  );
}
