import type { CompletionRequest, FakeReply } from '../types';

export function answerAppsRequest(_request: CompletionRequest): FakeReply | undefined {
  return undefined;
}
