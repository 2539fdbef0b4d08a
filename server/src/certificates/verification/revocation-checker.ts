import type { CertificateRevocationList } from 'pkijs';
import type { ParsedCertificate } from '../../common/crypto/x509.js';
import { DomainError } from '../../common/errors/domain-error.js';
import { isAuthoritativeList, parseRevocationList } from './revocation-list.js';

const CACHE_TTL_MS = 60_000;

export interface RevocationOptions {
  /** The only URLs that are requested. Distribution points in a certificate are client input and are ignored. */
  crlUrls: string[];
  timeoutMs: number;
}

interface CacheEntry {
  /** A promise, so that concurrent verifications share one request. */
  list: Promise<CertificateRevocationList>;
  requestedAtMs: number;
}

export class RevocationChecker {
  private readonly cacheEntriesByUrl = new Map<string, CacheEntry>();

  constructor(private readonly options: RevocationOptions) {}

  /** Fails closed without a list from `issuer`. An outage of another issuer's URL refuses nobody. */
  async checkRevocation(certificate: ParsedCertificate, issuer: ParsedCertificate): Promise<void> {
    const results = await Promise.allSettled(this.options.crlUrls.map((url) => this.getList(url)));
    const issuerLists: CertificateRevocationList[] = [];
    const failures: string[] = [];
    for (const [index, result] of results.entries()) {
      if (result.status === 'rejected') {
        failures.push(`crlUrls[${index}] failed: ${String(result.reason)}`);
      } else if (await isAuthoritativeList(result.value, issuer)) {
        issuerLists.push(result.value);
      }
    }

    if (issuerLists.length === 0) {
      const message = ['No complete, current CRL is signed by the issuer', ...failures].join('; ');
      throw new DomainError('REVOCATION_LIST_UNAVAILABLE', message);
    }
    if (issuerLists.some((list) => includesSerialNumber(list, certificate))) {
      throw new DomainError('CERTIFICATE_REVOKED', "certificate is listed in its issuer's CRL");
    }
  }

  private getList(url: string): Promise<CertificateRevocationList> {
    const entry = this.cacheEntriesByUrl.get(url);
    // The absolute value keeps a clock that was set back from extending an entry's life.
    if (entry && Math.abs(Date.now() - entry.requestedAtMs) < CACHE_TTL_MS) {
      return entry.list;
    }
    const list = this.fetchList(url).catch((error: unknown) => {
      this.cacheEntriesByUrl.delete(url);
      throw error;
    });
    this.cacheEntriesByUrl.set(url, { list, requestedAtMs: Date.now() });
    return list;
  }

  private async fetchList(url: string): Promise<CertificateRevocationList> {
    const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(this.options.timeoutMs) });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`HTTP status ${response.status}`);
    }
    return parseRevocationList(await response.arrayBuffer());
  }
}

/** pkijs's isCertificateRevoked returns false when it finds the issuer names unequal, which would fail open. */
function includesSerialNumber(list: CertificateRevocationList, { fields }: ParsedCertificate): boolean {
  const entries = list.revokedCertificates ?? [];
  return entries.some(({ userCertificate }) => userCertificate.isEqual(fields.serialNumber));
}
