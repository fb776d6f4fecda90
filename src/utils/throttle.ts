/** Returns a function that runs `callback` at once, and then at most once per `intervalMs`. */
export function throttleCalls(callback: () => void, intervalMs: number): () => void {
  let isWaiting = false;
  let hasDeferredCall = false;

  function requestCall(): void {
    hasDeferredCall = isWaiting;
    if (isWaiting) {
      return;
    }

    isWaiting = true;
    callback();
    setTimeout(() => {
      isWaiting = false;
      if (hasDeferredCall) {
        requestCall();
      }
    }, intervalMs);
  }

  return requestCall;
}
