import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

/** Returns the time in milliseconds since the epoch, updated every `intervalMs`. */
export function useNow(intervalMs = TICK_INTERVAL_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
