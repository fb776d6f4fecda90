// Unicode normalization does not decompose these letters.
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Splits `text` into lower-case words without accents or punctuation: "Zoë's" gives "zoes". */
export function splitIntoWords(text: string): string[] {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^a-z]/g, (character) => BASE_LETTERS[character] ?? character)
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word !== '');
}
