import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getOtpStorageKey } from '../runtime/CredentialStorage';
import { useRuntime } from '../runtime/RuntimeContext';
import { useAuthState } from '../state/authStore';
import { readData } from './http/apiClient';
import { OFFLINE_QUERY_OPTIONS, UNCACHED_QUERY_OPTIONS } from './queryClient';
import { useScreenQuery } from './screenQueries';
import type { CodeSubmission, OtpSecret, SecurityDevice, SecurityDeviceList, Verification } from './types';

export const SECURITY_DEVICES_KEY = ['securityDevices'];

interface RegistrationApi {
  sendDeposit: (pin: string, paymentAccountId: string) => Promise<Verification>;
  verifyDeposit: (submission: CodeSubmission) => Promise<void>;
  createOtp: () => Promise<OtpSecret>;
  prepareCard: (serial: string) => Promise<SecurityDevice>;
  completeRegistration: (securityDeviceId: string, code: string) => Promise<void>;
  /** Keeps the secret in this phone's secure store and erases the one that it replaces. */
  installOtp: (secret: OtpSecret) => Promise<void>;
}

export function useSecurityDevices(): UseQueryResult<SecurityDeviceList> {
  const { memberApi } = useRuntime();
  return useScreenQuery({
    // Offline too, so that a phone without a connection can display its OTP code.
    ...OFFLINE_QUERY_OPTIONS,
    queryKey: SECURITY_DEVICES_KEY,
    queryFn: () => readData(memberApi.GET('/security-devices')),
    // Another device may have answered the card's challenge.
    staleTime: 0,
  });
}

/** The otpauth:// URI of the OTP if this device holds it; otherwise null. */
export function useInstalledOtp(securityDeviceId: string): UseQueryResult<string | null> {
  const { secureStorage } = useRuntime().services;
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['installedOtp', securityDeviceId],
    queryFn: () => secureStorage?.getItem(getOtpStorageKey(securityDeviceId)) ?? null,
  });
}

export function useRegistrationApi(): RegistrationApi {
  const { memberApi, services, queryClient, credentials } = useRuntime();
  const { userId } = useAuthState();

  async function completeRegistration(securityDeviceId: string, code?: string): Promise<void> {
    await readData(memberApi.POST('/security-devices/registration/complete', { body: { securityDeviceId, code } }));
    await queryClient.invalidateQueries({ queryKey: SECURITY_DEVICES_KEY });
  }

  return {
    completeRegistration,
    sendDeposit: (pin, paymentAccountId) =>
      readData(memberApi.POST('/security-devices/registration', { body: { pin, paymentAccountId } })),
    verifyDeposit: (body) => readData(memberApi.POST('/security-devices/registration/verify', { body })),
    createOtp: () => readData(memberApi.POST('/security-devices/registration/otp')),
    prepareCard: (serial) => readData(memberApi.POST('/security-devices/registration/card', { body: { serial } })),
    async installOtp({ securityDeviceId, uri }) {
      await services.secureStorage?.setItem(getOtpStorageKey(securityDeviceId), uri);
      const previousDevices = queryClient.getQueryData<SecurityDeviceList>(SECURITY_DEVICES_KEY);
      await completeRegistration(securityDeviceId);
      if (userId !== null) {
        await credentials.saveOtpId(userId, securityDeviceId);
      }
      const replacedOtp = previousDevices?.items.find(({ kind }) => kind === 'digital_otp');
      if (replacedOtp) {
        await services.secureStorage?.removeItem(getOtpStorageKey(replacedOtp.id));
      }
    },
  };
}
