import { parseSandboxMessage } from './messages';

const TOKEN = 'mount-token';
const WRITE = { type: 'write', key: 'score', value: '3' };

it('returns only the known fields of a write', () => {
  const data = JSON.stringify({ ...WRITE, token: TOKEN, appId: 'another-app' });

  expect(parseSandboxMessage(data, TOKEN)).toEqual(WRITE);
});

it.each([
  ['no token', { token: undefined }],
  ['another token', { token: 'earlier-mount' }],
  ['an unknown type', { type: 'openUrl' }],
  ['an empty key', { key: '' }],
  ['a key over 200 characters', { key: 'k'.repeat(201) }],
  ['a value that is not text', { value: 3 }],
])('ignores a message with %s', (_name, overrides) => {
  const data = JSON.stringify({ ...WRITE, token: TOKEN, ...overrides });

  expect(parseSandboxMessage(data, TOKEN)).toBeNull();
});

it('ignores text that is not JSON', () => {
  expect(parseSandboxMessage('{', TOKEN)).toBeNull();
});
