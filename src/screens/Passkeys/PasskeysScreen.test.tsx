import { fireEvent, screen } from '@testing-library/react-native';

import { PasskeysScreen } from './PasskeysScreen';
import { createFakeAdapters } from '../../../dev/adapters';
import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { renderWithProviders } from '../../../dev/testing/render';
import { PasskeyError } from '../../utils/passkeyErrors';

jest.useFakeTimers();

const PASSKEY = {
  id: 'passkey-1',
  name: 'Pixel 8',
  createdAt: '2026-03-01T12:00:00Z',
  lastUsedAt: null,
};

async function pressAddButton(passkeyOverrides = {}) {
  const adapters = createFakeAdapters();
  Object.assign(adapters.passkeys, { hasAuthenticator: true, ...passkeyOverrides });
  await renderWithProviders(<PasskeysScreen />, { adapters });
  fireEvent.press(await screen.findByRole('button', { name: 'Add a passkey' }));
}

it('lists a passkey after adding it', async () => {
  await pressAddButton();

  expect(await screen.findByRole('button', { name: /^Remove / })).toBeOnTheScreen();
});

it('shows no error when the system prompt is cancelled', async () => {
  let cancelPrompt;
  const prompt = new Promise((resolve) => (cancelPrompt = () => resolve(null)));
  await pressAddButton({ createCredential: () => prompt });
  await screen.findByRole('button', { name: 'Add a passkey', busy: true });

  cancelPrompt();

  await screen.findByRole('button', { name: 'Add a passkey', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

it('explains that the phone already has a passkey', async () => {
  await pressAddButton({ promptResult: new PasskeyError('passkey_already_exists') });

  expect(await screen.findByText(/already has a passkey/)).toBeOnTheScreen();
});

it('explains that a phone without an authenticator cannot add one', async () => {
  await renderWithProviders(<PasskeysScreen />);

  await screen.findByText('No passkeys yet');

  expect(screen.getByText(/can't make passkeys/)).toBeOnTheScreen();
});

it('removes a passkey after confirmation', async () => {
  const api = createFakeApi();
  api.rows.passkeys.push(PASSKEY);
  await renderWithProviders(<PasskeysScreen />, { api });

  fireEvent.press(await screen.findByRole('button', { name: 'Remove Pixel 8' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));

  expect(await screen.findByText('No passkeys yet')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const api = createFakeApi();
  api.rows.passkeys.push(PASSKEY);
  const restoreRoute = api.intercept('GET /auth/passkeys', () =>
    createErrorResponse(500, 'internal_error'),
  );
  await renderWithProviders(<PasskeysScreen />, { api });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  restoreRoute();
  fireEvent.press(retryButton);

  expect(await screen.findByText('Pixel 8')).toBeOnTheScreen();
});
