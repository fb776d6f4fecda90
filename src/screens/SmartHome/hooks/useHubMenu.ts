import { useTranslation } from 'react-i18next';

import { useOverlays } from '../../../contexts/OverlayContext';
import { useUnlinkHub } from '../../../hooks/useHomeLink';
import { getErrorMessage } from '../../../i18n/errorMessage';

/** Returns a function that shows the hub's option menu. */
export function useHubMenu(onChangeLink: () => void): () => void {
  const { t } = useTranslation('home');
  const { requestConfirmation, showOptionMenu, showToast } = useOverlays();
  const unlinkHub = useUnlinkHub();

  async function confirmUnlink(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('options.unlinkTitle'),
      message: t('options.unlinkMessage'),
      confirmLabel: t('options.unlink'),
      isDestructive: true,
    });
    if (isConfirmed) {
      unlinkHub.mutate(undefined, {
        onError: (error) => showToast({ message: getErrorMessage(error) }),
      });
    }
  }

  return () =>
    showOptionMenu({
      title: t('options.label'),
      options: [
        { label: t('options.change'), icon: 'key', onSelect: onChangeLink },
        {
          label: t('options.unlink'),
          icon: 'x-circle',
          isDestructive: true,
          onSelect: () => void confirmUnlink(),
        },
      ],
    });
}
