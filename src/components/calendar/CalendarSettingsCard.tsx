import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../contexts/AdaptersProvider';
import { useDeviceCalendarStatus } from '../../hooks/useDeviceCalendarStatus';
import { useHasReconciliationFailed } from '../../hooks/useReconciliationFailure';
import {
  disableCalendarCopies,
  enableCalendarCopies,
} from '../../services/schedule/calendarCopies';
import { Banner, Card, ListRow, PermissionCard, Switch } from '../shared';

export function CalendarSettingsCard(): ReactElement {
  const { t } = useTranslation('calendar');
  const { deviceCalendar } = useAdapters();
  const { data: status, refetch } = useDeviceCalendarStatus();
  const hasSyncFailed = useHasReconciliationFailed('deviceCalendar');
  const toggle = useMutation({
    mutationFn: async (isEnabled: boolean) =>
      isEnabled ? enableCalendarCopies(deviceCalendar) : disableCalendarCopies(deviceCalendar),
    onSettled: () => refetch(),
  });

  const calendarTitle = status?.targetCalendar?.title;
  const isEnabled = calendarTitle !== undefined;
  const needsPermission =
    (isEnabled || toggle.data === 'permissionDenied') && status?.permission !== 'granted';

  return (
    <>
      <Card isPadded={false}>
        <ListRow
          icon="calendar"
          tone="success"
          title={t('deviceCalendar.title')}
          subtitle={isEnabled ? t('deviceCalendar.on', { calendarTitle }) : t('deviceCalendar.off')}
          trailing={
            <Switch
              label={t('deviceCalendar.title')}
              value={toggle.isPending ? toggle.variables : isEnabled}
              disabled={toggle.isPending}
              onValueChange={(value) => toggle.mutate(value)}
            />
          }
        />
      </Card>

      {needsPermission && (
        <PermissionCard
          icon="calendar"
          title={t('deviceCalendar.permissionTitle')}
          message={t('deviceCalendar.permissionMessage')}
        />
      )}
      {toggle.data === 'noCalendar' && <Banner message={t('deviceCalendar.noCalendar')} />}
      {(toggle.isError || hasSyncFailed) && <Banner message={t('deviceCalendar.syncFailed')} />}
    </>
  );
}
