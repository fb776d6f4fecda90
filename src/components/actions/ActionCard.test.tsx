import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ActionCard } from './ActionCard';
import { createFakeAdapters } from '../../../dev/adapters';
import { buildReminderAction } from '../../../dev/testing/actionBuilders';
import { buildMessage } from '../../../dev/testing/builders';
import { pressButton } from '../../../dev/testing/chat';
import { renderWithProviders } from '../../../dev/testing/render';
import { renderActionCard } from '../../../dev/testing/renderActionCard';

function listActionRequests(api) {
  return api.requests.flatMap(({ path }) => path.split('/action/').slice(1));
}

describe('the sheet', () => {
  it('opens by itself for the latest proposal, and sends nothing', async () => {
    const { api } = await renderActionCard(buildReminderAction());

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeEnabled();
    expect(listActionRequests(api)).toEqual([]);
  });

  it('opens from the card of an earlier proposal', async () => {
    await renderActionCard(buildReminderAction(), { isLatest: false });
    await screen.findByText('New reminder');
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();

    await pressButton('Review');

    expect(await screen.findByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
  });

  it('does not open again when the list remounts the card', async () => {
    const message = buildMessage({ action: buildReminderAction() });
    await renderWithProviders(<ActionCard key="first" message={message} isLatest />);
    await pressButton('Dismiss');

    screen.rerender(<ActionCard key="second" message={message} isLatest />);

    expect(await screen.findByRole('button', { name: 'Review' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it('closes when another phone confirms the action', async () => {
    const { api, message } = await renderActionCard(buildReminderAction());
    await screen.findByRole('button', { name: 'Confirm' });

    message.action = { ...message.action, state: 'done' };
    act(() => api.publishChange('messages', message.conversationId));

    expect(await screen.findByText('Done')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });
});

describe('Confirm', () => {
  it('shows the outcome and a link to the calendar', async () => {
    await renderActionCard(buildReminderAction());

    await pressButton('Confirm');

    expect(await screen.findByText(/^The reminder “Water plants” is set/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open Calendar' })).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderActionCard(buildReminderAction());
    const button = await screen.findByRole('button', { name: 'Confirm' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByText('Done');
    expect(listActionRequests(api)).toEqual(['confirm']);
  });

  it('requests notification permission for a reminder', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.setPermission('undetermined');
    await renderActionCard(buildReminderAction(), { adapters });

    await pressButton('Confirm');

    await waitFor(async () => expect(await adapters.notifications.getPermission()).toBe('granted'));
  });

  it('says that there will be no alert when notifications are denied', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.setPermission('denied');
    await renderActionCard(buildReminderAction(), { adapters });

    await pressButton('Confirm');

    expect(await screen.findByText(/this phone won't alert you/)).toBeOnTheScreen();
  });

  it('can be repeated after a network error', async () => {
    const { adapters } = await renderActionCard(buildReminderAction());
    await screen.findByRole('button', { name: 'Confirm' });
    act(() => adapters.connectivity.setIsOnline(false));
    await pressButton('Confirm');
    await screen.findByText(/Check your connection/);

    act(() => adapters.connectivity.setIsOnline(true));
    await pressButton('Confirm');

    expect(await screen.findByText('Done')).toBeOnTheScreen();
  });
});

it('cancels the action', async () => {
  const { api } = await renderActionCard(buildReminderAction());

  await pressButton('Cancel');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(listActionRequests(api)).toEqual(['cancel']);
});

it('asks for a new time when the time passed before Confirm', async () => {
  await renderActionCard({ ...buildReminderAction(), state: 'failed', error: 'time_in_past' });

  expect(await screen.findByText(/already passed. Tell me a new time/)).toBeOnTheScreen();
});
