import type { SSEStreamingApi } from 'hono/streaming';

import type { FakeReply, FakeToolCall, ScriptedReply } from './types';

const DEFAULT_CHUNK_LENGTH = 6;
const DEFAULT_CHUNK_DELAY_MS = 20;

function writeChunk(stream: SSEStreamingApi, delta: object, finishReason?: string): Promise<void> {
  const choice = { index: 0, delta, finish_reason: finishReason ?? null };
  return stream.writeSSE({
    data: JSON.stringify({ object: 'chat.completion.chunk', choices: [choice] }),
  });
}

async function writeText(stream: SSEStreamingApi, text: string, reply: FakeReply): Promise<void> {
  const { chunkLength = DEFAULT_CHUNK_LENGTH, chunkDelayMs = DEFAULT_CHUNK_DELAY_MS } = reply;
  const characters = [...text];

  for (let offset = 0; offset < characters.length && !stream.aborted; offset += chunkLength) {
    await writeChunk(stream, { content: characters.slice(offset, offset + chunkLength).join('') });
    await stream.sleep(chunkDelayMs);
  }
}

function serializeToolCall(toolCall: FakeToolCall, index: number): object {
  return {
    index,
    id: `call_${index}`,
    type: 'function',
    function: { name: toolCall.name, arguments: JSON.stringify(toolCall.arguments) },
  };
}

export async function streamReply(
  stream: SSEStreamingApi,
  reply: ScriptedReply,
  resumeSignal?: Promise<unknown>,
): Promise<void> {
  await writeText(stream, reply.text ?? '', reply);

  if (reply.textAfterPause !== undefined) {
    await resumeSignal;
    await writeText(stream, reply.textAfterPause, reply);
  }
  if (reply.toolCalls) {
    await writeChunk(stream, { tool_calls: reply.toolCalls.map(serializeToolCall) });
  }

  await writeChunk(stream, {}, reply.finishReason ?? (reply.toolCalls ? 'tool_calls' : 'stop'));
  await stream.writeSSE({ data: '[DONE]' });
}
