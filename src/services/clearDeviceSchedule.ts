import type { Adapters } from '../adapters';

export function clearDeviceSchedule(_adapters: Adapters): Promise<void> {
  return Promise.resolve();
}
