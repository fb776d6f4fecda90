import { createParser } from 'eventsource-parser';

import type { ReplyRequest, StreamEvent } from '../../types/api';
import { ApiError, createNetworkError } from '../api/ApiError';
import {
  type ApiConnection,
  getAuthorizationHeaders,
  handleErrorResponse,
} from '../api/connection';

// Android's fetch has no timeout. While it waits for the LLM, the server sends comment lines.
export const STREAM_IDLE_TIMEOUT_MS = 30_000;

/**
 * Sends `request` and yields its events, up to and including `end` or `error`. Throws ApiError when
 * the request is refused, or when the stream stalls, is aborted or closes before that event.
 */
export async function* readReplyEvents(
  connection: ApiConnection,
  request: ReplyRequest,
  abortController: AbortController,
): AsyncGenerator<StreamEvent, void> {
  const parsedEvents: StreamEvent[] = [];
  const parser = createParser({
    onEvent: ({ data }) => parsedEvents.push(JSON.parse(data) as StreamEvent),
  });

  try {
    for await (const text of readResponseText(connection, request, abortController)) {
      parser.feed(text);
      for (const event of parsedEvents.splice(0)) {
        yield event;
        if (event.type === 'end' || event.type === 'error') {
          return;
        }
      }
    }
    throw new Error('The reply stream closed without an "end" or "error" event');
  } catch (error) {
    throw error instanceof ApiError ? error : createNetworkError(error);
  }
}

async function* readResponseText(
  connection: ApiConnection,
  request: ReplyRequest,
  abortController: AbortController,
): AsyncGenerator<string, void> {
  const pendingResponse = connection.network.fetchStream(`${connection.apiUrl}/assistant/stream`, {
    method: 'POST',
    headers: { ...getAuthorizationHeaders(connection), 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
    signal: abortController.signal,
  });
  const response = await abortOnTimeout(pendingResponse, abortController);
  if (!response.ok || !response.body) {
    const errorBody: unknown = await response.json().catch(() => null);
    throw handleErrorResponse(connection, response.status, errorBody);
  }

  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  while (true) {
    const chunk = await abortOnTimeout(reader.read(), abortController);
    if (chunk.done) {
      return;
    }
    yield decoder.decode(chunk.value, { stream: true });
  }
}

function abortOnTimeout<Result>(
  pendingResult: Promise<Result>,
  abortController: AbortController,
): Promise<Result> {
  const timer = setTimeout(() => abortController.abort(), STREAM_IDLE_TIMEOUT_MS);
  return pendingResult.finally(() => clearTimeout(timer));
}
