import type { CompletionRequest, FakeReply } from '../types';

export function answerCallsRequest(_request: CompletionRequest): FakeReply | undefined {
  return undefined;
}
