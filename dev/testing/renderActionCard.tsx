import type { ReactElement } from 'react';

import { buildMessage } from './builders';
import type { TestEnvironment } from './environment';
import { renderWithProviders } from './render';
import { ActionCard } from '../../src/components/actions/ActionCard';
import { useMessages } from '../../src/hooks/useMessages';
import type { Action, Message } from '../../src/types/api';
import { createFakeApi } from '../api';

interface ActionCardOptions extends Partial<TestEnvironment> {
  isLatest?: boolean;
}

/** Stores `action` in a reply and renders its card. `message` is the fake API's own row. */
export async function renderActionCard(
  action: Action,
  { api = createFakeApi(), adapters, isLatest = true }: ActionCardOptions = {},
): Promise<TestEnvironment & { message: Message }> {
  const message = buildMessage({ action });
  api.rows.messages.push(message);

  function CachedActionCard(): ReactElement | undefined {
    const cachedMessage = useMessages(message.conversationId).messages?.[0];
    return cachedMessage && <ActionCard message={cachedMessage} isLatest={isLatest} />;
  }

  const environment = await renderWithProviders(<CachedActionCard />, { api, adapters });
  return { ...environment, message };
}
