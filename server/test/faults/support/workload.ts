import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { vi } from 'vitest';
import { getRelativeDate } from '../../../dev/fixtures/history.js';
import { createMedicalPolicy } from '../../../dev/fixtures/insurance-contracts.js';
import { createPolicyLoan } from '../../../dev/fixtures/loan-contracts.js';
import { Connection } from '../../../src/connections/connection.entity.js';
import { postAsset, postConsent } from '../../support/assets.js';
import { createApproval, startReview, submitClaim } from '../../support/claims.js';
import { postDeletion } from '../../support/deletion-requests.js';
import { postIrpDecision, submitIrpApplication } from '../../support/irp.js';
import { createMember } from '../../support/members.js';
import { createPayer, overrideContract, postPayment } from '../../support/payments.js';
import { database } from '../../support/stack.js';
import { createSignedInStaff } from '../../support/staff.js';
import { createRandom, shuffleItems } from './random.js';

export const PAYER_COUNT = 100;
export const DELETION_COUNT = 40;
export const PAYOUT_KRW = 148_500;
const LOAN_COUNT_PER_PAYER = 10;
const PAYMENT_COUNT_PER_LOAN = 2;
export const PAYMENT_COUNT = PAYER_COUNT * LOAN_COUNT_PER_PAYER * PAYMENT_COUNT_PER_LOAN;

const DUPLICATE_RATE = 0.1;
const PENDING_RETRY_DELAY_MS = 3000;
const MAX_PENDING_RETRY_COUNT = 100;

export type Workload = Awaited<ReturnType<typeof createWorkload>>;

/** Each payer has loans, and a claim and an IRP application that await a decision. Each requester has data to delete. */
export async function createWorkload() {
  const reviewer = await createSignedInStaff();
  const payers = [];
  for (let index = 0; index < PAYER_COUNT; index++) {
    const payer = await createPayer(createMedicalPolicy(), ...createLoans());
    const claimId = await submitClaim(payer, { accidentDate: getRelativeDate({ days: -3 }) });
    const claimVersion = await startReview(reviewer, claimId);
    payers.push({ ...payer, claimId, claimVersion, applicationId: await submitIrpApplication(payer) });
  }

  const requesters = [];
  for (let index = 0; index < DELETION_COUNT; index++) {
    const member = await createMember();
    await postAsset(member).expect(201);
    await postConsent(member).expect(201);
    requesters.push({ ...member, closesAccount: index % 2 === 0 });
  }
  await vi.waitUntil(async () => (await database.countBy(Connection, { state: 'active' })) === DELETION_COUNT, 30_000);
  return { reviewer, payers, requesters };
}

/** Sends all requests in a random order, and calls `onPayment` with the responses to each payment. */
export async function runWorkload({ reviewer, payers, requesters }: Workload, sendRequest, onPayment) {
  const getRandom = createRandom('workload');
  const loanTasks = payers.flatMap((payer) =>
    payer.contractIds.slice(1).map((contractId) => {
      const payments = Array.from({ length: PAYMENT_COUNT_PER_LOAN }, () => createPayment(contractId, getRandom));
      return async () => {
        for (const payment of payments) {
          onPayment(await sendPayment(payer, payment, sendRequest));
        }
      };
    }),
  );
  const decision = createApproval(String(PAYOUT_KRW));
  const otherRequests = [
    ...payers.flatMap((payer) => [
      () => reviewer.post(`/staff/claims/${payer.claimId}/decision`, { version: payer.claimVersion, decision }),
      () => postIrpDecision(reviewer, payer.applicationId),
      () => postConsent(payer),
    ]),
    ...requesters.map((requester) => () => postDeletion(requester, { closesAccount: requester.closesAccount })),
  ];

  const tasks = [...loanTasks, ...otherRequests.map((createRequest) => () => sendRequest(createRequest))];
  await Promise.all(shuffleItems(tasks, getRandom).map((runTask) => runTask()));
}

function createLoans() {
  return Array.from({ length: LOAN_COUNT_PER_PAYER }, (_, index) => ({
    ...overrideContract(createPolicyLoan(), { contractNo: `2510-0931-${1000 + index}`, balanceKrw: '5000000' }),
    history: [],
  }));
}

/** A payer's amounts add up to about the account's balance, so the core system refuses some of them. */
function createPayment(contractId: string, getRandom: () => number) {
  return {
    fields: { contractId, amountKrw: String(10_000 + Math.floor(getRandom() * 980_000)) },
    idempotencyKey: randomUUID(),
    requestCount: getRandom() < DUPLICATE_RATE ? 2 : 1,
  };
}

/** Waits while the loan's previous payment is pending. */
async function sendPayment(payer, { fields, idempotencyKey, requestCount }, sendRequest) {
  for (let retryIndex = 0; retryIndex < MAX_PENDING_RETRY_COUNT; retryIndex++) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, () => sendRequest(() => postPayment(payer, fields, idempotencyKey))),
    );
    if (responses.every(({ body }) => body.code !== 'TRANSACTION_ALREADY_PENDING')) {
      return responses.map(({ body }) => body);
    }
    await setTimeout(PENDING_RETRY_DELAY_MS);
  }
  throw new Error(`contractId ${fields.contractId} is still pending after ${MAX_PENDING_RETRY_COUNT} retries`);
}
