import { openSettings } from 'expo-linking';

import { nativeSystemSettings } from './systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

it("opens the app's page in the system settings", async () => {
  await nativeSystemSettings.open();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
