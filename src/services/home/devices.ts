import { queryOptions } from '@tanstack/react-query';

import { listDevices, refreshDevices, sendDeviceCommand } from '../api/generated';
import type { Cache } from '../Cache';
import { homeLinkQuery } from './homeLink';
import type { DeviceCommandResult } from '../../types/api';
import type { DeviceCommand } from '../../types/devices';

/** The list that the server has stored. Reading it does not call the hub. */
export const devicesQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: async ({ signal }) => (await listDevices({ signal })).data,
});

/** Any call to the hub, failed or not, can change the link's status. */
function invalidateLink(cache: Cache): void {
  void cache.queryClient.invalidateQueries({ queryKey: homeLinkQuery.queryKey });
}

/** Has the server read the hub, caches the devices, and returns the time of the reading. */
export async function fetchDevicesFromHub(cache: Cache, signal: AbortSignal): Promise<string> {
  const { data } = await refreshDevices({ signal }).finally(() => invalidateLink(cache));
  await cache.updateQuery(devicesQuery.queryKey, () => data);
  return data.updatedAt;
}

export async function runDeviceCommand(
  cache: Cache,
  { entityId, ...command }: DeviceCommand,
): Promise<DeviceCommandResult[]> {
  const body = { ...command, entityIds: [entityId] };
  const { data: results } = await sendDeviceCommand({ body }).finally(() => invalidateLink(cache));

  const reportedDevices = new Map(results.map(({ device }) => [device.entityId, device]));
  await cache.updateQuery(
    devicesQuery.queryKey,
    (list) =>
      list && {
        ...list,
        devices: list.devices.map((device) => reportedDevices.get(device.entityId) ?? device),
      },
  );
  return results;
}
