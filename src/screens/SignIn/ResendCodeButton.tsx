import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestErrorBanner } from './RequestErrorBanner';
import { useStyles } from './SignIn.styles';
import { Button, Text } from '../../components/shared';
import { useOverlays } from '../../contexts/OverlayContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { sendSignInCode } from '../../services/account/signIn';

const RESEND_DELAY_SECONDS = 30;
const MS_PER_SECOND = 1_000;

interface ResendCodeButtonProps {
  email: string;
  onCodeSent: () => void;
}

export function ResendCodeButton({ email, onCodeSent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('signIn', { keyPrefix: 'code' });
  const styles = useStyles();
  const { showToast } = useOverlays();
  const now = useCurrentTime(MS_PER_SECOND);
  const [sentAt, setSentAt] = useState(now);
  const resend = useMutation({
    mutationFn: () => sendSignInCode(email),
    onSuccess: () => {
      setSentAt(now);
      showToast({ message: t('resent') });
      onCodeSent();
    },
  });

  const elapsedSeconds = Math.round((now.getTime() - sentAt.getTime()) / MS_PER_SECOND);
  if (elapsedSeconds < RESEND_DELAY_SECONDS) {
    return (
      <Text variant="bodySmall" color="textSecondary" align="center" style={styles.countdown}>
        {t('resendCountdown', { count: RESEND_DELAY_SECONDS - elapsedSeconds })}
      </Text>
    );
  }

  return (
    <>
      <Button
        label={t('resend')}
        variant="text"
        size="small"
        isLoading={resend.isPending}
        onPress={resend.mutate}
      />
      <RequestErrorBanner error={resend.error} onRetry={resend.mutate} />
    </>
  );
}
