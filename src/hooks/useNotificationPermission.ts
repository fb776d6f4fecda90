import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../contexts/AdaptersProvider';
import { requestNotificationPermission } from '../services/schedule/notifications';
import type { PermissionState } from '../types/permissions';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Read again on each return to the foreground. Undefined until the first read. */
  permission: PermissionState | undefined;
  /** Shows the system prompt if the user has not decided yet. */
  requestPermission: () => Promise<PermissionState>;
}

export function useNotificationPermission(): NotificationPermission {
  const { notifications } = useAdapters();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    persister: undefined,
  });

  async function requestPermission(): Promise<PermissionState> {
    const answer = await requestNotificationPermission(notifications);
    queryClient.setQueryData(QUERY_KEY, answer);
    return answer;
  }

  return { permission, requestPermission };
}
