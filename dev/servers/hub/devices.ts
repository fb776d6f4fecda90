export interface HubDevice {
  entityId: string;
  name: string;
  domain: 'light' | 'switch' | 'fan' | 'cover' | 'other';
  area: string | null;
  state: string;
  /** 0 to 255 on a dimmable light, otherwise null. */
  brightness: number | null;
  deviceClass?: string;
  unit?: string;
  aliases?: string[];
}

const LARGE_HOME_DEVICE_COUNT = 2000;

function createDevice(
  domain: HubDevice['domain'],
  area: string,
  name: string,
  overrides: Partial<HubDevice> = {},
): HubDevice {
  const label = name.startsWith(area) ? name : `${area} ${name}`;
  const entityId = `${domain}.${label.toLowerCase().replaceAll(' ', '_')}`;
  return { entityId, name, domain, area, state: 'off', brightness: null, ...overrides };
}

export function createSmallHome(): HubDevice[] {
  return [
    createDevice('light', 'Kitchen', 'Kitchen light', { brightness: 0 }),
    createDevice('switch', 'Kitchen', 'Coffee machine', { deviceClass: 'outlet' }),
    createDevice('light', 'Living room', 'Floor lamp', {
      state: 'on',
      brightness: 153,
      aliases: ['Reading lamp'],
    }),
    createDevice('light', 'Living room', 'Bookshelf'),
    createDevice('cover', 'Living room', 'Curtains', { state: 'open', deviceClass: 'curtain' }),
    createDevice('other', 'Living room', 'Temperature', { state: '21.5', unit: '°C' }),
    createDevice('light', 'Bedroom', 'Ceiling light', { state: 'on', brightness: 204 }),
    createDevice('fan', 'Bedroom', 'Bedroom fan'),
    createDevice('switch', 'Bedroom', 'Heater', { state: 'unavailable' }),
    createDevice('light', 'Hall', 'Ceiling light'),
    createDevice('cover', 'Garage', 'Garage door', { state: 'closed', deviceClass: 'garage' }),
  ];
}

/** Repeats the small home, with numbered areas. */
export function createLargeHome(): HubDevice[] {
  const devices: HubDevice[] = [];
  for (let copyNumber = 1; devices.length < LARGE_HOME_DEVICE_COUNT; copyNumber += 1) {
    for (const device of createSmallHome()) {
      const entityId = `${device.entityId}_${copyNumber}`;
      devices.push({ ...device, entityId, area: `${device.area} ${copyNumber}` });
    }
  }
  return devices.slice(0, LARGE_HOME_DEVICE_COUNT);
}
