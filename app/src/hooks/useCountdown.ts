import { useState } from 'react';
import { useNow } from './useNow';

/** Returns the seconds left since mount. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number): number {
  const now = useNow();
  const [startedAt] = useState(now);
  return Math.max(0, durationSeconds - Math.round((now - startedAt) / 1000));
}
