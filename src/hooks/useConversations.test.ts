import { act, waitFor } from '@testing-library/react-native';

import { useConversations } from './useConversations';
import { useMessageCommands } from './useMessageCommands';
import { createFakeApi } from '../../dev/api';
import { seedConversation } from '../../dev/testing/chat';
import { renderHookWithProviders } from '../../dev/testing/render';

jest.useFakeTimers();

describe('useConversations', () => {
  it.each(['online', 'offline'])(
    'lists the conversation of a new message first while %s',
    async (connectivity) => {
      const api = createFakeApi();
      seedConversation(api, 'Newer', ['Question', 'Answer']);
      const { id } = seedConversation(api, 'Older', ['Question', 'Answer']);
      const { adapters, result } = await renderHookWithProviders(
        () => ({ ...useConversations(), ...useMessageCommands(id) }),
        { api },
      );
      await waitFor(() => expect(result.current.conversations).toHaveLength(2));
      act(() => adapters.connectivity.setIsOnline(connectivity === 'online'));

      await act(() => result.current.sendMessage('Another question', 'text'));

      await waitFor(() =>
        expect(result.current.conversations).toMatchObject([
          { title: 'Older' },
          { title: 'Newer' },
        ]),
      );
    },
  );
});
