import { expect, it } from 'vitest';
import { createCa, createLeaf } from '../../../test/support/test-pki.js';
import { parseTrustAnchors } from './trust-anchors.js';

const root = await createCa();
const issuingCa = await createCa({ commonName: 'Issuing CA', issuer: root });
const leaf = await createLeaf(root);

it('parses every certificate of a PEM', () => {
  const anchors = parseTrustAnchors(issuingCa.certificatePem + root.certificatePem);

  expect(anchors.map(({ x509 }) => x509.subject)).toEqual(['C=KR\nCN=Issuing CA', 'C=KR\nCN=Root CA']);
});

it.each([
  ['an empty PEM', '', 'holds no certificate'],
  ['a truncated block', root.certificatePem + issuingCa.certificatePem.slice(0, 200), 'index 1 is malformed'],
  ['an end-entity certificate', root.certificatePem + leaf.certificatePem, 'index 1 is not a CA'],
  ['an issuing CA without its root', issuingCa.certificatePem, 'index 0 is missing'],
])('rejects %s', (_description, pem, expectedMessage) => {
  expect(() => parseTrustAnchors(pem)).toThrow(expectedMessage);
});
