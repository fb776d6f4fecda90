import { i18n } from '.';

// Hermes lacks this constructor. i18next first looks for it when it selects a plural form.
delete Intl.PluralRules;

it.each([
  [0, 'New code in 0 seconds'],
  [1, 'New code in 1 second'],
  [2, 'New code in 2 seconds'],
])('selects the plural form for %i without Intl.PluralRules', (count, expected) => {
  expect(i18n.t('signIn:code.resendCountdown', { count })).toBe(expected);
});

it('inserts a value as literal text', () => {
  const name = '<b>R&D</b> $t(common:cancel) $&';

  expect(i18n.t('settings:passkeys.removeLabel', { name })).toBe(`Remove ${name}`);
});
