import { useQuery } from '@tanstack/react-query';
import { ApiError, hasErrorCode } from '../lib/apiError';
import { useRuntime } from '../runtime/RuntimeContext';
import type { BiometricAvailability, BiometricKind } from '../services/biometrics';
import { usePreferences } from '../state/preferencesStore';
import { AUTH_METHODS_KEY, useAuthMethods } from './authMethods';
import { readData } from './http/apiClient';
import { useSessionApi } from './sessions';
import type { BiometricProof } from './types';

interface BiometricsApi {
  /** Resolves with false when the prompt was canceled. */
  enableBiometrics: (promptMessage: string, pin?: string) => Promise<boolean>;
  disableBiometrics: () => Promise<void>;
  /** Prompts, signs `challenge` and passes the proof to `sendProof`. */
  sendWithProof: <Result>(
    challenge: string,
    promptMessage: string,
    sendProof: (proof: BiometricProof) => Promise<Result>,
  ) => Promise<Result>;
  signIn: (promptMessage: string) => Promise<void>;
}

/** Undefined until the device has answered. */
export function useBiometricAvailability(): BiometricAvailability | undefined {
  const { biometrics } = useRuntime().services;
  return useQuery({ queryKey: ['biometricAvailability'], queryFn: () => biometrics.getAvailability(), staleTime: 0 })
    .data;
}

/** The kind that the device can prompt for now. */
export function useBiometricKind(): BiometricKind | null {
  const availability = useBiometricAvailability();
  return availability === 'face' || availability === 'fingerprint' ? availability : null;
}

/** Whether this device holds a key that the server accepts for the signed-in member. */
export function useHasBiometrics(): boolean {
  const { isBiometricsEnabled } = usePreferences();
  const { data } = useAuthMethods();
  return isBiometricsEnabled && data?.currentDevice.hasBiometrics === true;
}

export function useBiometricsApi(): BiometricsApi {
  const { services, publicApi, memberApi, credentials, preferencesStore, queryClient } = useRuntime();
  const { completeSignIn } = useSessionApi();

  async function saveBiometricsPreference(state: { isBiometricsEnabled: boolean }): Promise<void> {
    void preferencesStore.setState(state);
    await queryClient.invalidateQueries({ queryKey: AUTH_METHODS_KEY });
  }

  async function disableBiometrics(): Promise<void> {
    await readData(
      publicApi.POST('/auth/biometric/disable', { body: { deviceToken: await credentials.readDeviceToken() } }),
    );
    await saveBiometricsPreference({ isBiometricsEnabled: false });
    await services.biometrics.eraseKey();
  }

  async function signChallenge(challenge: string, promptMessage: string): Promise<BiometricProof> {
    const result = await services.biometrics.signText(challenge, promptMessage);
    switch (result.status) {
      case 'signed':
        return { challenge, signature: result.signature };
      case 'invalidated':
        await disableBiometrics();
        throw new ApiError('BIOMETRICS_CHANGED', "The device's biometrics changed after enrollment");
      case 'canceled':
        throw new ApiError('BIOMETRICS_CANCELED', 'The biometric prompt was canceled');
      case 'failed':
        throw new ApiError('BIOMETRICS_FAILED', 'The biometric prompt failed');
    }
  }

  const sendWithProof: BiometricsApi['sendWithProof'] = async (challenge, promptMessage, sendProof) => {
    try {
      return await sendProof(await signChallenge(challenge, promptMessage));
    } catch (error) {
      if (hasErrorCode(error, 'BIOMETRICS_NOT_ENABLED')) {
        await saveBiometricsPreference({ isBiometricsEnabled: false });
      }
      throw error;
    }
  };

  return {
    disableBiometrics,
    sendWithProof,
    async enableBiometrics(promptMessage, pin) {
      const publicKey = await services.biometrics.createKey(promptMessage).catch(() => {
        throw new ApiError('BIOMETRICS_FAILED', 'The biometric key could not be created');
      });
      if (publicKey === null) {
        return false;
      }
      await readData(memberApi.POST('/auth-methods/biometric', { body: { publicKey, pin } }));
      await saveBiometricsPreference({ isBiometricsEnabled: true });
      return true;
    },
    async signIn(promptMessage) {
      const signInContext = await credentials.readSignInContext();
      const { challenge } = await readData(publicApi.POST('/auth/challenges'));
      const tokens = await sendWithProof(challenge, promptMessage, (proof) =>
        readData(publicApi.POST('/auth/biometric', { body: { ...proof, ...signInContext } })),
      );
      await completeSignIn(tokens, 'biometric');
    },
  };
}
