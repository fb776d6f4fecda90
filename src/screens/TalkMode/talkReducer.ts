import type { RecognitionFailure, Recognizer } from '../../types/speech';

export type TalkPhase = 'starting' | 'listening' | 'thinking' | 'speaking' | 'paused' | 'ended';

type PauseReason = 'requested' | 'silence' | RecognitionFailure;

/** What the assistant has to say: a reply, an action's read-back or outcome, or an error. */
export interface TalkResponse {
  /** Stays the same while a streaming reply grows. A new key is spoken from its first sentence. */
  key: string;
  kind: 'statement' | 'question' | 'error';
  sentences: string[];
  isComplete: boolean;
}

export interface TalkState {
  phase: TalkPhase;
  pauseReason: PauseReason | null;
  recognizer: Recognizer | null;
  transcript: string;
  /** Consecutive recognition sessions without speech. */
  silenceCount: number;
  replyId: string | null;
  response: TalkResponse | null;
  /** Index in `response.sentences` of the sentence that is playing or due next. */
  sentenceIndex: number;
}

export type TalkEvent =
  | { type: 'accessGranted'; recognizer: Recognizer }
  | { type: 'transcriptChanged'; transcript: string }
  | { type: 'silenceDetected' }
  | { type: 'messageSubmitted' }
  | { type: 'messageQueued'; replyId: string }
  | { type: 'answerAccepted' }
  | { type: 'answerRejected' }
  | { type: 'responseChanged'; response: TalkResponse }
  | { type: 'sentenceSpoken' }
  | { type: 'skipped' }
  | { type: 'paused'; reason: PauseReason }
  | { type: 'ended' };

export const MAX_SILENCE_COUNT = 3;

export const INITIAL_TALK_STATE: TalkState = {
  phase: 'starting',
  pauseReason: null,
  recognizer: null,
  transcript: '',
  silenceCount: 0,
  replyId: null,
  response: null,
  sentenceIndex: 0,
};

export function isResponding(phase: TalkPhase): boolean {
  return phase === 'thinking' || phase === 'speaking';
}

export function isActive(phase: TalkPhase): boolean {
  return phase === 'listening' || isResponding(phase);
}

function startListening(state: TalkState): TalkState {
  return { ...state, phase: 'listening', silenceCount: 0 };
}

/** Speaks the sentence at `sentenceIndex`, waits for it, or listens if the response is over. */
function continueResponse(state: TalkState, sentenceIndex: number): TalkState {
  const { response } = state;
  const nextState = { ...state, sentenceIndex };

  if (response && sentenceIndex < response.sentences.length) {
    return { ...nextState, phase: 'speaking' };
  }
  return response?.isComplete ? startListening(nextState) : { ...nextState, phase: 'thinking' };
}

function applyResponse(state: TalkState, response: TalkResponse): TalkState {
  const isNewResponse = response.key !== state.response?.key;
  const sentenceIndex = isNewResponse ? 0 : state.sentenceIndex;
  const nextState = { ...state, response, sentenceIndex };

  // A button can answer an action during listening, whereas a skipped reply must stay silent.
  const shouldSpeak = isNewResponse ? isActive(state.phase) : isResponding(state.phase);
  return shouldSpeak ? continueResponse(nextState, sentenceIndex) : nextState;
}

function resumeTalk(state: TalkState, recognizer: Recognizer): TalkState {
  const { response, sentenceIndex } = state;
  const nextState = { ...state, recognizer, pauseReason: null };

  // An open question is repeated, so that a yes never confirms what the user did not hear.
  if (response?.kind === 'question') return continueResponse(nextState, 0);
  if (response && !response.isComplete) return continueResponse(nextState, sentenceIndex);
  return startListening(nextState);
}

function pauseTalk(state: TalkState, pauseReason: PauseReason): TalkState {
  return { ...state, phase: 'paused', pauseReason };
}

function reduceListeningState(state: TalkState, event: TalkEvent): TalkState {
  switch (event.type) {
    case 'transcriptChanged':
      return { ...state, transcript: event.transcript };
    case 'silenceDetected':
      return state.silenceCount + 1 < MAX_SILENCE_COUNT
        ? { ...state, silenceCount: state.silenceCount + 1 }
        : pauseTalk(state, 'silence');
    case 'messageSubmitted':
      return { ...state, phase: 'thinking', replyId: null, response: null, sentenceIndex: 0 };
    case 'answerAccepted':
      return { ...state, phase: 'thinking' };
    case 'answerRejected':
      return continueResponse(state, 0);
    default:
      return state;
  }
}

export function reduceTalkState(state: TalkState, event: TalkEvent): TalkState {
  const { phase } = state;
  if (phase === 'ended') return state;

  switch (event.type) {
    case 'accessGranted':
      return isActive(phase) ? state : resumeTalk(state, event.recognizer);
    case 'messageQueued':
      return { ...state, replyId: event.replyId };
    case 'responseChanged':
      return applyResponse(state, event.response);
    case 'sentenceSpoken':
      return phase === 'speaking' ? continueResponse(state, state.sentenceIndex + 1) : state;
    case 'skipped':
      return isResponding(phase) ? startListening(state) : state;
    case 'paused':
      return isActive(phase) ? pauseTalk(state, event.reason) : state;
    case 'ended':
      return { ...state, phase: 'ended' };
    default:
      // The remaining events come from the recognizer, which in other phases hears the assistant.
      return phase === 'listening' ? reduceListeningState(state, event) : state;
  }
}
