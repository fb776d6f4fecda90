import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { useStyles } from './MessageComposer.styles';
import { useDraft } from '../../hooks/useDraft';
import { MAX_MESSAGE_LENGTH } from '../../services/chat/messages';
import { useTheme } from '../../theme';
import { FieldError, IconButton } from '../shared';
import { DictationButton } from '../voice/DictationButton';

interface MessageComposerProps {
  draftKey: string;
  /** Resolves with false when the message could not be queued. */
  onSend: (content: string) => Promise<boolean>;
  /** Set while a reply is in progress. Stop then replaces Send. */
  onStop?: () => void;
}

export function MessageComposer({ draftKey, onSend, onStop }: MessageComposerProps): ReactElement {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { colors } = useTheme();
  const { draft, updateDraft } = useDraft(draftKey);

  const content = draft.trim();
  // The input has no `maxLength`, which would cut pasted text without telling the user.
  const excessLength = content.length - MAX_MESSAGE_LENGTH;

  async function sendDraft(): Promise<void> {
    updateDraft('');
    const isQueued = await onSend(content);
    if (!isQueued) {
      updateDraft(draft);
    }
  }

  return (
    <View style={styles.composer}>
      {excessLength > 0 && <FieldError message={t('composer.tooLong', { count: excessLength })} />}
      <View style={styles.pill}>
        <TextInput
          multiline
          aria-label={t('composer.label')}
          placeholder={t('composer.placeholder')}
          placeholderTextColor={colors.textPlaceholder}
          cursorColor={colors.accent}
          value={draft}
          onChangeText={updateDraft}
          style={styles.input}
        />
        <DictationButton value={draft} onChangeText={updateDraft} maxLength={MAX_MESSAGE_LENGTH} />
        {onStop ? (
          <IconButton
            icon="square"
            iconSize={16}
            variant="filled"
            label={t('composer.stop')}
            onPress={onStop}
          />
        ) : (
          <IconButton
            icon="arrow-up"
            variant="filled"
            label={t('composer.send')}
            disabled={content === '' || excessLength > 0}
            onPress={() => void sendDraft()}
          />
        )}
      </View>
    </View>
  );
}
