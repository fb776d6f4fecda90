import { INITIAL_TALK_STATE, MAX_SILENCE_COUNT, reduceTalkState } from './talkReducer';

const ACCESS_GRANTED = { type: 'accessGranted', recognizer: { locale: 'en-US', isOnDevice: true } };
const MESSAGE_SUBMITTED = { type: 'messageSubmitted' };
const SENTENCE_SPOKEN = { type: 'sentenceSpoken' };
const SILENCE_DETECTED = { type: 'silenceDetected' };
const INTERRUPTED = { type: 'paused', reason: 'interrupted' };

function buildResponseEvent(overrides = {}) {
  const response = { key: 'reply', kind: 'statement', sentences: ['One.'], isComplete: true };
  return { type: 'responseChanged', response: { ...response, ...overrides } };
}

function applyEvents(state, ...events) {
  return events.reduce(reduceTalkState, state);
}

const listeningState = applyEvents(INITIAL_TALK_STATE, ACCESS_GRANTED);
const thinkingState = applyEvents(listeningState, MESSAGE_SUBMITTED);
const streamingState = applyEvents(thinkingState, buildResponseEvent({ isComplete: false }));

it('speaks as soon as a streaming response has one sentence', () => {
  expect(streamingState).toMatchObject({ phase: 'speaking', sentenceIndex: 0 });
});

it('waits when speech catches up with the stream', () => {
  expect(applyEvents(streamingState, SENTENCE_SPOKEN).phase).toBe('thinking');
});

it('continues with the next sentence when the response grows', () => {
  const longerResponse = buildResponseEvent({ sentences: ['One.', 'Two.'] });

  const state = applyEvents(streamingState, SENTENCE_SPOKEN, longerResponse);

  expect(state).toMatchObject({ phase: 'speaking', sentenceIndex: 1 });
});

it('listens when a fully spoken response completes', () => {
  expect(applyEvents(streamingState, SENTENCE_SPOKEN, buildResponseEvent()).phase).toBe(
    'listening',
  );
});

it('keeps listening when a skipped response grows', () => {
  const longerResponse = buildResponseEvent({ sentences: ['One.', 'Two.'] });

  expect(applyEvents(streamingState, { type: 'skipped' }, longerResponse).phase).toBe('listening');
});

it('drops a transcript that arrives while speaking', () => {
  const state = applyEvents(
    streamingState,
    { type: 'transcriptChanged', transcript: 'One' },
    MESSAGE_SUBMITTED,
  );

  expect(state).toBe(streamingState);
});

it('drops every event after the end', () => {
  const endedState = applyEvents(listeningState, { type: 'ended' });

  const state = applyEvents(endedState, ACCESS_GRANTED, MESSAGE_SUBMITTED, buildResponseEvent());

  expect(state).toBe(endedState);
});

it('counts silences from zero after each response', () => {
  const silences = Array(MAX_SILENCE_COUNT - 1).fill(SILENCE_DETECTED);
  const exchange = [MESSAGE_SUBMITTED, buildResponseEvent(), SENTENCE_SPOKEN];

  const state = applyEvents(listeningState, ...silences, ...exchange, ...silences);

  expect(state.phase).toBe('listening');
});

it('stays paused when a response arrives', () => {
  expect(applyEvents(thinkingState, INTERRUPTED, buildResponseEvent()).phase).toBe('paused');
});

it('is not paused by the permission prompt, which backgrounds the app on Android', () => {
  expect(applyEvents(INITIAL_TALK_STATE, INTERRUPTED).phase).toBe('starting');
});

it.each([
  ['repeats an open question', 'question', 'speaking'],
  ['does not repeat a statement', 'statement', 'listening'],
])('%s on resume', (_behavior, kind, expectedPhase) => {
  const pausedState = applyEvents(
    thinkingState,
    buildResponseEvent({ kind }),
    SENTENCE_SPOKEN,
    INTERRUPTED,
  );

  expect(applyEvents(pausedState, ACCESS_GRANTED).phase).toBe(expectedPhase);
});
