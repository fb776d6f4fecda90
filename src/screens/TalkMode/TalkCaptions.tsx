import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './TalkCaptions.styles';
import type { TalkState } from './talkReducer';
import { Banner, Text } from '../../components/shared';

interface TalkCaptionsProps {
  state: TalkState;
  /** False while a card shows the assistant's words. */
  showsResponse: boolean;
}

export function TalkCaptions({ state, showsResponse }: TalkCaptionsProps): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { phase, pauseReason, transcript } = state;

  return (
    <View style={[styles.container, showsResponse && styles.reservedSpace]}>
      {pauseReason && (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {t(`pauseHint.${pauseReason}`)}
        </Text>
      )}
      {transcript !== '' && (
        <View style={styles.transcript}>
          <Text color="textSecondary" align="center">
            {t('talkMode.transcript', { transcript })}
          </Text>
        </View>
      )}
      {transcript === '' && phase === 'listening' && (
        <Text color="textSecondary" align="center">
          {t('talkMode.example')}
        </Text>
      )}
      {showsResponse && <ResponseCaption state={state} />}
    </View>
  );
}

function ResponseCaption({ state }: { state: TalkState }): ReactElement | null {
  const { phase, response, sentenceIndex } = state;
  if (!response) return null;

  const fullText = response.sentences.join(' ');
  if (response.kind === 'error') return <Banner message={fullText} />;

  return (
    <Text variant="subtitle" weight="regular" align="center">
      {phase === 'speaking' ? response.sentences[sentenceIndex] : fullText}
    </Text>
  );
}
