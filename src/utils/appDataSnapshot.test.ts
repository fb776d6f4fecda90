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
  expect(createSnapshot(DATA, [UNSENT_WRITE], 'new-run').revisionsByKey.get('score')).toBe(3);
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

  expect(isSnapshotOutdated(createSnapshot(DATA, [], 'new-run'), laterData)).toBe(expected);
});
