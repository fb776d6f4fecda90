import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { subMinutes } from 'date-fns';
import { RefreshControl } from 'react-native';

import { SmartHomeScreen } from './SmartHomeScreen';
import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { pressButton } from '../../../dev/testing/chat';
import { buildDevice, buildHomeLink } from '../../../dev/testing/homeBuilders';
import { renderWithProviders } from '../../../dev/testing/render';
import type { HomeLink } from '../../types/api';

jest.useFakeTimers();

const LIGHT = buildDevice({ name: 'Kitchen light', isDimmable: true });
const GARAGE_DOOR = buildDevice({
  name: 'Garage door',
  area: 'Garage',
  domain: 'cover',
  state: 'closed',
  isEntrance: true,
});

function createLinkedApi(devices = [LIGHT], status: HomeLink['status'] = 'ok') {
  const api = createFakeApi();
  api.rows.homeLink = buildHomeLink({ status });
  api.rows.devices = devices;
  api.rows.devicesUpdatedAt = subMinutes(new Date(), 20).toISOString();
  return api;
}

/** Resolves once the first refresh has finished. */
async function renderDevices(devices = [LIGHT]) {
  const result = await renderWithProviders(<SmartHomeScreen />, { api: createLinkedApi(devices) });
  await screen.findByText('Last updated: Just now');
  return result;
}

function listRequestBodies(api: ReturnType<typeof createFakeApi>, path: string) {
  return api.requests.filter((request) => request.path === path).map(({ body }) => body);
}

describe('list', () => {
  it('groups devices under their areas', async () => {
    await renderDevices([
      GARAGE_DOOR,
      LIGHT,
      buildDevice({ name: 'Kettle' }),
      buildDevice({ name: 'Plug', area: null }),
    ]);

    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);

    expect(headings).toEqual(['Smart Home', 'Garage', 'Kitchen', 'No room']);
  });

  it('renders only the visible part of 2,000 devices', async () => {
    await renderDevices(
      Array.from({ length: 2000 }, (_, index) => buildDevice({ name: `Lamp ${index}` })),
    );

    expect(screen.getAllByRole('switch').length).toBeLessThan(50);
  });

  it('shows the empty state for a hub without devices', async () => {
    await renderDevices([]);

    expect(screen.getByText('No devices yet')).toBeOnTheScreen();
  });

  it('loads the devices on Retry after a failure', async () => {
    const api = createLinkedApi();
    const restoreRoute = api.intercept('GET /home/link', () =>
      createErrorResponse(500, 'internal_error'),
    );
    await renderWithProviders(<SmartHomeScreen />, { api });
    await screen.findByRole('button', { name: 'Retry' });
    restoreRoute();

    await pressButton('Retry');

    expect(await screen.findByText('Kitchen light')).toBeOnTheScreen();
  });

  it.each([
    ['the button', () => pressButton('Refresh devices')],
    ['pulling', async () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('refreshes by %s', async (_gesture, requestRefresh) => {
    const { api } = await renderDevices();
    api.rows.devices = [{ ...LIGHT, state: 'on' }];

    await requestRefresh();

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});

describe('tiles', () => {
  it('turns a light on before the hub answers', async () => {
    const { api } = await renderDevices();
    api.intercept('POST /home/command', () => new Promise(() => {}));

    await userEvent.press(screen.getByRole('switch'));

    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });

  it.each([
    ['the request fails', () => createErrorResponse(422, 'hub_unreachable'), /hub is unreachable/],
    [
      'the light does not change',
      () => new Response(JSON.stringify([{ device: LIGHT, outcome: 'unchanged' }])),
      /Kitchen light hasn.t responded/,
    ],
  ])('reverts with a message when %s', async (_cause, createResponse, expectedMessage) => {
    const { api } = await renderDevices();
    api.intercept('POST /home/command', createResponse);

    await userEvent.press(screen.getByRole('switch'));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
  });

  it('sends the brightness at which the slider is released', async () => {
    const { api } = await renderDevices();

    fireEvent(screen.getByLabelText('Brightness of Kitchen light'), 'slidingComplete', 40);

    await waitFor(() => expect(api.rows.devices[0]?.brightness).toBe(102));
    expect(await screen.findByText('On · 40%')).toBeOnTheScreen();
  });

  it('shows "Off" while the slider is held at zero', async () => {
    await renderDevices([{ ...LIGHT, state: 'on', brightness: 255 }]);
    const slider = screen.getByLabelText('Brightness of Kitchen light');

    fireEvent(slider, 'slidingStart');
    fireEvent(slider, 'valueChange', 0);

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  it('shows an unavailable light without a switch', async () => {
    await renderDevices([{ ...LIGHT, state: 'unavailable' }]);

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('shows a sensor as a read-only measurement', async () => {
    await renderDevices([buildDevice({ domain: 'other', state: '21.5', unit: '°C' })]);

    expect(screen.getByText('21.5 °C')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
  });

  it('opens a blind without asking', async () => {
    await renderDevices([buildDevice({ name: 'Blind', domain: 'cover', state: 'closed' })]);

    await pressButton('Open Blind in Kitchen');

    expect(await screen.findByText('Opening')).toBeOnTheScreen();
  });

  it('opens a garage door after confirmation', async () => {
    await renderDevices([GARAGE_DOOR]);

    await pressButton('Open Garage door');
    await userEvent.press(await screen.findByLabelText('Open'));

    expect(await screen.findByText('Opening')).toBeOnTheScreen();
  });

  it('sends nothing when opening a garage door is cancelled', async () => {
    const { api } = await renderDevices([GARAGE_DOOR]);

    await pressButton('Open Garage door');
    await pressButton('Cancel');

    expect(await screen.findByText('Closed')).toBeOnTheScreen();
    expect(listRequestBodies(api, '/home/command')).toEqual([]);
  });
});

describe('connection', () => {
  it('keeps the list with disabled controls while offline', async () => {
    const { adapters } = await renderDevices();

    act(() => adapters.connectivity.setIsOnline(false));

    expect(await screen.findByRole('switch', { disabled: true })).toBeOnTheScreen();
  });

  it('keeps the list with its age and disabled controls while the hub is unreachable', async () => {
    const api = createLinkedApi();
    api.intercept('POST /home/devices/refresh', () => createErrorResponse(422, 'hub_unreachable'));

    await renderWithProviders(<SmartHomeScreen />, { api });

    expect(await screen.findByText('Hub unreachable')).toBeOnTheScreen();
    expect(screen.getByText('Last updated: 20 min ago')).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeDisabled();
  });

  it('does not refresh while the token is unauthorized', async () => {
    const api = createLinkedApi([LIGHT], 'unauthorized');

    await renderWithProviders(<SmartHomeScreen />, { api });

    expect(await screen.findByText('Token unauthorized')).toBeOnTheScreen();
    expect(listRequestBodies(api, '/home/devices/refresh')).toEqual([]);
  });

  it('links the same address with a new token', async () => {
    const api = createLinkedApi([LIGHT], 'unauthorized');
    await renderWithProviders(<SmartHomeScreen />, { api });

    await pressButton('Enter token');
    fireEvent.changeText(screen.getByLabelText('Access token'), 'new-token');
    await pressButton('Test connection');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
    expect(listRequestBodies(api, '/home/link')).toContainEqual({
      baseUrl: 'https://hub.example',
      token: 'new-token',
    });
  });

  it('asks before Cancel discards a typed token', async () => {
    const api = createLinkedApi([LIGHT], 'unauthorized');
    await renderWithProviders(<SmartHomeScreen />, { api });
    await pressButton('Enter token');
    fireEvent.changeText(screen.getByLabelText('Access token'), 'new-token');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Access token')).toHaveDisplayValue('new-token');
  });

  it('closes an unchanged form without a question', async () => {
    const api = createLinkedApi([LIGHT], 'unauthorized');
    await renderWithProviders(<SmartHomeScreen />, { api });
    await pressButton('Enter token');

    await pressButton('Cancel');

    expect(await screen.findByText('Kitchen light')).toBeOnTheScreen();
  });

  it('returns to the form after Unlink is confirmed', async () => {
    const { api } = await renderDevices();

    await pressButton('Hub options');
    await userEvent.press(await screen.findByText('Unlink'));
    await screen.findByText('Unlink your hub?');
    await pressButton('Unlink');

    expect(await screen.findByText('Link your hub')).toBeOnTheScreen();
    expect(api.rows.homeLink).toBeNull();
  });

  it('removes the stored devices when another phone unlinks the hub', async () => {
    const deviceRowKey = expect.stringContaining('["devices"]');
    const { api } = await renderDevices();
    await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toContainEqual(deviceRowKey));

    api.rows.homeLink = null;
    act(() => api.publishChange('homeLink'));

    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).not.toContainEqual(deviceRowKey),
    );
  });
});
