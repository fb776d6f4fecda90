import { act, renderHook } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';

import { useRegionalSettings } from './useRegionalSettings';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-DE', regionCode: 'DE' }],
}));

function setDeviceZone(timeZone) {
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock: true }]);
}

function enterForeground() {
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => handleChange('active'));
}

beforeEach(() => setDeviceZone('Europe/Berlin'));

it("combines the app's language with the device's region", () => {
  const { result } = renderHook(useRegionalSettings);

  expect(result.current).toEqual({
    timeZone: 'Europe/Berlin',
    locale: 'en-DE',
    uses24HourClock: true,
  });
});

it('reads the zone again in the foreground', () => {
  const { result } = renderHook(useRegionalSettings);

  setDeviceZone('Asia/Tokyo');
  enterForeground();

  expect(result.current.timeZone).toBe('Asia/Tokyo');
});

it('returns the same object while no value has changed', () => {
  const { result } = renderHook(useRegionalSettings);
  const initialSettings = result.current;

  enterForeground();

  expect(result.current).toBe(initialSettings);
});
