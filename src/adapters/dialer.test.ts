import { Linking } from 'react-native';

import { nativeDialer } from './dialer';

afterEach(() => jest.resetAllMocks());

it('opens a tel: URL with the plus sign unescaped', async () => {
  await nativeDialer.openDialer('+12025550143');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550143');
});

it('opens the URL although canOpenURL is false for an undeclared scheme', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await nativeDialer.openDialer('112233');

  expect(Linking.openURL).toHaveBeenCalledTimes(1);
});

it('rejects when the system does not open the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL: tel:112233'));

  await expect(nativeDialer.openDialer('112233')).rejects.toThrow('Unable to open URL');
});
