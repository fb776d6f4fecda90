import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserStore } from '../../contexts/UserStoreProvider';
import {
  readSpeechConsent,
  SPEECH_PROVIDER_NAME,
  writeSpeechConsent,
} from '../../services/voice/speechConsent';
import { ListRow, Switch } from '../shared';

export function SpeechConsentRow(): ReactElement {
  const { t } = useTranslation('voice');
  const { preferences } = useUserStore();
  const [hasConsent, setHasConsent] = useState(false);

  useEffect(() => {
    void readSpeechConsent(preferences).then(setHasConsent);
  }, [preferences]);

  async function saveConsent(value: boolean): Promise<void> {
    await writeSpeechConsent(preferences, value);
    setHasConsent(value);
  }

  return (
    <ListRow
      icon="cloud"
      tone="warning"
      title={t('settings.consent')}
      subtitle={t('settings.consentHint', { provider: SPEECH_PROVIDER_NAME })}
      trailing={
        <Switch
          label={t('settings.consent')}
          value={hasConsent}
          onValueChange={(value) => void saveConsent(value)}
        />
      }
    />
  );
}
