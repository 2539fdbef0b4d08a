import { useSecurityDevices } from '../api/securityDevices';
import { useNow } from './useNow';

interface ServerClock {
  /** Updated every second, for rendering. */
  now: number;
  getNow: () => number;
}

/** The server's time in milliseconds. OTP codes follow it, so a wrong phone clock does not invalidate them. */
export function useServerClock(): ServerClock {
  const { data, dataUpdatedAt } = useSecurityDevices();
  const offsetMs = data ? Date.parse(data.serverTime) - dataUpdatedAt : 0;
  return { now: useNow() + offsetMs, getNow: () => Date.now() + offsetMs };
}
