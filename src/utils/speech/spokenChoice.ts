import { splitIntoWords } from '../words';

const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight'];
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh', 'eighth'];

const FILLER_WORDS = new Set(
  'the a my his her their in on at i mean want use call pick number option phone please thanks um uh'.split(
    ' ',
  ),
);

const CANONICAL_WORDS = new Map<string, string>([
  ['cell', 'mobile'],
  ['cellphone', 'mobile'],
  ...NUMBER_WORDS.map((word, index) => [word, String(index + 1)] as const),
]);

function extractKeywords(text: string): string[] {
  return splitIntoWords(text)
    .filter((word) => !FILLER_WORDS.has(word))
    .map((word) => CANONICAL_WORDS.get(word) ?? word);
}

function findByLabel(keywords: string[], labels: string[]): number | null {
  const candidates = labels
    .map((label, index) => ({ index, labelKeywords: extractKeywords(label) }))
    .filter(({ labelKeywords }) => keywords.every((word) => labelKeywords.includes(word)));
  const exactCandidates = candidates.filter(({ labelKeywords }) =>
    labelKeywords.every((word) => keywords.includes(word)),
  );

  const [match, ...otherMatches] = exactCandidates.length > 0 ? exactCandidates : candidates;
  return match && otherMatches.length === 0 ? match.index : null;
}

function findByPosition(keywords: string[], choiceCount: number): number | null {
  const phrase = keywords.join(' ');
  if (phrase === 'last') return choiceCount - 1;

  const isNumeral = /^\d+(?:st|nd|rd|th)?$/.test(phrase);
  const index = isNumeral ? parseInt(phrase, 10) - 1 : ORDINAL_WORDS.indexOf(phrase);
  return index >= 0 && index < choiceCount ? index : null;
}

/**
 * Returns the index of the only label that the transcript selects, by its words ("mobile") or its
 * position ("the second one"), or null.
 */
export function findSpokenChoice(transcript: string, labels: string[]): number | null {
  const keywords = extractKeywords(transcript);
  if (keywords.length === 0) return null;

  // A trailing "one" is a number in "lamp one" and a pronoun in "the kitchen one".
  const hasPronoun = keywords.length > 1 && keywords.at(-1) === '1';
  const keywordsWithoutPronoun = hasPronoun ? keywords.slice(0, -1) : keywords;

  return (
    findByLabel(keywords, labels) ??
    findByLabel(keywordsWithoutPronoun, labels) ??
    findByPosition(keywordsWithoutPronoun, labels.length)
  );
}
