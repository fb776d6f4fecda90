import { splitIntoWords } from './words';

export type Confirmation = 'yes' | 'no' | 'other';

// Each phrase is a regular expression over the output of splitIntoWords. Of two phrases with the
// same beginning, the longer one comes first.
const SUBJECT = '(?:that|it|this|everything)';
const SUBJECT_IS = `(?:${SUBJECT}(?:s| is| was|d be| would be| will be)|youre|you are)`;
const SUBJECT_SEEMS = `(?:${SUBJECT} )?(?:all )?(?:sounds|looks|seems)`;
const CERTAINTY = '(?:absolutely|certainly|definitely|exactly|indeed|totally)';
const INTENSIFIER = `(?:${CERTAINTY}|actually|really|very|just|all(?! right))`;
const PRAISE = '(?:good|great|fine|nice|perfect|excellent|awesome|wonderful)';
const CORRECT = '(?:correct|right|true|accurate|affirmative|confirmed|approved|accepted|agreed)';
const FOR_ME = '(?: (?:to|for|with|by) me)?';

// "That's okay", "that's all right" and "I'm good" are absent because they often decline an offer.
const AFFIRMATIVE_PHRASES = [
  `(?:${SUBJECT_IS} |${SUBJECT_SEEMS} )?(?:${INTENSIFIER} )?(?:${PRAISE}|${CORRECT})${FOR_ME}`,
  `(?:${SUBJECT} )?(?:works|(?:will|would) (?:work|do))(?: fine| perfectly)?${FOR_ME}`,
  `${SUBJECT_IS} (?:${INTENSIFIER} )?(?:it|the one|what i want|a yes)`,
  `${SUBJECT_SEEMS} like a (?:good )?plan|you got it|(?:id|i would) like that`,
  `yes|yeah|yea|yep|yup|uh huh|ok|okay|alright|all right|(?:for )?sure|of course|${CERTAINTY}`,
  '(?:i )?(?:confirm|agree|accept)(?: it| that)?|i do',
  '(?:please |lets )?(?:do|set|book) (?:it|that)(?: now)?|please do',
  'go ahead(?: and)?|go for it|go on|proceed',
];

const NEGATIVE_PHRASES = [
  `no way|(?:${SUBJECT_IS} a )?no|nope|nah|negative`,
  `(?:${SUBJECT_IS} )?(?:${INTENSIFIER} )?(?:wrong|incorrect|false|not ${CORRECT})`,
  `(?:${CERTAINTY}|of course) not|not now`,
  '(?:cancel|forget)(?: it| that)?|never ?mind',
  '(?:dont|do not)(?: do it| do that)?',
];

const NEUTRAL_PHRASES = [
  '(?:thanks|thank you)(?: very much| so much| a lot)?|please',
  'oh|ah|um|uh|well|i think|i believe',
];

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
