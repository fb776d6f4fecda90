import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from '../../hooks/useAnnouncement';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);

  return (
    <EmptyState
      icon="alert-circle"
      tone="error"
      title={title ?? t('errorTitle')}
      message={message}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
}
