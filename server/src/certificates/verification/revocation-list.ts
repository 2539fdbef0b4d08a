import { fromBER } from 'asn1js';
import { CertificateRevocationList, id_BaseCRLNumber, id_IssuingDistributionPoint } from 'pkijs';
import { allowsKeyUsage, type ParsedCertificate } from '../../common/crypto/x509.js';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

/** An entry takes about 8 nodes, so asn1js's default limit would reject a list of a few thousand entries. */
const MAX_ASN1_NODE_COUNT = 1_000_000;

/** These mark a delta or partitioned CRL, from which a revoked certificate may be absent. */
const PARTIAL_LIST_EXTENSION_OIDS = [id_BaseCRLNumber, id_IssuingDistributionPoint];

export function parseRevocationList(der: ArrayBuffer): CertificateRevocationList {
  const { offset, result } = fromBER(der, { maxNodes: MAX_ASN1_NODE_COUNT });
  if (offset === -1) {
    throw new Error(`The CRL is not valid DER: ${result.error}`);
  }
  return new CertificateRevocationList({ schema: result });
}

/** Whether `list` is complete, current and signed by `issuer`. */
export async function isAuthoritativeList(
  list: CertificateRevocationList,
  issuer: ParsedCertificate,
): Promise<boolean> {
  if (!isCompleteList(list) || !isCurrentList(list) || !allowsKeyUsage(issuer, 'cRLSign')) {
    return false;
  }
  // pkijs throws for a signature algorithm that it does not know.
  return list.verify({ issuerCertificate: issuer.fields }).catch(() => false);
}

function isCompleteList({ crlExtensions }: CertificateRevocationList): boolean {
  const extensions = crlExtensions?.extensions ?? [];
  return !extensions.some(({ extnID }) => PARTIAL_LIST_EXTENSION_OIDS.includes(extnID));
}

function isCurrentList({ thisUpdate, nextUpdate }: CertificateRevocationList): boolean {
  const nowMs = Date.now();
  const isPublished = thisUpdate.value.getTime() <= nowMs + MAX_CLOCK_SKEW_MS;
  return isPublished && nextUpdate !== undefined && nowMs < nextUpdate.value.getTime();
}
