const EXTENSION = /(?:[,;]|(?:extension|ext|x)\.?\s*\d).*$/i;
// "+49 (0)30 …" shows the national trunk prefix, which must not be dialled after a country code.
const TRUNK_PREFIX = /(\+\d{1,3})\s*\(0\)/;
const DIALABLE_NUMBER = /^\+?\d+$/;

/**
 * Returns the digits and leading plus of `number`, without its extension.
 * Returns null when it has no digits or is a service code, which iOS refuses in a tel: URL.
 */
export function getDialableNumber(number: string): string | null {
  const cleanNumber = number
    .replace(EXTENSION, '')
    .replace(TRUNK_PREFIX, '$1')
    .replace(/[^\d+*#]/g, '');

  return DIALABLE_NUMBER.test(cleanNumber) ? cleanNumber : null;
}
