import { randomUUID } from 'expo-crypto';

import type { Device, HomeLink } from '../../src/types/api';

export function buildHomeLink(overrides: Partial<HomeLink> = {}): HomeLink {
  return {
    id: randomUUID(),
    baseUrl: 'https://hub.example',
    status: 'ok',
    lastCheckedAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  const { name = 'Kitchen light', domain = 'light', area = 'Kitchen' } = overrides;
  return {
    entityId: `${domain}.${area}.${name}`,
    name,
    domain,
    area,
    state: 'off',
    brightness: null,
    isDimmable: false,
    isEntrance: false,
    unit: null,
    ...overrides,
  };
}
