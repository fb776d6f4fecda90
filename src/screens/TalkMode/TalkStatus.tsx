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

const CIRCLE_SIZES = { full: 160, compact: 96, inline: 36 };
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

function selectLayout(isWindowShort: boolean, hasCard: boolean): keyof typeof CIRCLE_SIZES {
  if (isWindowShort && hasCard) return 'inline';
  return isWindowShort || hasCard ? 'compact' : 'full';
}

export function TalkStatus({ state, voiceLevel, hasCard }: TalkStatusProps): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const layout = selectLayout(height / fontScale < SHORT_WINDOW_HEIGHT, hasCard);
  const { phase, pauseReason } = state;
  const tone = PHASE_TONES[phase];
  const label = t(`phase.${phase}`);

  useAnnouncement(pauseReason ? `${label}. ${t(`pauseHint.${pauseReason}`)}` : label);

  return (
    <View style={[styles.container, layout === 'inline' && styles.inline]}>
      <VoiceCircle
        size={CIRCLE_SIZES[layout]}
        tone={tone}
        voiceLevel={voiceLevel}
        isPulsing={isResponding(phase)}
      />
      <Text role="heading" variant="title" color={getToneColors(tone).foreground} align="center">
        {label}
      </Text>
    </View>
  );
}
