import { Outbox } from './Outbox';
import { OutboxDispatcher } from './OutboxDispatcher';
import { createNetworkError, createResponseError } from '../api/ApiError';
import { UserStorage } from '../storage/UserStorage';

const MINUTE_MS = 60_000;
const NETWORK_ERROR = createNetworkError(new Error('Connection reset'));
const CONFLICT_ERROR = createResponseError(409, { code: 'conflict', revision: 7 });

describe('OutboxDispatcher', () => {
  let operation;
  let outbox;
  let dispatcher;
  let storage;

  function getSentPayloads() {
    return operation.send.mock.calls.map(([payload]) => payload);
  }

  /** A payload's first letter is its ordering key. */
  async function enqueuePayloads(...payloads) {
    payloads.forEach((payload) => outbox.enqueue(operation, payload));
    await jest.advanceTimersByTimeAsync(0);
  }

  beforeEach(async () => {
    jest.useFakeTimers();
    operation = { type: 'write', getOrderingKey: (payload) => payload[0], send: jest.fn() };
    storage = new UserStorage('user-1', 'outbox');
    outbox = await Outbox.load(storage);
    dispatcher = new OutboxDispatcher({
      operations: [operation],
      context: { outbox },
      prepareAttempt: jest.fn(),
      onAttemptFailed: jest.fn(),
    });
    dispatcher.resume();
  });

  afterEach(() => jest.useRealTimers());

  it('removes an entry that the server accepted', async () => {
    await enqueuePayloads('a1');

    expect(getSentPayloads()).toEqual(['a1']);
    expect(await storage.getKeys()).toEqual([]);
  });

  it('does not send an entry before it is stored', async () => {
    jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => undefined));

    await enqueuePayloads('a1');

    expect(getSentPayloads()).toEqual([]);
  });

  it('holds back only the ordering key of an entry that waits for a retry', async () => {
    operation.send.mockRejectedValueOnce(NETWORK_ERROR);

    await enqueuePayloads('a1', 'a2', 'b1');

    expect(getSentPayloads()).toEqual(['a1', 'b1']);
  });

  it("keeps a refused entry with the response's body", async () => {
    operation.send.mockRejectedValueOnce(CONFLICT_ERROR);

    await enqueuePayloads('a1');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(outbox.getAllEntries()).toMatchObject([
      { error: { status: 409, body: { revision: 7 } } },
    ]);
  });

  it('sends the entries behind a refused one', async () => {
    operation.send.mockRejectedValueOnce(CONFLICT_ERROR);

    await enqueuePayloads('a1', 'a2');

    expect(getSentPayloads()).toEqual(['a1', 'a2']);
  });

  it("marks an entry failed after the operation's last attempt", async () => {
    operation.maxAttemptCount = 3;
    operation.send.mockRejectedValue(NETWORK_ERROR);

    await enqueuePayloads('a1');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(operation.send).toHaveBeenCalledTimes(3);
    expect(outbox.getAllEntries()).toMatchObject([{ error: { code: 'network_error' } }]);
  });

  it('keeps retrying when the operation has no attempt limit', async () => {
    operation.send.mockRejectedValue(NETWORK_ERROR);

    await enqueuePayloads('a1');
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(getSentPayloads().length).toBeGreaterThan(20);
  });

  it('does not count a request that fails because the phone went offline', async () => {
    operation.maxAttemptCount = 1;
    operation.send.mockImplementationOnce(async () => {
      dispatcher.pause();
      throw NETWORK_ERROR;
    });

    await enqueuePayloads('a1');

    expect(outbox.getAllEntries()).toMatchObject([{ error: null }]);
  });
});
