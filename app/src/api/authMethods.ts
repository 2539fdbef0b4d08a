import type { UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { useScreenQuery } from './screenQueries';
import type { AuthMethodList, PinChange } from './types';

export const AUTH_METHODS_KEY = ['authMethods'];

interface PinApi {
  verifyPin: (pin: string) => Promise<void>;
  validatePinChange: (change: PinChange) => Promise<void>;
  changePin: (change: PinChange) => Promise<void>;
}

export function useAuthMethods(): UseQueryResult<AuthMethodList> {
  const { memberApi } = useRuntime();
  return useScreenQuery({ queryKey: AUTH_METHODS_KEY, queryFn: () => readData(memberApi.GET('/auth-methods')) });
}

export function usePinApi(): PinApi {
  const { memberApi, queryClient } = useRuntime();
  return {
    verifyPin: (pin) => readData(memberApi.POST('/auth-methods/pin/verify', { body: { pin } })),
    validatePinChange: (body) => readData(memberApi.POST('/auth-methods/pin/validate', { body })),
    async changePin(body) {
      await readData(memberApi.POST('/auth-methods/pin', { body }));
      void queryClient.invalidateQueries({ queryKey: AUTH_METHODS_KEY });
    },
  };
}
