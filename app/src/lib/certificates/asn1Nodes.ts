import { asn1, type Bytes } from 'node-forge';
import { ApiError } from '../apiError';

/** Readers accept a missing node and reject it, so callers can destructure a sequence without checking its length. */
export type OptionalNode = asn1.Asn1 | undefined;

export function parseDer(der: Bytes): asn1.Asn1 {
  try {
    return asn1.fromDer(der);
  } catch {
    throw new ApiError('NOT_A_CERTIFICATE', 'The content is not ASN.1');
  }
}

export function readChildren(node: OptionalNode): asn1.Asn1[] {
  if (!Array.isArray(node?.value)) {
    throw new ApiError('NOT_A_CERTIFICATE', 'Expected a constructed ASN.1 value');
  }
  return node.value;
}

export function unwrapExplicitTag(node: OptionalNode): OptionalNode {
  return readChildren(node)[0];
}

/** Joins the segments into which BER may split an OCTET STRING. */
export function readBytes(node: OptionalNode): Bytes {
  return typeof node?.value === 'string' ? node.value : readChildren(node).map(readBytes).join('');
}

function readOid(node: OptionalNode): string {
  if (node?.type !== asn1.Type.OID) {
    throw new ApiError('NOT_A_CERTIFICATE', 'Expected an ASN.1 OBJECT IDENTIFIER');
  }
  return asn1.derToOid(readBytes(node));
}

/** Reads a sequence that starts with an OID: an AlgorithmIdentifier, ContentInfo, SafeBag or CertBag. */
export function readIdentifiedValue(node: OptionalNode): { oid: string; value: OptionalNode } {
  const [oid, value] = readChildren(node);
  return { oid: readOid(oid), value };
}
