import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { VoiceSettingsCard } from './VoiceSettingsCard';
import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { renderWithProviders } from '../../../dev/testing/render';
import { UserStorage } from '../../services/storage/UserStorage';
import { readSpeechConsent, writeSpeechConsent } from '../../services/voice/speechConsent';

async function toggleSwitch(name) {
  await userEvent.press(screen.getByRole('switch', { name }));
}

it('saves the speech speed to the account', async () => {
  const { api } = await renderWithProviders(<VoiceSettingsCard />);

  fireEvent(screen.getByLabelText('Speech speed'), 'slidingComplete', 1.5);

  await waitFor(() => expect(api.rows.user.ttsRate).toBe(1.5));
});

it('plays the sample at the saved speed', async () => {
  const api = createFakeApi();
  api.rows.user.ttsRate = 0.75;
  const { adapters } = await renderWithProviders(<VoiceSettingsCard />, { api });

  await userEvent.press(screen.getByRole('button', { name: 'Hear a sample' }));

  expect(adapters.speechSynthesis.utterances).toMatchObject([{ rate: 0.75 }]);
});

it('saves auto-speak to the account', async () => {
  const { api } = await renderWithProviders(<VoiceSettingsCard />);

  await toggleSwitch('Auto-speak');

  await waitFor(() => expect(api.rows.user.autoSpeak).toBe(true));
});

it('reverts a change that the server does not accept', async () => {
  const { api } = await renderWithProviders(<VoiceSettingsCard />);
  api.intercept('PATCH /me', () => createErrorResponse(500, 'server_error'));

  await toggleSwitch('Auto-speak');

  expect(await screen.findByText(/not answering/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'Auto-speak', checked: false }),
  ).toBeOnTheScreen();
});

it('withdraws consent to network recognition', async () => {
  const api = createFakeApi();
  const preferences = new UserStorage(api.rows.user.id, 'preferences');
  await writeSpeechConsent(preferences, true);
  await renderWithProviders(<VoiceSettingsCard />, { api });
  await screen.findByRole('switch', { name: 'Online speech recognition', checked: true });

  await toggleSwitch('Online speech recognition');

  await waitFor(async () => expect(await readSpeechConsent(preferences)).toBe(false));
});
