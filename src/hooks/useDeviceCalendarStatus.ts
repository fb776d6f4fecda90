import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { WritableCalendar } from '../adapters/deviceCalendar';
import { useAdapters } from '../contexts/AdaptersProvider';
import { readTargetCalendar } from '../services/schedule/calendarCopyStorage';
import type { PermissionState } from '../types/permissions';

interface DeviceCalendarStatus {
  /** Null while copying is turned off. */
  targetCalendar: WritableCalendar | null;
  permission: PermissionState;
}

export function useDeviceCalendarStatus(): UseQueryResult<DeviceCalendarStatus> {
  const { deviceCalendar } = useAdapters();

  return useQuery({
    queryKey: ['deviceCalendarStatus'],
    queryFn: async () => ({
      targetCalendar: await readTargetCalendar(),
      permission: await deviceCalendar.getPermission(),
    }),
    persister: undefined,
  });
}
