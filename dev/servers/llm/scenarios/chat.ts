import type { CompletionRequest, FakeReply } from '../types';

const CAT_NAMES = `Here are three:

1. **Biscuit**, for a cat the colour of toast
2. **Luna**, for one who wakes at midnight
3. **Pickle**, for one who is always in trouble`;

const DEFAULT_TEXT =
  'This reply comes from the fake model, which knows only a few requests. ' +
  'The README says how to connect a real one.';

export function answerChatRequest({ userText }: CompletionRequest): FakeReply {
  return { text: /names for a cat/i.test(userText) ? CAT_NAMES : DEFAULT_TEXT };
}
