import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OpenedCertificate } from '../lib/certificates/certificateTypes';
import type { Runtime } from '../runtime/createRuntime';
import { useRuntime } from '../runtime/RuntimeContext';
import { readData } from './http/apiClient';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import { useSessionApi } from './sessions';
import type {
  ApprovalRequest,
  ApprovalStatus,
  CertificateProvider,
  CertificateSignIn,
  PersonalDetails,
  SignInMethod,
} from './types';

const APPROVAL_POLL_INTERVAL_MS = 1500;

interface CertificateSignInApi {
  /** Without `person`, the request goes to the member who registered this device. */
  requestApproval: (provider: CertificateProvider, person?: PersonalDetails) => Promise<ApprovalRequest>;
  signInWithApproval: (provider: CertificateProvider, requestToken: string) => Promise<void>;
  signInWithCertificate: (certificate: OpenedCertificate) => Promise<void>;
}

export function useCertificateProviders(): UseQueryResult<{ items: CertificateProvider[] }> {
  const { publicApi } = useRuntime();
  return useQuery({
    queryKey: ['certificateProviders'],
    queryFn: () => readData(publicApi.GET('/auth/cert/providers')),
  });
}

/** Polls until the provider has an answer, also through connection errors while the member is in the other app. */
export function useApprovalStatus(requestToken: string): UseQueryResult<ApprovalStatus> {
  const runtime = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['approvalStatus', requestToken],
    queryFn: async () =>
      readData(
        runtime.publicApi.POST('/auth/cert/requests/poll', {
          body: { requestToken, device: await describeClientDevice(runtime) },
        }),
      ),
    refetchInterval: ({ state }) => (state.data?.state ?? 'pending') === 'pending' && APPROVAL_POLL_INTERVAL_MS,
  });
}

export function useCertificateSignInApi(): CertificateSignInApi {
  const runtime = useRuntime();
  const { publicApi, credentials } = runtime;
  const { completeSignIn } = useSessionApi();

  async function signIn(credential: CertificateSignIn['credential'], method: SignInMethod): Promise<void> {
    const body = {
      credential,
      device: await describeClientDevice(runtime),
      deviceToken: await credentials.readDeviceToken(),
    };
    await completeSignIn(await readData(publicApi.POST('/auth/cert', { body })), method);
  }

  return {
    async requestApproval({ code: providerCode }, person) {
      const body = { providerCode, person, deviceToken: await credentials.readDeviceToken() };
      return readData(publicApi.POST('/auth/cert/requests', { body }));
    },
    signInWithApproval: ({ kind }, requestToken) => signIn({ type: 'provider', requestToken }, kind),
    async signInWithCertificate({ certificate, signText }) {
      const { challenge } = await readData(publicApi.POST('/auth/challenges'));
      await signIn({ type: 'joint', certificate, challenge, signature: signText(challenge) }, 'joint_cert');
    },
  };
}

async function describeClientDevice({ credentials }: Runtime): Promise<CertificateSignIn['device']> {
  const { simPhone } = await credentials.readSignInContext();
  return { ...(await credentials.describeDevice()), simPhone };
}
