import type { CompletionRequest, FakeReply } from '../types';

export function answerDevicesRequest(_request: CompletionRequest): FakeReply | undefined {
  return undefined;
}
