import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { renderApp } from '../../dev/testing/renderApp';
import { navigationRef, openTab } from '../services/navigation';

function getStackRoutes() {
  return navigationRef.getRootState().routes.map(({ name, params }) => ({ name, params }));
}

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
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

  await renderApp();

  expect(getStackRoutes()).toEqual([{ name: 'Tabs' }, expectedRoute]);
});

it.each(['sayso://Settings', 'sayso://apps/app-1?scriptError=text'])('ignores %s', async (url) => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(url);

  await renderApp();

  expect(getStackRoutes()).toEqual([{ name: 'Tabs' }]);
});

it('shows sign-in for a link while signed out', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('sayso://talk');

  await renderApp({ isSignedIn: false });

  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

it('closes the screens above the tabs to open a tab', async () => {
  await renderApp();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));

  await act(async () => openTab('Calendar'));

  expect(getStackRoutes().map(({ name }) => name)).toEqual(['Tabs']);
});
