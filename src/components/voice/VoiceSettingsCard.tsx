import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SpeechConsentRow } from './SpeechConsentRow';
import { SpeechSpeedRow } from './SpeechSpeedRow';
import { useVoiceSettings } from '../../hooks/useVoiceSettings';
import { Card, LIST_ROW_TEXT_INSET, ListRow, Separator, Switch } from '../shared';

export function VoiceSettingsCard(): ReactElement {
  const { t } = useTranslation('voice');
  const { autoSpeak, updateSettings } = useVoiceSettings();

  return (
    <Card isPadded={false}>
      <SpeechSpeedRow />
      <Separator inset={LIST_ROW_TEXT_INSET} />
      <ListRow
        icon="volume-2"
        tone="success"
        title={t('settings.autoSpeak')}
        subtitle={t('settings.autoSpeakHint')}
        trailing={
          <Switch
            label={t('settings.autoSpeak')}
            value={autoSpeak}
            onValueChange={(value) => updateSettings({ autoSpeak: value })}
          />
        }
      />
      <Separator inset={LIST_ROW_TEXT_INSET} />
      <SpeechConsentRow />
    </Card>
  );
}
