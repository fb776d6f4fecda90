import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow } from '../../components/shared';
import { useOverlays } from '../../contexts/OverlayContext';
import { useRemovePasskey } from '../../hooks/usePasskeys';
import { useRegionalSettings } from '../../hooks/useRegionalSettings';
import { getErrorMessage } from '../../i18n/errorMessage';
import type { Passkey } from '../../types/api';
import { formatDate } from '../../utils/dateFormat';

export function PasskeyRow({ passkey }: { passkey: Passkey }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'passkeys' });
  const regionalSettings = useRegionalSettings();
  const { requestConfirmation, showToast } = useOverlays();
  const { mutate: removePasskey, isPending } = useRemovePasskey();
  const { id, name, createdAt, lastUsedAt } = passkey;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('removeTitle'),
      message: t('removeMessage', { name }),
      confirmLabel: t('remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    removePasskey(id, { onError: (error) => showToast({ message: getErrorMessage(error) }) });
  }

  const date = formatDate(lastUsedAt ?? createdAt, regionalSettings);

  return (
    <ListRow
      icon="smartphone"
      title={name}
      subtitle={t(lastUsedAt ? 'lastUsedOn' : 'addedOn', { date })}
      trailing={
        <IconButton
          icon="trash-2"
          iconSize={20}
          color="error"
          label={t('removeLabel', { name })}
          disabled={isPending}
          onPress={() => void confirmRemoval()}
        />
      }
    />
  );
}
