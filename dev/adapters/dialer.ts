import type { DialerAdapter } from '../../src/adapters/dialer';

type DialerListener = (dialableNumber: string) => void;

export interface FakeDialer extends DialerAdapter {
  readonly openedNumbers: string[];
  setIsAvailable(isAvailable: boolean): void;
  subscribe(listener: DialerListener): () => void;
}

export function createFakeDialer(): FakeDialer {
  const openedNumbers: string[] = [];
  const listeners = new Set<DialerListener>();
  let isAvailable = true;

  return {
    openedNumbers,
    openDialer(dialableNumber) {
      if (!isAvailable) {
        return Promise.reject(new Error(`Unable to open URL: tel:${dialableNumber}`));
      }

      openedNumbers.push(dialableNumber);
      listeners.forEach((listener) => listener(dialableNumber));
      return Promise.resolve();
    },
    setIsAvailable(nextIsAvailable) {
      isAvailable = nextIsAvailable;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
