// Jest's global ReadableStream is Expo's polyfill, which Node's Response does not accept.
import { ReadableStream, type ReadableStreamDefaultController } from 'node:stream/web';

import type { StreamEvent } from '../../src/types/api';

export interface EventStream {
  response: Response;
  /** Does nothing once the connection is broken. */
  sendEvent: (event: StreamEvent) => void;
  disconnect: () => void;
}

export function createEventStream(requestSignal: AbortSignal): EventStream {
  let controller: ReadableStreamDefaultController<Uint8Array> | undefined;
  const body = new ReadableStream<Uint8Array>({
    start(streamController) {
      controller = streamController;
    },
  });

  function disconnect(): void {
    controller?.error(new Error('The connection was closed'));
    controller = undefined;
  }
  requestSignal.addEventListener('abort', disconnect);

  return {
    response: new Response(body as unknown as BodyInit),
    sendEvent: (event) =>
      controller?.enqueue(new TextEncoder().encode(`data: ${JSON.stringify(event)}\n\n`)),
    disconnect,
  };
}
