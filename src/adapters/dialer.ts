import { openURL } from 'expo-linking';

export interface DialerAdapter {
  /**
   * Hands `dialableNumber` (digits and an optional leading plus) to the phone app.
   * Rejects on a device without one, and on iOS when the user declines the system prompt.
   */
  openDialer(dialableNumber: string): Promise<void>;
}

export const nativeDialer: DialerAdapter = {
  // canOpenURL is not consulted: it returns false for any scheme that the app does not declare.
  async openDialer(dialableNumber) {
    await openURL(`tel:${dialableNumber}`);
  },
};
