import type { CompletionRequest, FakeReply, FakeToolCall } from '../types';

const CALL_REQUEST = /^(?:i (?:want|need) to )?(?:call|phone|ring) (?!me\b|it\b)(.+?)[.!?]?$/i;

export function parseCallRequest(text: string): FakeToolCall | undefined {
  const contactName = CALL_REQUEST.exec(text)?.[1];
  return contactName ? { name: 'call_contact', arguments: { contactName } } : undefined;
}

export function answerCallsRequest({ userText }: CompletionRequest): FakeReply | undefined {
  const toolCall = parseCallRequest(userText);
  return toolCall && { toolCalls: [toolCall] };
}
