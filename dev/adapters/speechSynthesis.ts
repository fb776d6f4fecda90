import type {
  SpeechSynthesisAdapter,
  Utterance,
  UtteranceOutcome,
} from '../../src/adapters/speechSynthesis';

export interface FakeSpeechSynthesis extends SpeechSynthesisAdapter {
  /** When false, an utterance plays until `endUtterance` is called or its signal aborts. */
  endsAutomatically: boolean;
  /** Every utterance that has started, oldest first. */
  readonly utterances: Utterance[];
  getSpokenTexts(): string[];
  isSpeaking(): boolean;
  endUtterance(outcome?: UtteranceOutcome): void;
}

type PlayAudio = (utterance: Utterance, signal: AbortSignal) => Promise<void>;

export function createFakeSpeechSynthesis(
  playAudio: PlayAudio = () => Promise.resolve(),
): FakeSpeechSynthesis {
  const pendingResolvers = new Set<(outcome: UtteranceOutcome) => void>();

  const fake: FakeSpeechSynthesis = {
    endsAutomatically: true,
    utterances: [],

    speak(utterance, signal) {
      fake.utterances.push(utterance);

      return new Promise((resolve) => {
        function resolveUtterance(outcome: UtteranceOutcome): void {
          pendingResolvers.delete(resolveUtterance);
          resolve(outcome);
        }

        pendingResolvers.add(resolveUtterance);
        signal.addEventListener('abort', () => resolveUtterance('stopped'));
        if (fake.endsAutomatically) {
          void playAudio(utterance, signal).then(() => resolveUtterance('completed'));
        }
      });
    },

    getSpokenTexts: () => fake.utterances.map(({ text }) => text),
    isSpeaking: () => pendingResolvers.size > 0,
    endUtterance(outcome = 'completed') {
      pendingResolvers.forEach((resolveUtterance) => resolveUtterance(outcome));
    },
  };
  return fake;
}
