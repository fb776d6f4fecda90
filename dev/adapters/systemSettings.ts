import type { SystemSettingsAdapter } from '../../src/adapters/systemSettings';

export interface FakeSystemSettings extends SystemSettingsAdapter {
  openCount: number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  const fake: FakeSystemSettings = {
    openCount: 0,
    open: () => {
      fake.openCount += 1;
      return Promise.resolve();
    },
  };
  return fake;
}
