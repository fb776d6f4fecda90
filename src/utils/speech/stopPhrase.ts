import { splitIntoWords } from '../words';

const STOP_PHRASE = /^(?:ok |okay )?(?:please )?stop(?: listening| talking)?(?: now)?(?: please)?$/;

/** True when the whole transcript asks to end Talk Mode. */
export function isStopPhrase(transcript: string): boolean {
  return STOP_PHRASE.test(splitIntoWords(transcript).join(' '));
}
