import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

// Spans the gap between sentences and turns, so that other apps' audio does not resume in between.
const DEACTIVATION_DELAY_MS = 2_000;

let retainCount = 0;
let deactivationTimer: ReturnType<typeof setTimeout> | undefined;

/** Keeps the iOS audio session active until the returned function is called, exactly once. */
export function retainAudioSession(): () => void {
  retainCount += 1;
  clearTimeout(deactivationTimer);

  return () => {
    retainCount -= 1;
    if (retainCount === 0) {
      deactivationTimer = setTimeout(deactivateAudioSession, DEACTIVATION_DELAY_MS);
    }
  };
}

/** The default iOS category is muted by the silent switch, and recognition leaves a quiet one. */
export function selectPlaybackCategory(): void {
  configureAudioSession(() =>
    ExpoSpeechRecognitionModule.setCategoryIOS({
      category: 'playback',
      categoryOptions: [],
      mode: 'spokenAudio',
    }),
  );
}

function deactivateAudioSession(): void {
  configureAudioSession(() =>
    ExpoSpeechRecognitionModule.setAudioSessionActiveIOS(false, {
      notifyOthersOnDeactivation: true,
    }),
  );
}

function configureAudioSession(applyChange: () => void): void {
  if (Platform.OS !== 'ios') return;

  try {
    applyChange();
  } catch (error) {
    // AVAudioSession rejects changes during a phone call. The next utterance configures it again.
    console.warn('AVAudioSession rejected a configuration change', error);
  }
}
