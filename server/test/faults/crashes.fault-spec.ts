import { In, IsNull, Not } from 'typeorm';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { Asset } from '../../src/assets/asset.entity.js';
import { Claim } from '../../src/claims/claim.entity.js';
import { Connection } from '../../src/connections/connection.entity.js';
import { Contract } from '../../src/contracts/contract.entity.js';
import { DeletionRequest } from '../../src/deletion-requests/deletion-request.entity.js';
import { IrpApplication } from '../../src/irp/irp-application.entity.js';
import { Transaction } from '../../src/transactions/transaction.entity.js';
import { User } from '../../src/users/user.entity.js';
import { getInstitutionAccount } from '../support/assets.js';
import { createClient, PIN, postPin } from '../support/members.js';
import { database, setServerUrl } from '../support/stack.js';
import { type Cluster, startCluster } from './support/cluster.js';
import { dropDatabaseConnections, injectRandomFaults, killProcesses } from './support/fault-injection.js';
import { createRetryingClient } from './support/retrying-client.js';
import {
  createWorkload,
  DELETION_COUNT,
  PAYER_COUNT,
  PAYMENT_COUNT,
  PAYOUT_KRW,
  runWorkload,
  type Workload,
} from './support/workload.js';

const FAULT_RATE = 0.2;
const RECOVERY_OPTIONS = { timeout: 200_000, interval: 1000 };
const INITIAL_ACCOUNT_BALANCE_KRW = 10_000_000;
const BANK_ASSET_COUNT = 3;

let cluster: Cluster;
let workload: Workload;
let report: Awaited<ReturnType<typeof runWorkloadUnderFaults>>;
const responsesByPayment = [];

async function runWorkloadUnderFaults() {
  const { sendRequest, retryCountsByCause } = createRetryingClient(cluster);
  const faultCountsByMode = injectRandomFaults(cluster, FAULT_RATE);
  const abortController = new AbortController();
  const kills = killProcesses(cluster, abortController.signal);
  let droppedConnectionCount = Promise.resolve(0);
  try {
    await runWorkload(workload, sendRequest, (responses) => {
      if (responsesByPayment.push(responses) === PAYMENT_COUNT / 4) {
        droppedConnectionCount = dropDatabaseConnections();
      }
    });
  } finally {
    abortController.abort();
    await kills;
    cluster.faults.length = 0;
  }
  return {
    ...(await kills),
    droppedConnectionCount: await droppedConnectionCount,
    faultCountsByMode,
    retryCountsByCause,
  };
}

/** The scheduled jobs are left out, because they keep coming. */
async function countUnfinishedWork() {
  const [{ jobCount }] = await database.query(
    `SELECT count(*)::int AS "jobCount" FROM graphile_worker.jobs WHERE key IS DISTINCT FROM task_identifier`,
  );
  return {
    jobCount,
    transactionCount: await database.countBy(Transaction, { state: 'pending' }),
    syncCount: await database.countBy(Connection, { syncId: Not(IsNull()) }),
    deletionCount: await database.countBy(DeletionRequest, { state: 'received' }),
  };
}

async function waitForRecovery() {
  const expectedCounts = { jobCount: 0, transactionCount: 0, syncCount: 0, deletionCount: 0 };
  await vi.waitFor(async () => expect(await countUnfinishedWork()).toEqual(expectedCounts), RECOVERY_OPTIONS);
}

function listLedgerEntries(kind: string) {
  return workload.payers
    .flatMap(({ customer }) => customer.contracts.flatMap(({ history }) => history))
    .filter((entry) => entry.kind === kind && entry.transactionId);
}

function summarizeEntries(entries) {
  return entries.map(({ id, transactionId = id, amountKrw }) => `${transactionId}: ${amountKrw}`).sort();
}

function listUserIds(members) {
  return In(members.map(({ userId }) => userId));
}

beforeAll(async () => {
  cluster = await startCluster({ GATEWAY_TIMEOUT_MS: '1000' });
  workload = await createWorkload();
  const startedAt = Date.now();
  report = await runWorkloadUnderFaults();
  const faultsEndedAt = Date.now();
  console.log({ ...report, workloadMs: faultsEndedAt - startedAt });
  await waitForRecovery();
  console.log({ recoveryMs: Date.now() - faultsEndedAt });
});

afterAll(() => cluster?.stopCluster());

describe('the injected faults', () => {
  it('include every gateway fault mode', () => {
    expect(Math.min(...Object.values(report.faultCountsByMode))).toBeGreaterThan(100);
  });

  it('include kills that interrupt requests', () => {
    expect(report.killCount).toBeGreaterThan(5);
    expect(report.retryCountsByCause.NETWORK_ERROR).toBeGreaterThan(5);
  });

  it('include dropped database connections', () => {
    expect(report.droppedConnectionCount).toBeGreaterThan(5);
  });

  it('crash no process', () => {
    expect(report.crashCount + cluster.servers.filter((server) => !server.isRunning()).length).toBe(0);
  });

  it('cause no internal error', () => {
    expect(report.retryCountsByCause).not.toHaveProperty('INTERNAL_ERROR');
  });
});

describe('payments', () => {
  it('create one transaction for each idempotency key', async () => {
    const transactions = await database.findBy(Transaction, { kind: 'repayment' });

    const answeredIds = new Set(responsesByPayment.flat().map(({ id, code }) => id ?? code));

    expect(answeredIds).toEqual(new Set(transactions.map(({ id }) => id)));
    expect(transactions).toHaveLength(PAYMENT_COUNT);
  });

  it('include replayed, pending and refused ones', async () => {
    const responses = responsesByPayment.flat();

    expect(responses).toContainEqual(expect.objectContaining({ isReplay: true }));
    expect(responses).toContainEqual(expect.objectContaining({ state: 'pending' }));
    expect(await database.countBy(Transaction, { state: 'failed' })).toBeGreaterThan(0);
  });

  it('have one debit if done and none otherwise', async () => {
    const doneTransactions = await database.findBy(Transaction, { kind: 'repayment', state: 'done' });

    expect(summarizeEntries(listLedgerEntries('repayment'))).toEqual(summarizeEntries(doneTransactions));
    expect(doneTransactions.length).toBeGreaterThan(PAYMENT_COUNT / 2);
  });

  it("leave each contract with the core system's balance", async () => {
    const getBalances = (contracts) => contracts.map(({ contractNo, balanceKrw }) => `${contractNo}: ${balanceKrw}`);

    for (const { userId, customer } of workload.payers) {
      const coreBalances = getBalances(customer.contracts.map(({ contract }) => contract));
      expect(getBalances(await database.findBy(Contract, { userId })).sort()).toEqual(coreBalances.sort());
    }
  });

  it('change each bank account by its done payments and its payout', async () => {
    for (const { userId, bankAccount } of workload.payers) {
      const repayments = await database.findBy(Transaction, { userId, kind: 'repayment', state: 'done' });
      const repaidKrw = repayments.reduce((sum, { amountKrw }) => sum + Number(amountKrw), 0);
      expect(Number(bankAccount.balanceKrw)).toBe(INITIAL_ACCOUNT_BALANCE_KRW - repaidKrw + PAYOUT_KRW);
    }
  });
});

describe('approvals', () => {
  it('pay every claim', async () => {
    expect(await database.countBy(Claim, { state: 'paid' })).toBe(PAYER_COUNT);
  });

  it('credit each payout once', async () => {
    const payouts = await database.findBy(Transaction, { kind: 'payout', claimId: Not(IsNull()) });

    expect(summarizeEntries(listLedgerEntries('payout'))).toEqual(summarizeEntries(payouts));
    expect(payouts).toHaveLength(PAYER_COUNT);
  });

  it('open one contract for each IRP application', async () => {
    const contractCounts = workload.payers.map(
      ({ customer, contractIds }) => customer.contracts.length - contractIds.length,
    );

    expect(new Set(contractCounts)).toEqual(new Set([1]));
    expect(await database.countBy(IrpApplication, { contractId: Not(IsNull()) })).toBe(PAYER_COUNT);
  });
});

describe('syncs', () => {
  async function listSyncResults() {
    const connections = await database.findBy(Connection, { userId: listUserIds(workload.payers) });
    return Promise.all(
      connections.map(async ({ id, state }) => `${state}: ${await database.countBy(Asset, { connectionId: id })}`),
    );
  }

  it('store all holdings or none', async () => {
    expect(new Set(await listSyncResults())).toEqual(new Set([`active: ${BANK_ASSET_COUNT}`, 'error: 0']));
  });

  it('succeed when the members retry', async () => {
    setServerUrl(cluster.servers[0].url);

    for (const payer of workload.payers) {
      // On a slow machine, the first access token has expired by now.
      const { body: tokens } = await postPin(payer, PIN);
      await createClient(tokens.accessToken).post('/connections/sync').expect(202);
    }

    await waitForRecovery();
    expect(await listSyncResults()).toEqual(Array(PAYER_COUNT).fill(`active: ${BANK_ASSET_COUNT}`));
  });
});

describe('deletions', () => {
  it('remove every asset and connection', async () => {
    const userId = listUserIds(workload.requesters);

    expect(await database.countBy(Asset, { userId })).toBe(0);
    expect(await database.countBy(Connection, { userId })).toBe(0);
  });

  it('revoke every MyData token', () => {
    const refreshTokens = workload.requesters.map((member) => getInstitutionAccount(member).refreshToken);

    expect(refreshTokens).toEqual(Array(DELETION_COUNT).fill(null));
  });

  it('close only the accounts whose member asked for it', async () => {
    const closedUsers = await database.findBy(User, { memberType: Not('member') });

    const expectedIds = workload.requesters.filter(({ closesAccount }) => closesAccount).map(({ userId }) => userId);
    expect(new Set(closedUsers.map(({ id }) => id))).toEqual(new Set(expectedIds));
  });
});
