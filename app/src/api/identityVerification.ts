import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import type { CodeSubmission, DetailToValidate, PersonalDetails, SmsVerification, VerificationResult } from './types';

interface IdentityVerificationApi {
  /** Resolves with the answer as the server reads it. */
  validateDetail: (detail: DetailToValidate) => Promise<{ value: string }>;
  sendCode: (details: PersonalDetails) => Promise<SmsVerification>;
  verifyCode: (submission: CodeSubmission) => Promise<VerificationResult>;
}

export function useIdentityVerificationApi(): IdentityVerificationApi {
  const { publicApi } = useRuntime();
  return {
    validateDetail: (body) => readData(publicApi.POST('/join/validate-detail', { body })),
    sendCode: (body) => readData(publicApi.POST('/join/sms', { body })),
    verifyCode: (body) => readData(publicApi.POST('/join/verify', { body })),
  };
}
