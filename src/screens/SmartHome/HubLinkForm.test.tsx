import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { SmartHomeScreen } from './SmartHomeScreen';
import { createErrorResponse } from '../../../dev/api/responses';
import { buildDevice } from '../../../dev/testing/homeBuilders';
import { renderWithProviders } from '../../../dev/testing/render';

jest.useFakeTimers();

async function submitCredentials(address: string, token: string) {
  fireEvent.changeText(await screen.findByLabelText('Hub address'), address);
  fireEvent.changeText(screen.getByLabelText('Access token'), token);
  await userEvent.press(screen.getByRole('button', { name: 'Test connection' }));
}

it('shows the devices after a successful connection test', async () => {
  const { api } = await renderWithProviders(<SmartHomeScreen />);
  api.rows.devices = [buildDevice({ name: 'Desk lamp' })];

  await submitCredentials('hub.example', 'secret');

  expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
});

it('asks for a missing token without sending a request', async () => {
  const { api } = await renderWithProviders(<SmartHomeScreen />);

  await submitCredentials('hub.example', ' ');

  expect(screen.getByText('Enter an access token.')).toBeOnTheScreen();
  expect(api.requests).not.toContainEqual(expect.objectContaining({ method: 'PUT' }));
});

it.each([
  ['hub_unauthorized', 'Access token', /unauthorized/],
  ['hub_address_private', 'Hub address', /only works inside your home/],
])('shows %s at the field "%s"', async (code, label, expectedMessage) => {
  const { api } = await renderWithProviders(<SmartHomeScreen />);
  api.intercept('PUT /home/link', () => createErrorResponse(422, code));

  await submitCredentials('hub.example', 'secret');

  expect(await screen.findByHintText(expectedMessage)).toHaveAccessibleName(label);
});

it('keeps the typed token after a server failure', async () => {
  const { api } = await renderWithProviders(<SmartHomeScreen />);
  api.intercept('PUT /home/link', () => createErrorResponse(500, 'internal_error'));

  await submitCredentials('hub.example', 'secret');

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Access token')).toHaveDisplayValue('secret');
});
