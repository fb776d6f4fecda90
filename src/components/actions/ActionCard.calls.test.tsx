import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeAdapters } from '../../../dev/adapters';
import { buildCallAction } from '../../../dev/testing/actionBuilders';
import { emitAppState } from '../../../dev/testing/appState';
import { pressButton } from '../../../dev/testing/chat';
import { renderActionCard } from '../../../dev/testing/renderActionCard';

let adapters;

beforeEach(() => {
  adapters = createFakeAdapters();
});

function renderCall(contactName) {
  return renderActionCard(buildCallAction(contactName), { adapters });
}

function returnToForeground() {
  emitAppState('background');
  emitAppState('active');
}

describe('one match', () => {
  it('shows the contact and number without opening the dialer', async () => {
    await renderCall('sam');

    expect(await screen.findByText('Call Sam Test (mobile).')).toBeOnTheScreen();
    expect(screen.getByText('+1 (202) 555-0143')).toBeOnTheScreen();
    expect(adapters.dialer.openedNumbers).toEqual([]);
  });

  it('opens the dialer with a clean number after Confirm', async () => {
    await renderCall('Sam');

    await pressButton('Confirm');

    await screen.findByText('I opened the dialer for Sam Test.');
    expect(adapters.dialer.openedNumbers).toEqual(['+12025550143']);
  });

  it('reports the result without any contact data', async () => {
    const { api, message } = await renderCall('Sam');

    await pressButton('Confirm');

    await waitFor(() => expect(message.action.state).toBe('done'));
    expect(api.requests.flatMap(({ body }) => body ?? [])).toEqual([{}, { error: null }]);
  });

  it('reports the result later when the call interrupts the connection', async () => {
    const { message } = await renderCall('Sam');
    adapters.dialer.subscribe(() => adapters.connectivity.setIsOnline(false));
    await pressButton('Confirm');
    await screen.findByText('Done');
    expect(message.action.state).toBe('confirmed');

    act(() => adapters.connectivity.setIsOnline(true));

    await waitFor(() => expect(message.action.state).toBe('done'));
  });

  it('does not open the dialer when another phone has cancelled the call', async () => {
    const { api, message } = await renderCall('Sam');
    api.intercept(`POST /messages/${message.id}/action/confirm`, () => {
      message.action = { ...message.action, state: 'cancelled' };
      return Response.json(message);
    });

    await pressButton('Confirm');

    await screen.findByText('Cancelled');
    expect(adapters.dialer.openedNumbers).toEqual([]);
  });

  it('shows the number when the dialer does not open', async () => {
    adapters.dialer.setIsAvailable(false);
    await renderCall('Sam');

    await pressButton('Confirm');

    expect(await screen.findByText(/reach Sam Test on \+1 \(202\) 555-0143/)).toBeOnTheScreen();
  });
});

describe('several matches', () => {
  it('disables Confirm until the user picks one', async () => {
    await renderCall('Alex');

    expect(await screen.findAllByRole('radio')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('asks for the number when one person has two', async () => {
    await renderCall('Alex Rivera');

    expect(await screen.findByText('Which number shall I use for Alex Rivera?')).toBeOnTheScreen();
  });

  it('shows eight matches and says that there are more', async () => {
    adapters.contacts.setContacts(
      Array.from({ length: 9 }, (_value, index) => ({
        name: `Alex ${index}`,
        phones: [{ number: `555-010${index}`, label: null }],
      })),
    );
    await renderCall('Alex');

    expect(await screen.findAllByRole('radio')).toHaveLength(8);
    expect(screen.getByText(/More contacts match/)).toBeOnTheScreen();
  });

  it('opens the dialer with the picked number', async () => {
    await renderCall('Alex');

    fireEvent.press(await screen.findByRole('radio', { name: /work/ }));
    await pressButton('Confirm');

    await screen.findByText('Done');
    expect(adapters.dialer.openedNumbers).toEqual(['+12025550160']);
  });
});

describe('no match', () => {
  it('says so and offers no Confirm', async () => {
    await renderCall('Robin');

    expect(await screen.findByText("I couldn't find that contact")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm' })).toBeNull();
  });

  it('ends the action as failed on Close', async () => {
    const { message } = await renderCall('Robin');

    await pressButton('Close');

    await waitFor(() => expect(message.action.error).toBe('contact_not_found'));
  });

  it('finds the contact after the user shares more with limited access', async () => {
    adapters.contacts.limitAccess();
    await renderCall('Sam');

    await pressButton('Share more contacts');

    expect(await screen.findByText('Call Sam Test (mobile).')).toBeOnTheScreen();
  });

  it('offers Retry when the contacts cannot be read', async () => {
    const listContacts = jest.spyOn(adapters.contacts, 'listContacts');
    listContacts.mockRejectedValue(new Error('The contacts provider is not running'));
    await renderCall('Sam');
    await screen.findByText("I couldn't read your contacts.");

    listContacts.mockRestore();
    await pressButton('Retry');

    expect(await screen.findByText('Call Sam Test (mobile).')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('opens Settings from the permission card', async () => {
    adapters.contacts.setPermission('denied');
    await renderCall('Sam');

    await pressButton('Open Settings');

    expect(adapters.systemSettings.openCount).toBe(1);
  });

  it('notices a grant on return from Settings', async () => {
    adapters.contacts.setPermission('denied');
    await renderCall('Sam');
    await screen.findByRole('button', { name: 'Open Settings' });

    adapters.contacts.setPermission('granted');
    returnToForeground();

    expect(await screen.findByText('Call Sam Test (mobile).')).toBeOnTheScreen();
  });

  it('does not prompt again after a first denial on Android', async () => {
    adapters.contacts.setPromptResult('undetermined');
    await renderCall('Sam');
    await screen.findByRole('button', { name: 'Open Settings' });
    const getPermission = jest.spyOn(adapters.contacts, 'getPermission');

    returnToForeground();

    await waitFor(() => expect(getPermission).toHaveBeenCalled());
    expect(adapters.contacts.getPromptCount()).toBe(1);
  });

  it('does not prompt for a call that is already over', async () => {
    await renderActionCard({ ...buildCallAction('Sam'), state: 'done' }, { adapters });

    await screen.findByText('I opened the dialer for Sam.');
    expect(adapters.contacts.getPromptCount()).toBe(0);
  });
});
