import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../i18n/errorMessage';
import { ErrorState, SkeletonRows } from '../shared';

interface ScheduleLoadStateProps {
  /** Null while the schedule is still loading. */
  error: Error | null;
  onRetry: () => void;
}

export function ScheduleLoadState({ error, onRetry }: ScheduleLoadStateProps): ReactElement {
  const { t } = useTranslation('calendar');

  if (!error) {
    return <SkeletonRows />;
  }
  return (
    <ErrorState title={t('agenda.loadFailed')} message={getErrorMessage(error)} onRetry={onRetry} />
  );
}
