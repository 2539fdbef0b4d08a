import { useRuntime } from '../runtime/RuntimeContext';

/** Phones can keep a certificate or an OTP secret; browsers cannot. */
export function useHasSecureStorage(): boolean {
  return useRuntime().services.secureStorage !== null;
}
