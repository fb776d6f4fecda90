export interface ChatMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

/** The parts of a Chat Completions request that scenarios read. */
export interface CompletionRequest {
  systemPrompt: string;
  /** The content of the last user message. */
  userText: string;
  messages: ChatMessage[];
  toolNames: string[];
}

export interface FakeToolCall {
  name: string;
  arguments: Record<string, unknown>;
}

export interface FakeReply {
  text?: string;
  toolCalls?: FakeToolCall[];
  finishReason?: 'stop' | 'tool_calls' | 'length' | 'content_filter';
  /** Characters per streamed chunk. */
  chunkLength?: number;
  chunkDelayMs?: number;
}

/** A reply that a test registers for one prompt. */
export interface ScriptedReply extends FakeReply {
  /** An HTTP error status to send in place of a stream. */
  status?: 400 | 429 | 500;
  /** Text that follows `text` only after `POST /resume`. */
  textAfterPause?: string;
}
