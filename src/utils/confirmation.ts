import { splitIntoWords } from './transcript';

export type Confirmation = 'yes' | 'no' | 'other';

// Each phrase is a regular expression over the output of splitIntoWords.
const THAT_IS = '(?:thats|that is|its|it is|this is)';

// "That's okay" and "I'm good" are absent because they often decline an offer.
const AFFIRMATIVE_PHRASES = [
  'yes|yeah|yea|yep|yup|uh huh|affirmative',
  'ok|okay|alright|all right',
  'sure thing|for sure|sure|of course|certainly|definitely|absolutely|indeed|exactly',
  `(?:${THAT_IS} )?(?:absolutely |exactly |very )?(?:correct|right|true|good|great|perfect|fine)`,
  '(?:that |it )?(?:sounds|looks) (?:good|great|right|fine|perfect)(?: to me)?',
  '(?:that|it) (?:works|will work|will do)(?: for me)?',
  '(?:that would|that will|thatd) be (?:good|great|fine|perfect)',
  '(?:youre|you are) (?:right|correct)|you got it',
  '(?:i )?(?:confirm|agree)|confirmed|agreed',
  'go ahead|go for it|(?:lets )?do (?:it|that)|please do|proceed',
];

const NEGATIVE_PHRASES = [
  'no way|no|nope|nah|negative',
  '(?:absolutely|definitely|certainly|of course) not|not (?:right )?now',
  '(?:cancel|forget)(?: it| that)?|never ?mind',
  '(?:dont|do not)(?: do it| do that)?',
  `(?:${THAT_IS} )?(?:wrong|incorrect|false|not (?:right|correct|true))`,
];

const NEUTRAL_PHRASES = ['please|thanks|thank you(?: very much| so much)?|oh|ah|um|uh|well'];

/** True when `answer` has one of `phrases` and nothing else but neutral phrases. */
function consistsOf(answer: string, phrases: string[]): boolean {
  const remainder = removePhrases(answer, phrases);
  return remainder !== answer && removePhrases(remainder, NEUTRAL_PHRASES).trim() === '';
}

function removePhrases(text: string, phrases: string[]): string {
  return text.replace(new RegExp(`\\b(?:${phrases.join('|')})\\b`, 'g'), '');
}

/**
 * Classifies the answer to a confirmation question. Any word outside the vocabulary makes it
 * `other`, so "yes, but make it four" never confirms; nor does a question such as "Right?".
 */
export function parseConfirmation(transcript: string): Confirmation {
  if (transcript.includes('?')) return 'other';

  const answer = splitIntoWords(transcript).join(' ');
  if (consistsOf(answer, AFFIRMATIVE_PHRASES)) return 'yes';
  if (consistsOf(answer, NEGATIVE_PHRASES)) return 'no';
  return 'other';
}
