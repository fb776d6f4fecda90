import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from './TalkControls.styles';
import { isActive, isResponding, type TalkPhase } from './talkReducer';
import { IconButton } from '../../components/shared';

const SIDE_BUTTON_SIZE = 48;
const MICROPHONE_SIZE = 88;
const MICROPHONE_ICON_SIZE = 36;

interface TalkControlsProps {
  phase: TalkPhase;
  onClose: () => void;
  onPause: () => void;
  onResume: () => void;
  onSkip: () => void;
}

export function TalkControls({
  phase,
  onClose,
  onPause,
  onResume,
  onSkip,
}: TalkControlsProps): ReactElement {
  const { t } = useTranslation('voice');
  const styles = useStyles();
  const isListening = phase === 'listening';

  return (
    <View style={styles.buttons}>
      <IconButton
        icon="x"
        label={t('talkMode.close')}
        size={SIDE_BUTTON_SIZE}
        variant="surface"
        onPress={onClose}
      />
      <IconButton
        icon={isResponding(phase) ? 'pause' : 'mic'}
        label={isActive(phase) ? t('talkMode.pause') : t('talkMode.resume')}
        variant="filled"
        size={MICROPHONE_SIZE}
        iconSize={MICROPHONE_ICON_SIZE}
        style={isListening ? styles.openMicrophone : styles.microphone}
        onPress={isActive(phase) ? onPause : onResume}
      />
      <IconButton
        icon="skip-forward"
        label={t('talkMode.skip')}
        size={SIDE_BUTTON_SIZE}
        variant="surface"
        disabled={!isResponding(phase)}
        onPress={onSkip}
      />
    </View>
  );
}
