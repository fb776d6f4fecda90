import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { buildConversation } from '../../../dev/testing/builders';
import { pressButton, startConversation } from '../../../dev/testing/chat';
import { renderApp } from '../../../dev/testing/renderApp';

jest.useFakeTimers();

async function renderSettings(options?) {
  const environment = await renderApp(options);
  await pressButton('Settings');
  return environment;
}

async function confirmAction(label) {
  await pressButton(label);
  fireEvent.press(await screen.findByLabelText(label));
}

it("shows the account's e-mail address", async () => {
  const { api } = await renderSettings();

  expect(await screen.findByText(api.rows.user.email)).toBeOnTheScreen();
});

it('returns to sign-in after Sign out', async () => {
  await renderSettings();

  await confirmAction('Sign out');

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

it('warns that Sign out discards an unsent message', async () => {
  const { adapters } = await renderApp();
  act(() => adapters.connectivity.setIsOnline(false));
  await startConversation('Written offline');
  await pressButton('Back');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(screen.getByText(/^1 change has not been sent yet/)).toBeOnTheScreen();
});

it('signs out the other phones', async () => {
  const { api } = await renderSettings();

  await confirmAction('Sign out other phones');

  await screen.findByText('Your other phones are signed out.');
  expect(api.requests).toContainEqual({ method: 'POST', path: '/auth/sign-out-others' });
});

it('hands the finished export to the share sheet', async () => {
  const { api, adapters } = await renderSettings();

  await pressButton('Export my data');

  await waitFor(() => expect(adapters.fileSharing.downloads).toHaveLength(1));
  expect(adapters.fileSharing.downloads[0]).toEqual({
    url: 'https://api.sayso.test/exports/export-1/file',
    headers: { Authorization: `Bearer ${api.rows.token}` },
    fileName: 'sayso-export.json',
  });
});

it('reports an export that failed', async () => {
  const { api } = await renderSettings();
  api.intercept('GET /exports/export-1', () => Response.json({ id: 'export-1', status: 'failed' }));

  await pressButton('Export my data');

  expect(await screen.findByText(/could not be prepared/)).toBeOnTheScreen();
});

it('removes a downloaded export at sign-out', async () => {
  const { adapters } = await renderSettings();
  await pressButton('Export my data');
  await waitFor(() => expect(adapters.fileSharing.downloads).toHaveLength(1));

  await confirmAction('Sign out');

  await waitFor(() => expect(adapters.fileSharing.downloads).toEqual([]));
});

it('shows an empty conversation list after Delete all data', async () => {
  const api = createFakeApi();
  api.rows.conversations.push(buildConversation({ title: 'Cat names' }));
  await renderApp({ api });
  await screen.findByText('Cat names');
  await pressButton('Settings');

  await confirmAction('Delete all data');
  await screen.findByText('All your data has been deleted.');
  await pressButton('Back');

  expect(await screen.findByText('Start a conversation')).toBeOnTheScreen();
});

it('deletes nothing when the confirmation is cancelled', async () => {
  const { api } = await renderSettings();
  await pressButton('Delete all data');

  await pressButton('Cancel');

  // A later request proves that the deletion would have reached the server by now.
  await confirmAction('Sign out other phones');
  await screen.findByText('Your other phones are signed out.');
  expect(api.rows.user.dataDeletedAt).toBeNull();
});

it('returns to sign-in after Delete account', async () => {
  const { api } = await renderSettings();

  await confirmAction('Delete account');

  await screen.findByLabelText('E-mail address');
  expect(api.requests).toContainEqual({ method: 'DELETE', path: '/me/account' });
});

it('stays signed in and shows the error when Delete account fails', async () => {
  const { api } = await renderSettings();
  api.intercept('DELETE /me/account', () => createErrorResponse(503, 'service_unavailable'));

  await confirmAction('Delete account');

  expect(await screen.findByText(/Sayso is busy/)).toBeOnTheScreen();
});
