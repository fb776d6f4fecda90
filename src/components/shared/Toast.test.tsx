import { act, render } from '@testing-library/react-native';

import { Toast } from './Toast';

jest.useFakeTimers();

it.each([
  ['without', 4_000, undefined],
  ['with', 8_000, { label: 'Undo', onPress: jest.fn() }],
])('dismisses a toast %s an action after %i ms', (_description, durationMs, action) => {
  const onDismiss = jest.fn();
  render(<Toast request={{ message: 'Deleted', action }} onDismiss={onDismiss} />);

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(onDismiss).not.toHaveBeenCalled();

  act(() => jest.advanceTimersByTime(1));
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
