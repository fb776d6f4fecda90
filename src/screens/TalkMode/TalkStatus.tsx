import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { isResponding, type TalkPhase, type TalkState } from './talkReducer';
import { useStyles } from './TalkStatus.styles';
import { VoiceCircle } from './VoiceCircle';
import { Text } from '../../components/shared';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getToneColors, type Tone } from '../../theme';

const CIRCLE_SIZE = 160;
const COMPACT_CIRCLE_SIZE = 96;
const SHORT_WINDOW_HEIGHT = 700;

const PHASE_TONES: Record<TalkPhase, Tone> = {
  starting: 'neutral',
  listening: 'error',
  thinking: 'warning',
  speaking: 'success',
  paused: 'neutral',
  ended: 'neutral',
};

interface TalkStatusProps {
  state: TalkState;
  voiceLevel: SharedValue<number>;
  hasCard: boolean;
}

export function TalkStatus({ state, voiceLevel, hasCard }: TalkStatusProps): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const { phase, pauseReason } = state;
  const tone = PHASE_TONES[phase];
  const label = t(`phase.${phase}`);
  const hint = pauseReason && t(`pauseHint.${pauseReason}`);

  useAnnouncement(hint ? `${label}. ${hint}` : label);

  return (
    <View style={styles.container}>
      {!(hasCard && isWindowShort) && (
        <VoiceCircle
          size={hasCard || isWindowShort ? COMPACT_CIRCLE_SIZE : CIRCLE_SIZE}
          tone={tone}
          voiceLevel={voiceLevel}
          isPulsing={isResponding(phase)}
        />
      )}
      <Text role="heading" variant="title" color={getToneColors(tone).foreground} align="center">
        {label}
      </Text>
      {hint ? (
        <Text variant="bodySmall" color="textSecondary" align="center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
