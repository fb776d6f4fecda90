export interface Recognizer {
  /** A BCP 47 tag that the platform accepts. */
  locale: string;
  /** True only where the platform guarantees that no audio leaves the phone. */
  isOnDevice: boolean;
}

export type RecognitionFailure =
  | 'interrupted'
  | 'languageUnsupported'
  | 'microphoneUnavailable'
  | 'network'
  | 'permissionDenied'
  | 'serviceUnavailable'
  | 'unknown';

/** Silence is an empty `transcript` with no `failure`. */
export interface RecognitionResult {
  transcript: string;
  failure: RecognitionFailure | null;
}

export type SpeechAccessBlocker = 'consentRequired' | 'permissionDenied';
