import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { OpenedCertificate } from '../lib/certificates/certificateTypes';
import { useRuntime } from '../runtime/RuntimeContext';
import { ASSETS_KEY, reloadAssets } from './assets';
import { useBiometricsApi } from './biometrics';
import { readData } from './http/apiClient';
import { UNCACHED_QUERY_OPTIONS } from './queryClient';
import type { AssetOverview, Connection, ConsentRequest, InstitutionList } from './types';
import { ignoreNotFound } from './writes';

interface ConsentApi {
  consentWithPin: (pin: string) => Promise<void>;
  consentWithBiometrics: (promptMessage: string) => Promise<void>;
  consentWithCertificate: (certificate: OpenedCertificate) => Promise<void>;
}

/** Uncached, because `consentUntil` depends on today's date. */
export function useInstitutions(): UseQueryResult<InstitutionList> {
  const { memberApi } = useRuntime();
  return useQuery({
    ...UNCACHED_QUERY_OPTIONS,
    queryKey: ['institutions'],
    queryFn: () => readData(memberApi.GET('/connections/institutions')),
  });
}

export function useConsentApi(institutionCodes: string[]): ConsentApi {
  const { memberApi, queryClient } = useRuntime();
  const { sendWithProof } = useBiometricsApi();

  async function requestChallenge(): Promise<string> {
    const { challenge } = await readData(memberApi.POST('/connections/challenges', { body: { institutionCodes } }));
    return challenge;
  }

  async function sendConsent(confirmation: Omit<ConsentRequest, 'institutionCodes'>): Promise<void> {
    const { items } = await readData(memberApi.POST('/connections', { body: { institutionCodes, ...confirmation } }));
    // Starts the overview's polling even if the reload fails.
    queryClient.setQueryData<AssetOverview>(ASSETS_KEY, (overview) => overview && replaceConnections(overview, items));
    void reloadAssets(queryClient);
  }

  return {
    consentWithPin: (pin) => sendConsent({ pin }),
    consentWithBiometrics: async (promptMessage) =>
      sendWithProof(await requestChallenge(), promptMessage, (biometricProof) => sendConsent({ biometricProof })),
    async consentWithCertificate({ certificate, signText }) {
      const challenge = await requestChallenge();
      await sendConsent({ certificateProof: { certificate, challenge, signature: signText(challenge) } });
    },
  };
}

/** Starts a sync of every institution whose consent is valid. */
export function useSyncConnections(): UseMutationResult<unknown, Error, void> {
  const { memberApi, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => readData(memberApi.POST('/connections/sync')),
    onSuccess: () => reloadAssets(queryClient),
  });
}

export function useSyncConnection(id: string): UseMutationResult<unknown, Error, void> {
  const { memberApi, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => readData(memberApi.POST('/connections/{id}/sync', { params: { path: { id } } })),
    onSettled: () => reloadAssets(queryClient),
  });
}

export function useUnlinkConnection(id: string): () => Promise<void> {
  const { memberApi, queryClient } = useRuntime();
  return async () => {
    await readData(memberApi.DELETE('/connections/{id}', { params: { path: { id } } })).catch(ignoreNotFound);
    void reloadAssets(queryClient);
  };
}

function replaceConnections(overview: AssetOverview, connections: Connection[]): AssetOverview {
  const getNetKrw = (id: string): string =>
    overview.connections.find((connection) => connection.id === id)?.netKrw ?? '0';
  return {
    ...overview,
    connections: connections.map((connection) => ({ ...connection, netKrw: getNetKrw(connection.id) })),
  };
}
