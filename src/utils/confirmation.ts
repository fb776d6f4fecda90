import { splitIntoWords } from './words';

export type Confirmation = 'yes' | 'no' | 'other';

// Each phrase is a regular expression over the output of splitIntoWords. Of two phrases with the
// same beginning, the longer one comes first.
const SUBJECT = '(?:that|it|this|everything)';
const SUBJECT_IS = `(?:${SUBJECT}(?:s| is| was|d be| would be| will be)|youre|you are)`;
const SUBJECT_SEEMS = `(?:${SUBJECT} )?(?:all )?(?:sounds|looks|seems)`;
const INTENSIFIER =
  '(?:absolutely|actually|certainly|definitely|exactly|indeed|really|totally|very|just|all(?! right))';
const APPROVAL = '(?:correct|right|true|good|great|perfect|fine|excellent|awesome|wonderful|nice)';
const FOR_ME = '(?: (?:to|for|with|by) me)?';

// "That's okay", "that's all right" and "I'm good" are absent because they often decline an offer.
const AFFIRMATIVE_PHRASES = [
  `(?:${SUBJECT_IS} |${SUBJECT_SEEMS} )?(?:${INTENSIFIER} )?${APPROVAL}(?: idea)?${FOR_ME}`,
  `(?:${SUBJECT} )?(?:works|(?:will|would) (?:work|do)|suits me|makes sense)${FOR_ME}`,
  `${SUBJECT_SEEMS} like a (?:good )?plan|spot on`,
  `${SUBJECT_IS} (?:exactly )?(?:it|the one|what i (?:want|meant)|confirmed)`,
  `(?:${SUBJECT_IS} a |(?:my|the) answer is )?yes|yeah|yea|yep|yup|uh huh|affirmative|ok|okay|alright|all right`,
  'sure thing|for sure|sure|of course|certainly|definitely|absolutely|indeed|exactly',
  '(?:i )?(?:confirm|agree|accept)(?: it| that)?|confirmed|agreed|accepted',
  'you got it|(?:id|i would) like that',
  'go ahead(?: and)?|go for it|go on|(?:lets )?do (?:it|that)|please do|proceed|continue',
];

const NEGATIVE_PHRASES = [
  `no way|(?:${SUBJECT_IS} a )?no|nope|nah|negative`,
  `(?:${SUBJECT_IS} )?(?:${INTENSIFIER} )?(?:wrong|incorrect|false|not ${APPROVAL})`,
  '(?:absolutely|definitely|certainly|of course) not|not now',
  '(?:cancel|forget)(?: it| that)?|never ?mind',
  '(?:dont|do not)(?: do it| do that)?',
];

const NEUTRAL_PHRASES = [
  '(?:thanks|thank you)(?: very much| so much| a lot)?|please|oh|ah|um|uh|well',
  'i (?:think|believe)(?: so)?',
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
