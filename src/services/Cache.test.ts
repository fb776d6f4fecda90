import { Cache } from './Cache';
import { UserStorage } from './storage/UserStorage';

const YEAR_MS = 365 * 24 * 60 * 60 * 1_000;

function openCache() {
  return new Cache(new UserStorage('user-1', 'cache'));
}

describe('Cache', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('restores fetched data after a restart, however old it is', async () => {
    await openCache().queryClient.query({ queryKey: ['notes'], queryFn: () => ['First'] });

    await jest.advanceTimersByTimeAsync(YEAR_MS);

    expect(await openCache().readQuery(['notes'])).toEqual(['First']);
  });

  it('applies an update to data that is only in storage', async () => {
    await openCache().updateQuery(['notes'], () => ['First']);

    await openCache().updateQuery(['notes'], (notes) => [...notes, 'Second']);

    expect(await openCache().readQuery(['notes'])).toEqual(['First', 'Second']);
  });

  it('does not let a response from before an update overwrite it', async () => {
    const cache = openCache();
    await cache.updateQuery(['notes'], () => ['Old']);
    const queryFn = jest
      .fn(() => new Promise(() => undefined))
      .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 100, ['Old'])));
    void cache.queryClient.query({ queryKey: ['notes'], queryFn });

    await cache.updateQuery(['notes'], () => ['New']);
    await jest.advanceTimersByTimeAsync(100);

    expect(await cache.readQuery(['notes'])).toEqual(['New']);
  });

  it('stores only the first page of a paged query', async () => {
    await openCache().updateQuery(['notes'], () => ({
      pages: ['First', 'Second'],
      pageParams: [null, 'cursor'],
    }));

    expect(await openCache().readQuery(['notes'])).toEqual({
      pages: ['First'],
      pageParams: [null],
    });
  });

  it('removes the queries of unlisted rows and keeps the list', async () => {
    const cache = openCache();
    for (const queryKey of [['notes'], ['notes', 'listed'], ['notes', 'deleted']]) {
      await cache.updateQuery(queryKey, () => 'Text');
    }

    await cache.removeUnlistedQueries('notes', ['listed']);

    expect(await cache.getStoredQueryKeys('notes')).toEqual([['notes'], ['notes', 'listed']]);
  });
});
