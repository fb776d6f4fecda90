import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppForeground } from './useAppForeground';
import { useDeviceCalendarStatus } from './useDeviceCalendarStatus';
import { useNotificationPermission } from './useNotificationPermission';
import { usePushRegistration } from './usePushRegistration';
import { recordReconciliation } from './useReconciliationFailure';
import { useRegionalSettings } from './useRegionalSettings';
import { useScheduleItems } from './useScheduleItems';
import { useAdapters } from '../contexts/AdaptersProvider';
import { reconcileCalendarCopies } from '../services/schedule/calendarCopies';
import { reconcileNotifications } from '../services/schedule/notifications';

/** Keeps notifications and device calendar copies in step with the schedule. Mount it once. */
export function useScheduleSync(): void {
  const adapters = useAdapters();
  const queryClient = useQueryClient();
  const settings = useRegionalSettings();
  const { items, isComplete } = useScheduleItems({ refetchOnMount: true });

  // These three only rerun the effect: the services read the phone's current state themselves.
  const { permission } = useNotificationPermission();
  const { data: calendarStatus } = useDeviceCalendarStatus();
  const [foregroundCount, setForegroundCount] = useState(0);

  useAppForeground(() => setForegroundCount((count) => count + 1));
  usePushRegistration();

  useEffect(() => {
    const snapshot = { items, isComplete, settings };
    const controller = new AbortController();

    void recordReconciliation(
      queryClient,
      'notifications',
      reconcileNotifications(adapters.notifications, snapshot, controller.signal),
    );
    void recordReconciliation(
      queryClient,
      'deviceCalendar',
      reconcileCalendarCopies(adapters.deviceCalendar, snapshot, controller.signal),
    );
    return () => controller.abort();
  }, [
    adapters,
    queryClient,
    items,
    isComplete,
    settings,
    permission,
    calendarStatus,
    foregroundCount,
  ]);
}
