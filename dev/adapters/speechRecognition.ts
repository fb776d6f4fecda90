import type { RecognitionListener } from '../../src/adapters/recognitionSession';
import type {
  RecognitionRequest,
  SpeechRecognitionAdapter,
} from '../../src/adapters/speechRecognition';
import type { PermissionState } from '../../src/types/permissions';
import type { RecognitionFailure } from '../../src/types/speech';

/** Like a real microphone, it drops whatever is emitted while no session is listening. */
export interface FakeSpeechRecognition extends SpeechRecognitionAdapter {
  permission: PermissionState;
  /** The user's answer to the system prompt, which an `undetermined` permission shows. */
  promptResult: PermissionState;
  isOnDevice: boolean;
  readonly requests: RecognitionRequest[];
  isListening: () => boolean;
  /** Calls `onChange` whenever `isListening` changes. */
  subscribe: (onChange: () => void) => () => void;
  emitInterimTranscript(transcript: string): void;
  emitUtterance(transcript: string): void;
  emitSilence(): void;
  emitFailure(failure: RecognitionFailure): void;
  emitVolume(level: number): void;
}

interface FakeSession {
  listener: RecognitionListener;
  transcript: string;
}

export function createFakeSpeechRecognition(): FakeSpeechRecognition {
  const subscribers = new Set<() => void>();
  let activeSession: FakeSession | null = null;

  function setActiveSession(session: FakeSession | null): void {
    activeSession = session;
    subscribers.forEach((onChange) => onChange());
  }

  function endSession(failure: RecognitionFailure | null): void {
    const session = activeSession;
    setActiveSession(null);
    session?.listener.onEnd({ transcript: session.transcript, failure });
  }

  const fake: FakeSpeechRecognition = {
    permission: 'granted',
    promptResult: 'granted',
    isOnDevice: true,
    requests: [],

    findRecognizer: (locale) => Promise.resolve({ locale, isOnDevice: fake.isOnDevice }),
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptResult;
      return Promise.resolve(fake.permission);
    },
    startSession(request, listener) {
      const session = { listener, transcript: '' };
      fake.requests.push(request);
      setActiveSession(session);

      return {
        stop() {
          if (activeSession === session) endSession(null);
        },
        abort() {
          if (activeSession === session) setActiveSession(null);
        },
      };
    },

    isListening: () => activeSession !== null,
    subscribe(onChange) {
      subscribers.add(onChange);
      return () => subscribers.delete(onChange);
    },
    emitInterimTranscript(transcript) {
      if (!activeSession) return;
      activeSession.transcript = transcript;
      activeSession.listener.onTranscript(transcript);
    },
    emitUtterance(transcript) {
      fake.emitInterimTranscript(transcript);
      endSession(null);
    },
    emitSilence: () => endSession(null),
    emitFailure: endSession,
    emitVolume: (level) => activeSession?.listener.onVolume?.(level),
  };
  return fake;
}
