import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { pressButton } from '../../dev/testing/chat';
import { renderApp } from '../../dev/testing/renderApp';
import { navigationRef, openTab } from '../services/navigation';

jest.useFakeTimers();

function getStackRoutes() {
  return navigationRef.getRootState().routes.map(({ name, params }) => ({ name, params }));
}

function setLaunchUrl(url) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
}

async function signIn(api) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), api.rows.user.email);
  await pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), api.rows.signInCode);
  await waitFor(() => expect(getStackRoutes()[0].name).toBe('Tabs'));
}

beforeEach(() => setLaunchUrl(null));

it('selects the pressed tab', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('tab', { name: 'My Apps' }));

  expect(await screen.findByRole('tab', { selected: true })).toHaveAccessibleName('My Apps');
});

it('opens Talk Mode from the tab bar', async () => {
  await renderApp();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Talk' })));

  expect(navigationRef.getCurrentRoute().name).toBe('TalkMode');
});

it.each([
  ['sayso://talk', { name: 'TalkMode' }],
  ['sayso://apps/app-1', { name: 'AppRunner', params: { appId: 'app-1' } }],
])('opens %s above the tabs on a cold start', async (url, expectedRoute) => {
  setLaunchUrl(url);

  await renderApp();

  expect(getStackRoutes()).toEqual([{ name: 'Tabs' }, expectedRoute]);
});

it.each(['sayso://Settings', 'sayso://apps/app-1?scriptError=text'])('ignores %s', async (url) => {
  setLaunchUrl(url);

  await renderApp();

  expect(getStackRoutes()).toEqual([{ name: 'Tabs' }]);
});

it('opens the launch link after sign-in', async () => {
  setLaunchUrl('sayso://talk');
  const { api } = await renderApp({ isSignedIn: false });

  await signIn(api);

  expect(getStackRoutes()).toEqual([{ name: 'Tabs' }, { name: 'TalkMode' }]);
});

it('does not open the launch link again after a later sign-in', async () => {
  setLaunchUrl('sayso://talk');
  const { api } = await renderApp();
  await act(async () => navigationRef.navigate('Settings'));
  await pressButton('Sign out');
  fireEvent.press(await screen.findByLabelText('Sign out'));

  await signIn(api);

  expect(getStackRoutes()).toEqual([{ name: 'Tabs' }]);
});

it('closes the screens above the tabs to open a tab', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  await act(async () => openTab('Calendar'));

  expect(getStackRoutes().map(({ name }) => name)).toEqual(['Tabs']);
});
