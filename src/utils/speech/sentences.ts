// Bounds an utterance when the text has no punctuation. Android's own limit is 4,000 characters.
const MAX_SENTENCE_LENGTH = 400;

const WORD = new RegExp(`\\S{1,${MAX_SENTENCE_LENGTH}}`, 'gu');
const TERMINATOR = /[.!?…]["'”’)]*$/;
const ABBREVIATION =
  /^["'“‘(]*(?:mr|mrs|ms|dr|prof|st|mt|jr|sr|vs|etc|approx|ave|inc|ltd|jan|feb|aug|sept?|oct|nov|dec)\.$/i;
// "J.", "p.m." and "U.S."
const INITIALS = /^["'“‘(]*(?:\p{L}\.)+$/u;

function isSentenceEnd(word: string): boolean {
  return TERMINATOR.test(word) && !ABBREVIATION.test(word) && !INITIALS.test(word);
}

/** Splits plain text into complete sentences and the unterminated text that follows them. */
export function splitSentences(text: string): { sentences: string[]; remainder: string } {
  const sentences: string[] = [];
  let remainder = '';

  for (const word of text.match(WORD) ?? []) {
    remainder = remainder ? `${remainder} ${word}` : word;
    if (isSentenceEnd(word) || remainder.length >= MAX_SENTENCE_LENGTH) {
      sentences.push(remainder);
      remainder = '';
    }
  }
  return { sentences, remainder };
}
