import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

/** Returns the seconds left since mount. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number): number {
  const [endsAtMs] = useState(() => Date.now() + durationSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      setRemainingSeconds(Math.max(0, Math.ceil((endsAtMs - Date.now()) / 1000)));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endsAtMs]);

  return remainingSeconds;
}
