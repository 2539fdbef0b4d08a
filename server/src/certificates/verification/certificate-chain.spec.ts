import { expect, it, vi } from 'vitest';
import { createCa, createLeaf, getDateInDays } from '../../../test/support/test-pki.js';
import { parseCertificate } from '../../common/crypto/x509.js';
import { getTrustedIssuer } from './certificate-chain.js';

// RSA key generation can exceed the default timeout on a busy machine.
vi.setConfig({ testTimeout: 30_000 });

const UNTRUSTED = expect.objectContaining({ code: 'CERTIFICATE_UNTRUSTED' });

async function createChain({ rootOptions = {}, issuerOptions = {} } = {}) {
  const root = await createCa(rootOptions);
  const issuer = await createCa({ commonName: 'Issuing CA', issuer: root, ...issuerOptions });
  const leaf = await createLeaf(issuer);
  return {
    leaf: parseCertificate(leaf.certificatePem),
    anchors: [root, issuer].map(({ certificatePem }) => parseCertificate(certificatePem)),
  };
}

it('returns the issuing CA of a chain to the root', async () => {
  const { leaf, anchors } = await createChain();

  expect(getTrustedIssuer(leaf, anchors).x509.subject).toBe('C=KR\nCN=Issuing CA');
});

it('refuses an issuer with a trusted name and another key', async () => {
  const [{ leaf }, { anchors }] = await Promise.all([createChain(), createChain()]);

  expect(() => getTrustedIssuer(leaf, anchors)).toThrow(UNTRUSTED);
});

it.each([
  ['an expired root', { rootOptions: { notAfter: getDateInDays(-1) } }],
  ['an expired issuing CA', { issuerOptions: { notAfter: getDateInDays(-1) } }],
  [
    'a root that allows no intermediate',
    { rootOptions: { extensions: [{ name: 'basicConstraints', cA: true, pathLenConstraint: 0 }] } },
  ],
  ['an issuing CA without keyCertSign', { issuerOptions: { extensions: [{ name: 'keyUsage', cRLSign: true }] } }],
])('refuses a chain with %s', async (_description, options) => {
  const { leaf, anchors } = await createChain(options);

  expect(() => getTrustedIssuer(leaf, anchors)).toThrow(UNTRUSTED);
});
