import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/adapters';
import { createErrorResponse } from '../../../dev/api/responses';
import { renderApp } from '../../../dev/testing/renderApp';
import { PasskeyError } from '../../utils/passkeyErrors';

jest.useFakeTimers();

function submitEmail(text = 'sam@example.com') {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(text) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

function getRequestBodies(api, path) {
  return api.requests.filter((request) => request.path === path).map(({ body }) => body);
}

function findChatTab() {
  return screen.findByRole('tab', { name: 'Chat', includeHiddenElements: true });
}

describe('e-mail step', () => {
  it('opens with an explanation after a 401', async () => {
    const { api } = await renderApp();

    api.rows.token = 'revoked';
    act(() => api.publishChange('conversations'));

    expect(await screen.findByText(/This phone was signed out/)).toBeOnTheScreen();
  });

  it('requests a code for the trimmed, lower-case address', async () => {
    const { api } = await renderApp({ isSignedIn: false });

    submitEmail(' Sam@Example.com ');

    await screen.findByText('Check your e-mail');
    expect(getRequestBodies(api, '/auth/code')).toEqual([{ email: 'sam@example.com' }]);
  });

  it('shows an inline error for an invalid address', async () => {
    await renderApp({ isSignedIn: false });

    submitEmail('sam@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an e-mail address/);
  });

  it('offers Retry when the server is unreachable', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    const restoreRoute = api.intercept('POST /auth/code', () => Promise.reject(new Error()));
    submitEmail();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    restoreRoute();
    fireEvent.press(retryButton);

    expect(await screen.findByText('Check your e-mail')).toBeOnTheScreen();
  });

  it('shows the time until a rate limit resets', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    api.intercept('POST /auth/code', () =>
      createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 600 }),
    );

    submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(/10 minutes/);
  });
});

describe('code step', () => {
  it('signs in as soon as a pasted code is complete', async () => {
    await renderApp({ isSignedIn: false });
    submitEmail();

    await enterCode('123 456');

    expect(await findChatTab()).toBeSelected();
  });

  it("sends the device's locale with the code", async () => {
    const { api } = await renderApp({ isSignedIn: false });
    submitEmail();

    await enterCode('123456');

    await findChatTab();
    expect(getRequestBodies(api, '/auth/verify')).toEqual([
      { email: 'sam@example.com', code: '123456', locale: 'en-US' },
    ]);
  });

  it('clears a wrong code and shows an inline error', async () => {
    await renderApp({ isSignedIn: false });
    submitEmail();

    await enterCode('000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/code is wrong/);
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code for Retry when the server is unreachable', async () => {
    const { api } = await renderApp({ isSignedIn: false });
    const restoreRoute = api.intercept('POST /auth/verify', () => Promise.reject(new Error()));
    submitEmail();
    await enterCode('123456');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    restoreRoute();
    fireEvent.press(retryButton);

    expect(await findChatTab()).toBeSelected();
  });

  it('asks for the missing digits of an incomplete code', async () => {
    await renderApp({ isSignedIn: false });
    submitEmail();
    await enterCode('123');

    fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits.');
  });

  it('keeps the typed address after Back', async () => {
    await renderApp({ isSignedIn: false });
    submitEmail('sam@example.com');

    fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('sam@example.com');
  });
});

describe('passkey', () => {
  async function pressPasskeyButton(promptResult) {
    const adapters = createFakeAdapters();
    Object.assign(adapters.passkeys, { hasAuthenticator: true, promptResult });
    await renderApp({ adapters, isSignedIn: false });
    fireEvent.press(await screen.findByRole('button', { name: 'Sign in with a passkey' }));
  }

  it('signs in without an e-mail address', async () => {
    await pressPasskeyButton('approved');

    expect(await findChatTab()).toBeSelected();
  });

  it('explains that the phone holds no passkey', async () => {
    await pressPasskeyButton(new PasskeyError('passkey_not_found'));

    expect(await screen.findByRole('alert')).toHaveTextContent(/no Sayso passkey yet/);
  });
});
