// Read aloud and dictation take turns, so that the microphone never hears the speaker.

let focus: { ownerId: string; controller: AbortController } | null = null;
const subscribers = new Set<() => void>();

function setFocus(nextFocus: typeof focus): void {
  focus?.controller.abort();
  focus = nextFocus;
  subscribers.forEach((onChange) => onChange());
}

/** Returns a signal that aborts when the focus is released or another owner acquires it. */
export function acquireAudioFocus(ownerId: string): AbortSignal {
  const controller = new AbortController();
  setFocus({ ownerId, controller });
  return controller.signal;
}

export function releaseAudioFocus(): void {
  setFocus(null);
}

export function getAudioFocusOwnerId(): string | null {
  return focus?.ownerId ?? null;
}

export function subscribeToAudioFocus(onChange: () => void): () => void {
  subscribers.add(onChange);
  return () => subscribers.delete(onChange);
}
