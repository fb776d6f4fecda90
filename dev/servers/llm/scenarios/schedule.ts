import type { CompletionRequest, FakeReply } from '../types';

export function answerScheduleRequest(_request: CompletionRequest): FakeReply | undefined {
  return undefined;
}
