import { Sequence } from 'asn1js';
import { fastify } from 'fastify';
import { Extension, id_IssuingDistributionPoint } from 'pkijs';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { createRevocationList } from '../../../dev/fake-server/pki/create-revocation-list.js';
import { createCa, createLeaf, getDateInDays } from '../../../test/support/test-pki.js';
import { parseCertificate } from '../../common/crypto/x509.js';
import { RevocationChecker } from './revocation-checker.js';

// RSA key generation can exceed the default timeout on a busy machine.
vi.setConfig({ testTimeout: 30_000 });

const LEAF_SERIAL_NUMBER_HEX = '7abc';
const REVOKED = { code: 'CERTIFICATE_REVOKED' };
const UNAVAILABLE = { code: 'REVOCATION_LIST_UNAVAILABLE' };

const authority = await createCa();
const leaf = await createLeaf(authority, { serialNumberHex: LEAF_SERIAL_NUMBER_HEX });

afterEach(() => vi.useRealTimers());

function createList(overrides = {}, issuer = authority) {
  const period = { thisUpdate: getDateInDays(-2), nextUpdate: getDateInDays(2) };
  return createRevocationList(issuer, { serialNumbersHex: ['01'], ...period, ...overrides });
}

/** Serves one CRL URL per handler, and returns a function that checks the leaf against them. */
async function createLeafCheck(handlers, timeoutMs = 5000) {
  const server = fastify({ forceCloseConnections: true });
  server.get('/:index', (request) => handlers[request.params.index]());
  const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  const checker = new RevocationChecker({
    crlUrls: handlers.map((_handler, index) => `${baseUrl}/${index}`),
    timeoutMs,
  });
  return () =>
    checker.checkRevocation(parseCertificate(leaf.certificatePem), parseCertificate(authority.certificatePem));
}

it.each([
  ['an HTTP error', () => Promise.reject(new Error('Outage'))],
  ['a body that is not a CRL', () => '<html></html>'],
  ['an outdated CRL', () => createList({ nextUpdate: getDateInDays(-1) })],
  ['a CRL dated in the future', () => createList({ thisUpdate: getDateInDays(1) })],
  ["a CRL with the issuer's name and another key", async () => createList({}, await createCa())],
])('fails closed on %s', async (_description, handler) => {
  const checkLeaf = await createLeafCheck([handler]);

  await expect(checkLeaf()).rejects.toMatchObject(UNAVAILABLE);
});

it('fails closed on a partitioned CRL', async () => {
  const extension = new Extension({
    extnID: id_IssuingDistributionPoint,
    critical: true,
    extnValue: new Sequence().toBER(),
  });
  const list = await createList({ extensions: [extension] });
  const checkLeaf = await createLeafCheck([() => list]);

  await expect(checkLeaf()).rejects.toMatchObject(UNAVAILABLE);
});

it('fails closed after the timeout', async () => {
  const checkLeaf = await createLeafCheck([() => new Promise(() => {})], 50);

  await expect(checkLeaf()).rejects.toMatchObject(UNAVAILABLE);
});

it("ignores the outage of another issuer's URL", async () => {
  const checkLeaf = await createLeafCheck([() => Promise.reject(new Error('Outage')), createList]);

  await expect(checkLeaf()).resolves.toBeUndefined();
});

it('finds a serial number at the end of 4,000 entries', async () => {
  const otherSerialNumbers = Array.from({ length: 3999 }, (_value, index) => (index + 1).toString(16));
  const list = await createList({ serialNumbersHex: [...otherSerialNumbers, LEAF_SERIAL_NUMBER_HEX] });
  const checkLeaf = await createLeafCheck([() => list]);

  await expect(checkLeaf()).rejects.toMatchObject(REVOKED);
});

it('requests the CRL once within a minute', async () => {
  const handler = vi.fn(createList);
  const checkLeaf = await createLeafCheck([handler]);

  await Promise.all([checkLeaf(), checkLeaf()]);
  await checkLeaf();

  expect(handler).toHaveBeenCalledTimes(1);
});

it('detects a new revocation after a minute', async () => {
  const handler = vi.fn(createList);
  const checkLeaf = await createLeafCheck([handler]);
  await checkLeaf();

  handler.mockResolvedValue(await createList({ serialNumbersHex: [LEAF_SERIAL_NUMBER_HEX] }));
  vi.setSystemTime(Date.now() + 60_000);

  await expect(checkLeaf()).rejects.toMatchObject(REVOKED);
});

it('does not cache a failed request', async () => {
  const checkLeaf = await createLeafCheck([vi.fn(createList).mockRejectedValueOnce(new Error('Outage'))]);
  await expect(checkLeaf()).rejects.toMatchObject(UNAVAILABLE);

  await expect(checkLeaf()).resolves.toBeUndefined();
});
