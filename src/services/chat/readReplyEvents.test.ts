import fc from 'fast-check';

import { readReplyEvents, STREAM_IDLE_TIMEOUT_MS } from './readReplyEvents';
import { createEventStream } from '../../../dev/api/eventStream';
import { createErrorResponse } from '../../../dev/api/responses';

const END_EVENT = { type: 'end', message: { id: 'reply-1' } };

function encodeEvents(events) {
  return Buffer.from(
    events.map((event) => `: comment\n\ndata: ${JSON.stringify(event)}\n\n`).join(''),
  );
}

function createChunkedResponse(bytes, chunkLength = bytes.length) {
  let offset = 0;
  const read = async () => {
    const value = bytes.subarray(offset, offset + chunkLength);
    offset += chunkLength;
    return { done: value.length === 0, value };
  };
  return { ok: true, status: 200, body: { getReader: () => ({ read }) } };
}

async function collectEvents(fetchStream, onUnauthorized) {
  const connection = { apiUrl: 'https://api.sayso.test', network: { fetchStream }, onUnauthorized };
  const events = [];
  for await (const event of readReplyEvents(connection, {}, new AbortController())) {
    events.push(event);
  }
  return events;
}

describe('readReplyEvents', () => {
  afterEach(() => jest.useRealTimers());

  it('yields the same events wherever the bytes are split', async () => {
    const textsArbitrary = fc.array(fc.string({ unit: 'grapheme' }));

    const property = fc.asyncProperty(
      textsArbitrary,
      fc.integer({ min: 1, max: 40 }),
      async (texts, chunkLength) => {
        const events = [...texts.map((text) => ({ type: 'delta', text })), END_EVENT];
        const response = createChunkedResponse(encodeEvents(events), chunkLength);

        expect(await collectEvents(async () => response)).toEqual(events);
      },
    );

    await fc.assert(property, { seed: 1 });
  });

  it('fails when the stream closes without a final event', async () => {
    const response = createChunkedResponse(encodeEvents([{ type: 'start' }]));

    await expect(collectEvents(async () => response)).rejects.toMatchObject({
      code: 'network_error',
    });
  });

  it.each([
    [
      'the response',
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    ],
    ['the next event', async (_url, { signal }) => createEventStream(signal).response],
  ])('times out while waiting for %s', async (_stage, fetchStream) => {
    jest.useFakeTimers();
    const pendingError = collectEvents(fetchStream).catch((error) => error);

    await jest.advanceTimersByTimeAsync(STREAM_IDLE_TIMEOUT_MS);

    expect(await pendingError).toMatchObject({ code: 'network_error' });
  });

  it('reports a 401 to the session', async () => {
    const onUnauthorized = jest.fn();
    const fetchStream = async () => createErrorResponse(401, 'not_authenticated');

    await expect(collectEvents(fetchStream, onUnauthorized)).rejects.toMatchObject({ status: 401 });

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });
});
