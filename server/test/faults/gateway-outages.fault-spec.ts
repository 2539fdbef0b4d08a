import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { getRelativeDate } from '../../dev/fixtures/history.js';
import { createMedicalPolicy } from '../../dev/fixtures/insurance-contracts.js';
import { createPolicyLoan } from '../../dev/fixtures/loan-contracts.js';
import { CryptoService } from '../../src/common/crypto/crypto.service.js';
import { ExchangeRate } from '../../src/exchange-rates/exchange-rate.entity.js';
import { enqueueJob } from '../../src/jobs/enqueue-job.js';
import { BANK, getOverview, postConsent } from '../support/assets.js';
import { addCertificate, registerCertificate } from '../support/certificates.js';
import { createApproval, getClaim, postDecision, submitClaim } from '../support/claims.js';
import { postDeletion } from '../support/deletion-requests.js';
import { createPerson, PIN, postPin, requestSmsCode } from '../support/members.js';
import { listSmsTexts } from '../support/notifications.js';
import { createPayer, postPayment, postQuote } from '../support/payments.js';
import { api, app, database, setServerUrl } from '../support/stack.js';
import { createSignedInStaff } from '../support/staff.js';
import { type Cluster, startCluster } from './support/cluster.js';
import { MAX_FAULT_COUNT } from './support/fault-injection.js';

const GATEWAY_TIMEOUT_MS = 3000;
const JOB_TIMEOUT_MS = 10_000;
/** Enough stalled jobs to occupy every worker of both processes for longer than JOB_TIMEOUT_MS. */
const BACKLOG_JOB_COUNT = 400;
const ROUTES_BY_GATEWAY = {
  sms: ['POST /sms'],
  identity: ['POST /identity'],
  core: ['GET /core', 'POST /core', 'PUT /core'],
  certificateProvider: ['GET /certificate-provider', 'POST /certificate-provider'],
  revocationList: ['GET /pki'],
  myData: ['GET /mydata', 'POST /mydata'],
  exchangeRates: ['GET /exchange-rates'],
};

/** A process caches their lists, so only a new one is sure to call them. */
const CACHED_GATEWAYS = ['revocationList', 'myData'];

let cluster: Cluster;

beforeAll(async () => {
  cluster = await startCluster({ GATEWAY_TIMEOUT_MS: String(GATEWAY_TIMEOUT_MS) });
});

afterEach(async () => {
  cluster.faults.length = 0;
  await database.query("SELECT graphile_worker.remove_job(key) FROM graphile_worker.jobs WHERE key LIKE '%:backlog:%'");
});

afterAll(() => cluster?.stopCluster());

async function getResult(request) {
  const { body } = await request;
  return body.code ?? 'ok';
}

function waitForResult(isFinished: () => boolean | Promise<boolean>) {
  return vi.waitUntil(isFinished, { timeout: JOB_TIMEOUT_MS, interval: 200 }).then(
    () => 'ok',
    () => 'delayed',
  );
}

async function arrangeFeatures() {
  const createCustomer = () => createPayer(createMedicalPolicy(), createPolicyLoan());
  const member = await addCertificate(await createCustomer());
  return {
    member,
    requester: await createCustomer(),
    recipient: await createCustomer(),
    reviewer: await createSignedInStaff(),
    claimId: await submitClaim(member, { accidentDate: getRelativeDate({ days: -3 }) }),
    smsCode: await requestSmsCode(createPerson()),
  };
}

/** Each returns `ok`, an error code, a transaction's state, or `delayed` for a job that did not finish. */
const FEATURES = {
  sendCode: () => getResult(api.post('/join/sms').send(createPerson())),
  verifyIdentity: ({ smsCode }) => getResult(api.post('/join/verify').send(smsCode)),
  signIn: ({ member }) => getResult(postPin(member, PIN)),
  readContracts: ({ member }) => getResult(member.get('/contracts')),
  readAssets: ({ member }) => getResult(member.get('/assets')),
  readRates: ({ member }) => getResult(member.get('/exchange-rates')),
  readCulture: () => getResult(api.get('/culture?language=ko')),
  requestQuote: ({ requester }) => getResult(postQuote(requester, { contractId: requester.contractIds[1] })),
  async sendPayment({ member }) {
    const { body } = await postPayment(member, { contractId: member.contractIds[1] });
    return body.state === 'done' ? 'ok' : (body.code ?? body.state);
  },
  requestApproval: ({ member }) =>
    getResult(api.post('/auth/cert/requests').send({ providerCode: 'moa', person: member.person })),
  registerCertificate: ({ member }) => getResult(registerCertificate(member)),
  async linkInstitution({ member }) {
    const result = await getResult(postConsent(member, [BANK]));
    const isActive = async () => (await getOverview(member)).connections[0].state === 'active';
    return result === 'ok' ? waitForResult(isActive) : result;
  },
  async payClaim({ member, reviewer, claimId }) {
    await postDecision(reviewer, claimId, createApproval());
    return waitForResult(async () => (await getClaim(member, claimId)).state === 'paid');
  },
  async deleteData({ requester }) {
    await postDeletion(requester);
    return waitForResult(async () => (await requester.get('/deletion-requests')).body.items[0].state === 'done');
  },
  async sendNotice({ recipient }) {
    const previousCount = listSmsTexts(recipient).length;
    await recipient.post('/account-freeze');
    return waitForResult(() => listSmsTexts(recipient).length > previousCount);
  },
};

/** Adds jobs that call the gateway, as the other members' work would during an outage. */
async function enqueueBacklog(gateway: string, { userId }) {
  const encryptedTokens = app.get(CryptoService).encryptText(JSON.stringify({ accessToken: 'a', refreshToken: 'r' }));
  const backlogsByGateway = {
    sms: { name: 'send_notification_sms', payload: { userId, text: 'Backlog' } },
    core: { name: 'sync_contracts', payload: { userId } },
    myData: { name: 'revoke_mydata_tokens', payload: { institutionCode: BANK, encryptedTokens } },
    exchangeRates: { name: 'refresh_exchange_rates', payload: {}, jobCount: 1 },
  };
  const { name, payload, jobCount = BACKLOG_JOB_COUNT } = backlogsByGateway[gateway] ?? { jobCount: 0 };
  // The rate job calls its gateway only for dates after the stored rates.
  await database.updateAll(ExchangeRate, { rateDate: getRelativeDate({ days: -7 }) });
  await database.transaction(async (manager) => {
    for (let index = 0; index < jobCount; index++) {
      await enqueueJob(manager, { name, payloadSchema: z.unknown() }, { payload, key: `backlog:${index}` });
    }
  });
}

async function listDegradedFeatures(context) {
  const entries = await Promise.all(
    Object.entries(FEATURES).map(async ([name, useFeature]) => [name, await useFeature(context)]),
  );
  return Object.fromEntries(entries.filter(([, result]) => result !== 'ok'));
}

describe.each([
  ['sms', { sendCode: 'SMS_UNAVAILABLE', sendNotice: 'delayed' }],
  ['identity', { verifyIdentity: 'IDENTITY_SERVICE_UNAVAILABLE' }],
  ['core', { requestQuote: 'CORE_SYSTEM_UNAVAILABLE', sendPayment: 'pending', payClaim: 'delayed' }],
  ['certificateProvider', { requestApproval: 'CERTIFICATE_PROVIDER_UNAVAILABLE' }],
  ['revocationList', { registerCertificate: 'REVOCATION_LIST_UNAVAILABLE' }],
  ['myData', { linkInstitution: 'MYDATA_UNAVAILABLE' }],
  ['exchangeRates', {}],
])('the %s gateway', (gateway, expectedResults) => {
  beforeAll(async () => {
    if (CACHED_GATEWAYS.includes(gateway)) {
      await cluster.replaceServer(0);
    }
    setServerUrl(cluster.servers[0].url);
  });

  it.each(['error', 'delay'] as const)('degrades only its own features in fault mode %s', async (mode) => {
    const context = await arrangeFeatures();
    const faults = ROUTES_BY_GATEWAY[gateway].map((route) => ({ route, mode, remainingCount: MAX_FAULT_COUNT }));
    cluster.faults.push(...faults);
    await enqueueBacklog(gateway, context.member);

    const results = await listDegradedFeatures(context);

    expect(results).toEqual(expectedResults);
    expect(faults.some(({ remainingCount }) => remainingCount < MAX_FAULT_COUNT)).toBe(true);
  });
});
