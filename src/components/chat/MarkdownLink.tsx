import { openURL } from 'expo-linking';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';

import { useOverlays } from '../../contexts/OverlayContext';

interface MarkdownLinkProps {
  url: string;
  children: ReactNode;
}

/** The LLM chooses a link's text, so the address is shown before it opens. */
export function MarkdownLink({ url, children }: MarkdownLinkProps): ReactElement {
  const { t } = useTranslation('chat');
  const { requestConfirmation, showToast } = useOverlays();

  async function openAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('link.title'),
      message: url,
      confirmLabel: t('link.open'),
    });
    if (isConfirmed) {
      await openURL(url).catch(() => showToast({ message: t('link.openFailed') }));
    }
  }

  return (
    <Text role="link" onPress={() => void openAfterConfirmation()}>
      {children}
    </Text>
  );
}
