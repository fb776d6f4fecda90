import { Platform } from 'react-native';

import type { UserStorage } from '../storage/UserStorage';

/** The company whose servers receive audio when recognition is not on-device. */
export const SPEECH_PROVIDER_NAME = Platform.OS === 'ios' ? 'Apple' : 'Google';

// The consent names this phone's provider, so it is kept on the phone and not on the account.
const CONSENT_KEY = 'speechConsent';

export async function readSpeechConsent(preferences: UserStorage): Promise<boolean> {
  return (await preferences.getItem(CONSENT_KEY)) === 'true';
}

export function writeSpeechConsent(preferences: UserStorage, hasConsent: boolean): Promise<void> {
  return preferences.setItem(CONSENT_KEY, String(hasConsent));
}
