import { convertToPercent } from './brightness';
import { i18n } from '../../i18n';
import strings from '../../i18n/locales/en/home.json';
import type { Device } from '../../types/api';
import { formatList } from '../listFormat';

type NamedDevice = Pick<Device, 'name' | 'area'>;

const MAX_NAMED_DEVICE_COUNT = 5;

function isKnownState(state: string): state is keyof typeof strings.state {
  return Object.hasOwn(strings.state, state);
}

/** Adds the area unless the name has it: "Ceiling light in Hall", but "Kitchen light". */
export function formatDeviceName({ name, area }: NamedDevice): string {
  const needsArea = area !== null && !name.toLowerCase().includes(area.toLowerCase());
  return needsArea ? i18n.t('home:device.nameInArea', { name, area }) : name;
}

/** Names the first devices and counts the rest. An area that all of them share is named once. */
export function formatDeviceNames(devices: NamedDevice[]): string {
  const area = devices[0]?.area ?? null;
  const isOneArea = devices.every((device) => device.area === area);

  const names = devices
    .slice(0, MAX_NAMED_DEVICE_COUNT)
    .map((device) => (isOneArea ? device.name : formatDeviceName(device)));
  if (devices.length > names.length) {
    names.push(i18n.t('home:choice.otherDeviceCount', { count: devices.length - names.length }));
  }

  return formatDeviceName({ name: formatList(names), area: isOneArea ? area : null });
}

export function formatDeviceState({ state, brightness, unit }: Device): string {
  if (state === 'on' && brightness) {
    return i18n.t('home:device.onAtPercent', { percent: convertToPercent(brightness) });
  }
  if (isKnownState(state)) {
    return i18n.t(`home:state.${state}`);
  }
  if (unit) {
    return i18n.t('home:device.measurement', { value: state, unit });
  }
  return state.charAt(0).toUpperCase() + state.slice(1).replaceAll('_', ' ');
}
