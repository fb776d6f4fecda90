import { Outbox } from './Outbox';
import { UserStorage } from '../storage/UserStorage';

const operation = {
  type: 'setValue',
  getOrderingKey: () => 'values',
  coalesce: (queued, next) => (queued.key === next.key ? next : null),
};

function getValues(outbox) {
  return outbox.getEntries(operation).map(({ payload }) => payload.value);
}

describe('Outbox', () => {
  let storage;
  let outbox;

  beforeEach(async () => {
    storage = new UserStorage('user-1', 'outbox');
    outbox = await Outbox.load(storage);
    await outbox.enqueue(operation, { key: 'score', value: 1 });
  });

  it('restores its entries in order', async () => {
    await outbox.enqueue(operation, { key: 'level', value: 2 });

    expect(getValues(await Outbox.load(storage))).toEqual([1, 2]);
  });

  it('coalesces a write into an entry that was never attempted', async () => {
    await outbox.enqueue(operation, { key: 'score', value: 2 });

    expect(getValues(await Outbox.load(storage))).toEqual([2]);
  });

  it('does not coalesce into an attempted entry', async () => {
    await outbox.beginAttempt(outbox.getAllEntries()[0].id);

    await outbox.enqueue(operation, { key: 'score', value: 2 });

    expect(getValues(outbox)).toEqual([1, 2]);
  });

  it('does not coalesce into an entry from before a restart', async () => {
    const restartedOutbox = await Outbox.load(storage);

    await restartedOutbox.enqueue(operation, { key: 'score', value: 2 });

    expect(getValues(restartedOutbox)).toEqual([1, 2]);
  });

  it('rejects and drops an entry that cannot be stored', async () => {
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await expect(outbox.enqueue(operation, { key: 'level', value: 2 })).rejects.toThrow(
      'Disk full',
    );

    expect(getValues(outbox)).toEqual([1]);
  });

  it('keeps an entry failed after a restart', async () => {
    const error = { status: 409, code: 'conflict' };

    await outbox.markFailed(outbox.getAllEntries()[0].id, error);

    expect((await Outbox.load(storage)).getAllEntries()).toMatchObject([{ error }]);
  });

  it("returns the same array when only another operation's entries change", async () => {
    const entries = outbox.getEntries(operation);

    await outbox.enqueue({ ...operation, type: 'other' }, { key: 'score', value: 2 });

    expect(outbox.getEntries(operation)).toBe(entries);
  });
});
