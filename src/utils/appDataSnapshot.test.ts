import { createSnapshot, isSnapshotOutdated } from './appDataSnapshot';

const ENTRY = { key: 'score', value: '1', revision: 5, writerId: 'other-phone' };
const DATA = { revision: 5, entries: [ENTRY] };
const UNSENT_WRITE = {
  appId: 'app',
  key: 'score',
  value: '2',
  baseRevision: 3,
  writerId: 'last-run',
};

it('keeps the base revision of an unsent write, so that its conflict is not skipped', () => {
  expect(createSnapshot(DATA, [UNSENT_WRITE], 'new-run').baseRevisionsByKey.get('score')).toBe(3);
});

it('continues as the writer of the unsent writes', () => {
  expect(createSnapshot(DATA, [UNSENT_WRITE], 'new-run').writerId).toBe('last-run');
});

it('omits a key with an unsent removal', () => {
  expect(createSnapshot(DATA, [{ ...UNSENT_WRITE, value: null }], 'new-run').values.size).toBe(0);
});

it.each([
  ['other-phone', true],
  ['new-run', false],
])('after a later write by %s, isSnapshotOutdated is %s', (writerId, expected) => {
  const laterData = { revision: 6, entries: [{ ...ENTRY, revision: 6, writerId }] };

  expect(isSnapshotOutdated(createSnapshot(DATA, [], 'new-run'), laterData, [])).toBe(expected);
});

it("is outdated by another phone's write that is older than this phone's last one", () => {
  const ownEntry = { key: 'level', value: '1', revision: 7, writerId: 'last-run' };
  const snapshot = createSnapshot({ revision: 7, entries: [ENTRY, ownEntry] }, [], 'new-run');

  const laterData = { revision: 7, entries: [{ ...ENTRY, revision: 6 }, ownEntry] };

  expect(isSnapshotOutdated(snapshot, laterData, [])).toBe(true);
});

it.each([
  ['another phone', true, []],
  ['this run', false, ['score']],
])('after a removal by %s, isSnapshotOutdated is %s', (_writer, expected, writtenKeys) => {
  const snapshot = createSnapshot(DATA, [], 'new-run');

  expect(isSnapshotOutdated(snapshot, { revision: 6, entries: [] }, writtenKeys)).toBe(expected);
});

it('is not outdated by the data that it was created from', () => {
  const unsentWrites = [UNSENT_WRITE, { ...UNSENT_WRITE, key: 'level' }];

  expect(isSnapshotOutdated(createSnapshot(DATA, unsentWrites, 'new-run'), DATA, [])).toBe(false);
});
