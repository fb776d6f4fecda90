import type { Device } from '../../types/api';

export type DeviceListItem =
  | { type: 'area'; key: string; area: string | null }
  | { type: 'device'; key: string; device: Device };

/** Keeps the order in which areas and devices first appear. */
export function groupByArea<Item extends Pick<Device, 'area'>>(
  devices: Item[],
): [area: string | null, devices: Item[]][] {
  const devicesByArea = new Map<string | null, Item[]>();
  for (const device of devices) {
    const areaDevices = devicesByArea.get(device.area) ?? [];
    areaDevices.push(device);
    devicesByArea.set(device.area, areaDevices);
  }
  return [...devicesByArea];
}

export function buildDeviceListItems(devices: Device[]): DeviceListItem[] {
  return groupByArea(devices).flatMap(([area, areaDevices]): DeviceListItem[] => [
    { type: 'area', key: `area:${area ?? ''}`, area },
    ...areaDevices.map((device): DeviceListItem => ({
      type: 'device',
      key: `device:${device.entityId}`,
      device,
    })),
  ]);
}
