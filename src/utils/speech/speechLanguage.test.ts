import { findClosestLocale, guessLanguageCode, selectEnglishLocale } from './speechLanguage';

describe('findClosestLocale', () => {
  const locales = ['de-AT', 'de-DE', 'en-AU', 'en-US', 'sv-SE'];

  it.each([
    ['de-AT', 'de-AT'],
    ['de-BE', 'de-DE'],
    ['en-DE', 'en-US'],
    ['sv-FI', 'sv-SE'],
    ['cy-GB', undefined],
  ])('maps %s to %s', (languageTag, expectedLocale) => {
    expect(findClosestLocale(languageTag, locales)).toBe(expectedLocale);
  });
});

describe('selectEnglishLocale', () => {
  it('selects the English variety among the device languages', () => {
    expect(selectEnglishLocale(['hi-IN', 'en-IN'])).toBe('en-IN');
  });

  it('defaults to US English', () => {
    expect(selectEnglishLocale(['de-DE'])).toBe('en-US');
  });
});

describe('guessLanguageCode', () => {
  it('recognizes English text on a German device', () => {
    expect(guessLanguageCode('Here are three names.', 'de-DE')).toBe('en');
  });

  it('assumes the device language for other text', () => {
    expect(guessLanguageCode('Hier sind drei Namen.', 'de-DE')).toBe('de');
  });
});
