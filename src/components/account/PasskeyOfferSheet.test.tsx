import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PasskeyOfferSheet } from './PasskeyOfferSheet';
import { createFakeAdapters } from '../../../dev/adapters';
import { renderWithProviders } from '../../../dev/testing/render';
import { claimPasskeyOffer } from '../../services/account/passkeys';

jest.useFakeTimers();

const OFFER_TITLE = 'Sign in faster next time';

function renderOffer() {
  const adapters = createFakeAdapters();
  adapters.passkeys.hasAuthenticator = true;
  return renderWithProviders(<PasskeyOfferSheet />, { adapters });
}

it('closes after adding a passkey', async () => {
  const { api } = await renderOffer();

  fireEvent.press(await screen.findByRole('button', { name: 'Add a passkey' }));

  await waitFor(() => expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen());
  expect(api.rows.passkeys).toHaveLength(1);
});

it('closes on Not now', async () => {
  await renderOffer();

  fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

  expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
});

it('is not offered a second time', async () => {
  const { api } = await renderOffer();
  await screen.findByText(OFFER_TITLE);

  expect(await claimPasskeyOffer(api.rows.user.id)).toBe(false);
});

it('is not offered to an account that has a passkey', async () => {
  const { api } = await renderWithProviders(<></>);
  api.rows.passkeys.push({ id: 'passkey-1' });

  expect(await claimPasskeyOffer(api.rows.user.id)).toBe(false);
});
