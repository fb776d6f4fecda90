import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components/shared';
import { useAdapters } from '../../contexts/AdaptersProvider';
import { useSession } from '../../contexts/SessionProvider';
import { useIsPasskeySupported } from '../../hooks/usePasskeys';
import { getErrorMessage } from '../../i18n/errorMessage';
import { authenticateWithPasskey } from '../../services/account/passkeys';

export function PasskeySignInButton(): ReactElement | null {
  const { t } = useTranslation('signIn');
  const { passkeys } = useAdapters();
  const session = useSession();
  const isSupported = useIsPasskeySupported();
  const signIn = useMutation({
    mutationFn: async () => {
      const result = await authenticateWithPasskey(passkeys);
      if (result) await session.signIn(result);
    },
  });

  if (!isSupported) return null;

  return (
    <>
      <Button
        label={t('passkey')}
        icon="key"
        variant="secondary"
        isLoading={signIn.isPending}
        onPress={signIn.mutate}
      />
      {signIn.error && <Banner message={getErrorMessage(signIn.error)} />}
    </>
  );
}
