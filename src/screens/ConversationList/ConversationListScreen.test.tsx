import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeApi } from '../../../dev/api';
import { createErrorResponse } from '../../../dev/api/responses';
import { pressButton, seedConversation, startConversation } from '../../../dev/testing/chat';
import { renderApp } from '../../../dev/testing/renderApp';
import { dumpStorage, waitForStoredText } from '../../../dev/testing/storage';

jest.useFakeTimers();

async function renderList(extraConversationCount = 0) {
  const api = createFakeApi();
  seedConversation(api, 'Cat names', ['Name my kitten', 'Try **Miso**.']);
  seedConversation(api, 'Lisbon', ['Which tram goes to the castle?', 'Number 28.']);
  for (let number = 1; number <= extraConversationCount; number += 1) {
    seedConversation(api, `Older ${number}`, ['Question', 'Answer']);
  }

  const app = await renderApp({ api });
  await screen.findByText('Cat names');
  return app;
}

function searchFor(query) {
  fireEvent.changeText(screen.getByLabelText('Search chats'), query);
}

async function selectMenuOption(title, option) {
  fireEvent(screen.getByText(title), 'longPress');
  fireEvent.press(await screen.findByRole('menuitem', { name: option }));
}

async function deleteConversation(title) {
  await selectMenuOption(title, 'Delete');
  await screen.findByText('Delete this chat?');
  await pressButton('Delete');
}

describe('ConversationListScreen', () => {
  it('invites a new user to start a conversation', async () => {
    await renderApp();

    expect(await screen.findByText('Start a conversation')).toBeOnTheScreen();
  });

  it('opens one conversation for a double tap on New chat', async () => {
    await renderList();
    const button = screen.getByRole('button', { name: 'New chat' });

    fireEvent.press(button);
    fireEvent.press(button);
    await pressButton('Back');

    expect(screen.getByText('Cat names')).toBeOnTheScreen();
  });

  it('previews the last message without Markdown', async () => {
    await renderList();

    expect(screen.getByText('Try Miso.')).toBeOnTheScreen();
  });

  it('previews a reply without text as "No reply yet"', async () => {
    const api = createFakeApi();
    seedConversation(api, 'Cat names', ['Name my kitten', '']);

    await renderApp({ api });

    expect(await screen.findByText('No reply yet')).toBeOnTheScreen();
  });

  it('titles a new conversation with the first 80 characters of its message', async () => {
    await renderList();

    await startConversation('x'.repeat(100));
    await pressButton('Back');

    expect(screen.getByText('x'.repeat(80))).toBeOnTheScreen();
  });

  it('recovers from a failed load with Retry', async () => {
    const api = createFakeApi();
    const restoreRoute = api.intercept('GET /conversations', () =>
      createErrorResponse(500, 'internal_error'),
    );
    await renderApp({ api });
    await screen.findByText('Sayso had a problem on its side. Please try again.');

    restoreRoute();
    await pressButton('Retry');

    expect(await screen.findByText('Start a conversation')).toBeOnTheScreen();
  });

  it('shows a conversation from another phone after a live update', async () => {
    const { api } = await renderList();

    seedConversation(api, 'Budget', ['Question', 'Answer']);
    act(() => api.publishChange('conversations'));

    expect(await screen.findByText('Budget')).toBeOnTheScreen();
  });

  it('tells screen readers when the phone goes offline', async () => {
    const { adapters } = await renderList();
    AccessibilityInfo.announceForAccessibility.mockClear();

    act(() => adapters.connectivity.setIsOnline(false));

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([["You're offline"]]);
  });

  it('renames a conversation', async () => {
    const { api } = await renderList();

    await selectMenuOption('Cat names', 'Rename');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Kitten');
    await pressButton('Save');

    expect(await screen.findByText('Kitten')).toBeOnTheScreen();
    expect(api.rows.conversations[0].title).toBe('Kitten');
  });

  it('deletes a conversation after confirmation', async () => {
    const { api } = await renderList();

    await deleteConversation('Cat names');

    await screen.findByText('Lisbon');
    await waitFor(() => expect(screen.queryByText('Try Miso.')).toBeNull());
    expect(api.rows.conversations).toMatchObject([{ title: 'Lisbon' }]);
  });

  it("removes a deleted conversation's messages from storage", async () => {
    await renderList();
    await waitForStoredText('Name my kitten');

    await deleteConversation('Cat names');

    await waitFor(async () => expect(await dumpStorage()).not.toContain('Name my kitten'));
  });

  it('says why a conversation was not deleted', async () => {
    const { adapters } = await renderList();
    act(() => adapters.connectivity.setIsOnline(false));

    await deleteConversation('Cat names');

    expect(await screen.findByText(/Can't reach Sayso/)).toBeOnTheScreen();
  });

  describe('search', () => {
    it('matches titles regardless of case and surrounding spaces', async () => {
      await renderList();

      searchFor(' LISB ');

      expect(await screen.findByText('Lisbon')).toBeOnTheScreen();
      expect(screen.queryByText('Cat names')).toBeNull();
    });

    it('matches cached message text while offline', async () => {
      const { adapters } = await renderList();
      await waitForStoredText('castle');
      act(() => adapters.connectivity.setIsOnline(false));

      searchFor('castle');

      expect(await screen.findByText('…goes to the castle?')).toBeOnTheScreen();
    });

    it('opens a conversation from a page that is not loaded', async () => {
      await renderList(60);

      searchFor('Older 60');
      await pressButton(/Older 60/);

      expect(await screen.findByRole('heading', { name: 'Older 60' })).toBeOnTheScreen();
    });

    it('says when nothing matches', async () => {
      await renderList();

      searchFor('volcano');

      expect(await screen.findByText('No chats found')).toBeOnTheScreen();
    });
  });
});
