import { useEffect, useState } from 'react';

import { useAppForeground } from './useAppForeground';

const DEFAULT_INTERVAL_MS = 60_000;

/** Returns the time, refreshed every `intervalMs` and when the app returns to the foreground. */
export function useCurrentTime(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useAppForeground(() => setNow(new Date()));

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return now;
}
