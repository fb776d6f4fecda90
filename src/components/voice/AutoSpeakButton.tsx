import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVoiceSettings } from '../../hooks/useVoiceSettings';
import { playHaptic } from '../../services/haptics';
import { releaseAudioFocus } from '../../services/voice/audioFocus';
import { IconButton } from '../shared';

export function AutoSpeakButton(): ReactElement {
  const { t } = useTranslation('voice');
  const { autoSpeak, updateSettings } = useVoiceSettings();

  function toggleAutoSpeak(): void {
    playHaptic('toggle');
    updateSettings({ autoSpeak: !autoSpeak });
    if (autoSpeak) releaseAudioFocus();
  }

  return (
    <IconButton
      role="switch"
      aria-checked={autoSpeak}
      icon={autoSpeak ? 'volume-2' : 'volume-x'}
      label={t('settings.autoSpeak')}
      color={autoSpeak ? 'accentText' : 'text'}
      onPress={toggleAutoSpeak}
    />
  );
}
