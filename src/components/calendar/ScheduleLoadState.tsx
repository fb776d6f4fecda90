import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaSkeleton } from './AgendaSkeleton';
import { getErrorMessage } from '../../i18n/errorMessage';
import { ErrorState } from '../shared';

interface ScheduleLoadStateProps {
  /** Null while the schedule is still loading. */
  error: Error | null;
  onRetry: () => void;
}

export function ScheduleLoadState({ error, onRetry }: ScheduleLoadStateProps): ReactElement {
  const { t } = useTranslation('calendar');

  if (!error) {
    return <AgendaSkeleton />;
  }
  return (
    <ErrorState title={t('agenda.loadFailed')} message={getErrorMessage(error)} onRetry={onRetry} />
  );
}
