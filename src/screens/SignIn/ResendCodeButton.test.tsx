import { act, fireEvent, screen } from '@testing-library/react-native';

import { ResendCodeButton } from './ResendCodeButton';
import { renderWithProviders } from '../../../dev/testing/render';

jest.useFakeTimers();

async function renderAfterDelay(delayMs) {
  const environment = await renderWithProviders(
    <ResendCodeButton email="sam@example.com" onCodeSent={jest.fn()} />,
    { isSignedIn: false },
  );
  act(() => jest.advanceTimersByTime(delayMs));
  return environment;
}

it('counts down the seconds until a new code can be sent', async () => {
  await renderAfterDelay(10_000);

  expect(screen.getByText('New code in 20 seconds')).toBeOnTheScreen();
});

it('sends a new code after the countdown', async () => {
  const { api } = await renderAfterDelay(30_000);

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText('We sent you a new code.');
  expect(api.requests).toEqual([
    { method: 'POST', path: '/auth/code', body: { email: 'sam@example.com' } },
  ]);
});
