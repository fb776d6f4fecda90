import { splitIntoWords } from './words';

export type Confirmation = 'yes' | 'no' | 'other';

// Each phrase is a regular expression over the output of splitIntoWords. Of two phrases with the
// same beginning, the longer one comes first.
const SUBJECT = '(?:(?:the|that|this) (?:answer|information|statement)|that|it|this|everything)';
const SUBJECT_IS = `(?:${SUBJECT}(?:s| is| was|d be| would be| will be)|youre|you are)`;
const SUBJECT_SEEMS = `(?:${SUBJECT} )?(?:all )?(?:sound|look|seem)s?`;
const CERTAINTY = '(?:absolutely|certainly|definitely|exactly|indeed|precisely|totally)';
const INTENSIFIERS = `(?:(?:${CERTAINTY}|actually|completely|really|very|quite|so|just|all(?! right)) )*`;
const PRAISE =
  '(?:good|great|fine|nice|cool|perfect|excellent|awesome|wonderful|fantastic|brilliant|lovely|ideal)';
const CORRECT =
  '(?:correct|right|true|accurate|spot on|affirmative|confirmed|approved|accepted|agreed)';
const AS_REQUESTED = '(?:it|the one|the case|what i (?:want|wanted|need|meant|said))';
const DISCARD = '(?:cancel|abort|forget|stop|skip|scratch)';
const FOR_ME = '(?: (?:to|for|with|by) (?:me|us))';

// "That's okay", "that's all right" and "I'm good" are absent because they often decline an offer.
const AFFIRMATIVE_PHRASES = [
  `(?:${SUBJECT_IS} |${SUBJECT_SEEMS} )?${INTENSIFIERS}(?:${PRAISE}|${CORRECT})(?: idea)?${FOR_ME}?`,
  `${SUBJECT_IS} (?:ok|okay|alright|all right)${FOR_ME}`,
  `${SUBJECT_IS} ${INTENSIFIERS}(?:${AS_REQUESTED}|(?:a )?yes|(?:much )?better)`,
  `${SUBJECT_SEEMS} (?:ok|okay|(?:much )?better|like a (?:good )?plan)`,
  `(?:${SUBJECT} )?(?:works|suits me|(?:will|would|should) (?:work|do(?: it)?|suit me))(?: well| fine| great| perfectly)?${FOR_ME}?`,
  '(?:yes|yeah|yea|yep|yup)(?: it is| it does| i would| you can)?|uh huh|ok|okay|alright|all right',
  `(?:for )?sure(?: thing)?|of course|${CERTAINTY}|you(?:ve| have)? got (?:it|that)|you bet`,
  '(?:id|i would) (?:like|love) that|i do',
  '(?:i )?(?:confirm|agree|accept|approve)(?: it| that| this)?',
  '(?:please |lets )?(?:do|set|book) (?:it|that)(?: up)?(?: now)?|please do',
  'go ahead(?: and)?|go for it|go on|proceed',
];

const NEGATIVE_PHRASES = [
  `no way|(?:${SUBJECT_IS} )?${INTENSIFIERS}(?:a )?no|nope|nah|naw|negative`,
  `(?:${SUBJECT_IS} )?${INTENSIFIERS}(?:wrong|incorrect|inaccurate|false|untrue|a mistake)`,
  `(?:${SUBJECT} isnt|(?:${SUBJECT_IS} )?${INTENSIFIERS}not) ${INTENSIFIERS}(?:${CORRECT}|${AS_REQUESTED})`,
  `(?:${CERTAINTY}|of course|id rather) not|not (?:now|really|at all)`,
  'i (?:dont|do not) (?:think so|agree|want (?:it|that))|i disagree|i(?:ve)? changed my mind',
  `${DISCARD}(?: it| that| this)?|never ?mind`,
  `(?:dont|do not)(?! ${DISCARD})(?: do it| do that| bother)?`,
];

const NEUTRAL_PHRASES = [
  '(?:thanks|thank you)(?: very much| so much| a lot)?|please',
  'oh|ah|um|uh|well|actually|sorry',
  '(?:i (?:think|believe|know)|(?:id|i must|i have to) say)(?: that)?',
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
