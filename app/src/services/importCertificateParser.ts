import { ApiError } from '../lib/apiError';
import type * as CertificateParser from '../lib/certificates/certificateParser';

/** Keeps node-forge out of startup. A browser downloads it on first use, which can fail. */
export async function importCertificateParser(): Promise<typeof CertificateParser> {
  try {
    return await import('../lib/certificates/certificateParser');
  } catch (error) {
    throw new ApiError('NETWORK_ERROR', `Loading the certificate parser failed: ${String(error)}`);
  }
}
