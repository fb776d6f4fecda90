import {
  ExpoSpeechRecognitionModule,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import type { RecognitionFailure, RecognitionResult } from '../types/speech';

export interface RecognitionListener {
  onTranscript(transcript: string): void;
  /** `level` ranges from 0 (silence) to 1. */
  onVolume?(level: number): void;
  onEnd(result: RecognitionResult): void;
}

export interface RecognitionSession {
  /** Closes the microphone and reports what was recognized so far. */
  stop(): void;
  /** Closes the microphone. The listener is not called again. */
  abort(): void;
}

const RESULT_TIMEOUT_MS = 15_000;
const EVENT_TIMEOUT_MS = 2_000;
const MAX_NATIVE_VOLUME = 10;

const FAILURE_BY_ERROR_CODE: Record<ExpoSpeechRecognitionErrorCode, RecognitionFailure | null> = {
  aborted: null,
  'no-speech': null,
  'speech-timeout': null,
  interrupted: 'interrupted',
  'language-not-supported': 'languageUnsupported',
  'audio-capture': 'microphoneUnavailable',
  busy: 'microphoneUnavailable',
  network: 'network',
  'not-allowed': 'permissionDenied',
  'service-not-allowed': 'serviceUnavailable',
  'bad-grammar': 'unknown',
  client: 'unknown',
  unknown: 'unknown',
};

/** One utterance on the native recognizer. Every native event that it awaits has a timeout. */
export class NativeRecognitionSession implements RecognitionSession {
  private status: 'queued' | 'starting' | 'running' | 'aborting' | 'ending' | 'ended' = 'queued';
  private isAbortRequested = false;
  private listener: RecognitionListener | null;
  private result: RecognitionResult = { transcript: '', failure: null };
  private timer: ReturnType<typeof setTimeout> | undefined;
  private resolveRun: (() => void) | undefined;

  constructor(listener: RecognitionListener) {
    this.listener = listener;
  }

  /** Resolves once the native recognizer is free for the next session. */
  async run(options: ExpoSpeechRecognitionOptions): Promise<void> {
    if (this.status !== 'queued') return;

    const recognizer = ExpoSpeechRecognitionModule;
    const subscriptions = [
      recognizer.addListener('start', () => this.handleStart()),
      recognizer.addListener('result', ({ results }) => this.handleResult(results[0]?.transcript)),
      recognizer.addListener('volumechange', ({ value }) => this.handleVolume(value)),
      recognizer.addListener('error', ({ error }) => this.handleError(error)),
      recognizer.addListener('end', () => this.handleEnd()),
    ];

    await new Promise<void>((resolve) => {
      this.resolveRun = resolve;
      this.status = 'starting';
      this.restartTimer(() => this.abortRecognizer(), RESULT_TIMEOUT_MS);
      recognizer.start(options);
    });

    subscriptions.forEach((subscription) => subscription.remove());
  }

  stop(): void {
    if (this.status === 'running') {
      this.restartTimer(() => this.abortRecognizer(), EVENT_TIMEOUT_MS);
      ExpoSpeechRecognitionModule.stop();
    } else {
      this.requestAbort();
    }
  }

  abort(): void {
    this.listener = null;
    this.requestAbort();
  }

  private requestAbort(): void {
    if (this.status === 'queued') {
      this.endSession();
    } else if (this.status === 'starting') {
      // iOS starts asynchronously: an abort() that overtakes start() leaves the microphone open.
      this.isAbortRequested = true;
      this.restartTimer(() => this.abortRecognizer(), EVENT_TIMEOUT_MS);
    } else if (this.status === 'running') {
      this.abortRecognizer();
    }
  }

  private abortRecognizer(): void {
    this.status = 'aborting';
    this.restartTimer(() => this.endSession(), EVENT_TIMEOUT_MS);
    ExpoSpeechRecognitionModule.abort();
  }

  private handleStart(): void {
    if (this.status !== 'starting') return;

    this.status = 'running';
    if (this.isAbortRequested) this.abortRecognizer();
  }

  // The final result can be missing or empty, so the last non-empty transcript is the result.
  private handleResult(transcript = ''): void {
    if (!transcript.trim()) return;

    this.result.transcript = transcript.trim();
    if (this.status === 'running') {
      this.restartTimer(() => this.abortRecognizer(), RESULT_TIMEOUT_MS);
    }
    this.listener?.onTranscript(this.result.transcript);
  }

  private handleVolume(nativeVolume: number): void {
    this.listener?.onVolume?.(Math.min(Math.max(nativeVolume / MAX_NATIVE_VOLUME, 0), 1));
  }

  private handleError(errorCode: ExpoSpeechRecognitionErrorCode): void {
    this.result.failure ??= FAILURE_BY_ERROR_CODE[errorCode];
    if (this.status === 'aborting' && errorCode !== 'aborted') return;

    // iOS emits no `end` after an error in creating the recognizer.
    this.status = 'ending';
    this.restartTimer(() => this.endSession(), EVENT_TIMEOUT_MS);
  }

  private handleEnd(): void {
    // abort() emits `aborted` and an `end` of its own, which must not reach the next session.
    if (this.status !== 'aborting') this.endSession();
  }

  private endSession(): void {
    this.status = 'ended';
    clearTimeout(this.timer);
    this.resolveRun?.();
    this.listener?.onEnd(this.result);
    this.listener = null;
  }

  private restartTimer(onTimeout: () => void, timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, timeoutMs);
  }
}
