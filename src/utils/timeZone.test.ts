import { resolveTimeZone } from './timeZone';

it('keeps a zone that Intl supports', () => {
  expect(resolveTimeZone('Pacific/Chatham')).toBe('Pacific/Chatham');
});

it('replaces a zone that Intl rejects with the default zone', () => {
  const defaultTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  expect(resolveTimeZone('Europe/Unknown')).toBe(defaultTimeZone);
});
