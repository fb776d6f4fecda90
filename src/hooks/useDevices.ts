import {
  useMutation,
  useMutationState,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '../contexts/OverlayContext';
import { useUserStore } from '../contexts/UserStoreProvider';
import { getErrorMessage } from '../i18n/errorMessage';
import { playHaptic } from '../services/haptics';
import { devicesQuery, fetchDevicesFromHub, runDeviceCommand } from '../services/home/devices';
import type { DeviceList } from '../types/api';
import type { DeviceCommand } from '../types/devices';

const COMMAND_MUTATION_KEY = 'deviceCommand';
const REFRESH_INTERVAL_MS = 15_000;

export type SendCommand = (command: DeviceCommand['command'], brightness?: number) => void;

export function useDevices(): UseQueryResult<DeviceList> {
  return useQuery(devicesQuery);
}

/** Polls while `isEnabled`, because a hub does not tell the server about changes made at home. */
export function useHubRefresh(isEnabled: boolean): UseQueryResult<string> {
  const { cache } = useUserStore();

  return useQuery({
    queryKey: ['hubRefresh'],
    queryFn: ({ signal }) => fetchDevicesFromHub(cache, signal),
    enabled: isEnabled,
    refetchInterval: REFRESH_INTERVAL_MS,
    retry: false,
    gcTime: 0,
    persister: undefined,
  });
}

/** Returns the commands that await the hub's answer, oldest first. */
export function usePendingDeviceCommands(): DeviceCommand[] {
  return useMutationState({
    filters: { mutationKey: [COMMAND_MUTATION_KEY], status: 'pending' },
    select: (mutation) => mutation.state.variables as DeviceCommand,
  });
}

/** Returns a function that sends a command to the device and reports a failure in a toast. */
export function useDeviceCommand(entityId: string): SendCommand {
  const { t } = useTranslation('home');
  const { cache } = useUserStore();
  const { showToast } = useOverlays();

  function reportFailure(message: string): void {
    playHaptic('failure');
    showToast({ message });
  }

  const { mutate } = useMutation({
    mutationKey: [COMMAND_MUTATION_KEY, entityId],
    // Commands for one device run in order, so that the last tap decides its state.
    scope: { id: entityId },
    mutationFn: (command: DeviceCommand) => runDeviceCommand(cache, command),
    onSuccess: ([result]) => {
      if (result && result.outcome !== 'done') {
        reportFailure(t(`failure.${result.outcome}`, { names: result.device.name, count: 1 }));
      }
    },
    onError: (error) => reportFailure(getErrorMessage(error)),
  });

  return (command, brightness) => mutate({ entityId, command, brightness });
}
