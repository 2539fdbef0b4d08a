import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CertificateBundle, OpenedCertificate } from '../lib/certificates/certificateTypes';
import type { StoredCertificate } from '../runtime/CertificateStorage';
import { useRuntime } from '../runtime/RuntimeContext';
import { AUTH_METHODS_KEY } from './authMethods';
import { readData } from './http/apiClient';
import type { AuthMethod, CertificateTransfer } from './types';

const STORED_CERTIFICATE_KEY = [...AUTH_METHODS_KEY, 'storedCertificate'];

interface CertificatesApi {
  registerCertificate: (certificate: OpenedCertificate, pin: string) => Promise<void>;
  /** Keeps the still encrypted files in the secure store. A browser keeps nothing. */
  storeCertificate: (certificate: OpenedCertificate, bundle: CertificateBundle) => Promise<void>;
  removeCertificate: (method: AuthMethod) => Promise<void>;
  createTransfer: (bundle: CertificateBundle) => Promise<CertificateTransfer>;
  redeemTransfer: (code: string) => Promise<{ bundle: CertificateBundle }>;
}

export function useStoredCertificate(): UseQueryResult<StoredCertificate | null> {
  const { certificateStorage } = useRuntime();
  return useQuery({ queryKey: STORED_CERTIFICATE_KEY, queryFn: () => certificateStorage.readCertificate() });
}

export function useCertificatesApi(): CertificatesApi {
  const { memberApi, certificateStorage, queryClient } = useRuntime();
  const reloadMethods = (): void => void queryClient.invalidateQueries({ queryKey: AUTH_METHODS_KEY });

  return {
    async registerCertificate({ certificate, signText }, pin) {
      const { challenge } = await readData(memberApi.POST('/certificates/challenges'));
      await readData(
        memberApi.POST('/certificates', { body: { certificate, challenge, signature: signText(challenge), pin } }),
      );
      reloadMethods();
    },
    async storeCertificate({ holderName, issuerName, expiresAt, fingerprint }, bundle) {
      await certificateStorage.saveCertificate({ holderName, issuerName, expiresAt, fingerprint, bundle });
      reloadMethods();
    },
    async removeCertificate({ id, credentialId }) {
      await readData(memberApi.DELETE('/certificates/{id}', { params: { path: { id } } }));
      const storedCertificate = await certificateStorage.readCertificate();
      if (storedCertificate?.fingerprint === credentialId) {
        await certificateStorage.eraseCertificate();
      }
      reloadMethods();
    },
    createTransfer: (bundle) => readData(memberApi.POST('/certificates/transfers', { body: { bundle } })),
    redeemTransfer: (code) => readData(memberApi.POST('/certificates/transfers/redeem', { body: { code } })),
  };
}
