import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import {
  readSpeechConsent,
  SPEECH_PROVIDER_NAME,
  writeSpeechConsent,
} from '../../services/speechConsent';
import { ListRow, Switch } from '../shared';

export function SpeechConsentRow(): ReactElement {
  const { t } = useTranslation('voice');
  const user = useCurrentUser();
  const [hasConsent, setHasConsent] = useState(false);

  useEffect(() => {
    void readSpeechConsent(user.id).then(setHasConsent);
  }, [user.id]);

  async function saveConsent(value: boolean): Promise<void> {
    await writeSpeechConsent(user.id, value);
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
