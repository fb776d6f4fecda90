import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/shared';
import { getErrorMessage } from '../../i18n/errorMessage';
import { isRefusal } from '../../services/api/ApiError';

interface RequestErrorBannerProps {
  error: Error | null;
  onRetry: () => void;
}

/** Explains a failed request, and offers Retry unless the server refused it. */
export function RequestErrorBanner({
  error,
  onRetry,
}: RequestErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;

  const action = isRefusal(error) ? undefined : { label: t('retry'), onPress: onRetry };
  return <Banner message={getErrorMessage(error)} action={action} />;
}
