import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { useSessionApi } from './sessions';

type PinCall = (pin: string) => Promise<void>;

interface EnrollmentApi {
  validatePin: PinCall;
  completeJoin: PinCall;
  registerDevice: PinCall;
  resetPin: PinCall;
}

/** The calls that follow identity verification. All but `validatePin` sign the member in. */
export function useEnrollmentApi(verificationToken: string): EnrollmentApi {
  const { publicApi, credentials } = useRuntime();
  const { completeSignIn } = useSessionApi();

  async function signInMember(path: '/auth/devices' | '/auth/pin-reset', pin: string): Promise<void> {
    const body = { ...(await credentials.describeDevice()), verificationToken, pin };
    await completeSignIn(await readData(publicApi.POST(path, { body })), 'pin');
  }

  return {
    async validatePin(pin) {
      await readData(publicApi.POST('/join/validate-pin', { body: { verificationToken, pin } }));
    },
    async completeJoin(pin) {
      const body = { ...(await credentials.describeDevice()), verificationToken, pin, termsAccepted: true } as const;
      await completeSignIn(await readData(publicApi.POST('/join/complete', { body })), 'pin');
    },
    registerDevice: (pin) => signInMember('/auth/devices', pin),
    resetPin: (pin) => signInMember('/auth/pin-reset', pin),
  };
}
