import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStyles } from './Calendar.styles';
import { FailedEntryNotice } from '../../components/offline/FailedEntryNotice';
import { Banner, Card, Text } from '../../components/shared';
import { useOutboxEntries } from '../../hooks/useOutbox';
import { useHasReconciliationFailed } from '../../hooks/useReconciliationFailure';
import { useScheduleItems } from '../../hooks/useScheduleItems';
import { scheduleWriteOperation } from '../../services/outbox/scheduleOperations';
import { getTitle } from '../../utils/schedule/occurrences';

/** The failures that leave the agenda usable but incomplete. */
export function AgendaNotices(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const styles = useStyles();
  const { loadError, reload } = useScheduleItems();
  const hasAlertFailure = useHasReconciliationFailed('notifications');
  const failedEntries = useOutboxEntries(scheduleWriteOperation).filter((entry) => entry.error);

  return (
    <>
      {loadError && (
        <Banner
          message={t('agenda.loadFailed')}
          action={{ label: t('common:retry'), onPress: reload }}
          style={styles.notice}
        />
      )}
      {hasAlertFailure && (
        <Banner message={t('alerts.syncFailed')} tone="warning" style={styles.notice} />
      )}
      {failedEntries.map((entry) => (
        <Card key={entry.id} style={styles.notice}>
          <Text weight="medium">
            {t('agenda.unsentChange', { title: getTitle(entry.payload.item) })}
          </Text>
          <FailedEntryNotice entry={entry} />
        </Card>
      ))}
    </>
  );
}
