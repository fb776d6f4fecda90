export const APP_LANGUAGE_CODE = 'en';
const DEFAULT_ENGLISH_LOCALE = 'en-US';

const COMMON_ENGLISH_WORD = /\b(?:the|and|you|your|this|that|with|what|here|shall|it's)\b/i;

function getLanguageCode(languageTag: string): string {
  return languageTag.replace(/-.*/, '');
}

/** Prefers the exact tag, then the language's main region ("de-DE"), then any of its regions. */
export function findClosestLocale(languageTag: string, locales: string[]): string | undefined {
  const languageCode = getLanguageCode(languageTag);
  const mainLocale =
    languageCode === APP_LANGUAGE_CODE
      ? DEFAULT_ENGLISH_LOCALE
      : `${languageCode}-${languageCode.toUpperCase()}`;

  return (
    [languageTag, mainLocale].find((locale) => locales.includes(locale)) ??
    locales.find((locale) => getLanguageCode(locale) === languageCode)
  );
}

/** Returns the user's own variety of English, whose recognizer best fits their accent. */
export function selectEnglishLocale(deviceLanguageTags: string[]): string {
  return (
    deviceLanguageTags.find((tag) => getLanguageCode(tag) === APP_LANGUAGE_CODE) ??
    DEFAULT_ENGLISH_LOCALE
  );
}

/** A reply is in the language of its question, which is taken to be English or the device's. */
export function guessLanguageCode(text: string, deviceLanguageTag: string): string {
  return COMMON_ENGLISH_WORD.test(text) ? APP_LANGUAGE_CODE : getLanguageCode(deviceLanguageTag);
}
