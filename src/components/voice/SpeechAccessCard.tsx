import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SpeechAccess } from '../../hooks/useSpeechAccess';
import { SPEECH_PROVIDER_NAME } from '../../services/voice/speechConsent';
import { Button, PermissionCard } from '../shared';

interface SpeechAccessCardProps {
  access: SpeechAccess;
  onDeclineConsent: () => void;
}

export function SpeechAccessCard({
  access,
  onDeclineConsent,
}: SpeechAccessCardProps): ReactElement {
  const { t } = useTranslation('voice');

  if (access.blocker === 'permissionDenied') {
    return (
      <PermissionCard
        icon="mic-off"
        title={t('permission.title')}
        message={t('permission.message')}
      />
    );
  }

  return (
    <PermissionCard
      icon="cloud"
      title={t('consent.title', { provider: SPEECH_PROVIDER_NAME })}
      message={t('consent.message', { provider: SPEECH_PROVIDER_NAME })}
    >
      <Button label={t('consent.allow')} size="small" onPress={() => void access.grantConsent()} />
      <Button
        label={t('consent.decline')}
        size="small"
        variant="secondary"
        onPress={onDeclineConsent}
      />
    </PermissionCard>
  );
}
