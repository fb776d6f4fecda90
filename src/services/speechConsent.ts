import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

/** The company whose servers receive audio when recognition is not on-device. */
export const SPEECH_PROVIDER_NAME = Platform.OS === 'ios' ? 'Apple' : 'Google';

// The consent names this phone's provider, so it is kept on the phone and not on the account.
function getStorageKey(userId: string): string {
  return `speechConsent:${userId}`;
}

export async function readSpeechConsent(userId: string): Promise<boolean> {
  return (await AsyncStorage.getItem(getStorageKey(userId))) === 'true';
}

export function writeSpeechConsent(userId: string, hasConsent: boolean): Promise<void> {
  return AsyncStorage.setItem(getStorageKey(userId), String(hasConsent));
}
