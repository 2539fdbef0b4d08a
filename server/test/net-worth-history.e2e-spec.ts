import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { addNetWorthHistory } from '../dev/fixtures/net-worth-history.js';
import { ContractSyncState } from '../src/contracts/contract-sync-state.entity.js';
import { NetWorthSnapshot } from '../src/net-worth/net-worth-snapshot.entity.js';
import { NetWorthService } from '../src/net-worth/net-worth.service.js';
import { RECORD_SNAPSHOTS_JOB, SNAPSHOT_BATCH_SIZE } from '../src/net-worth/snapshot-recorder.service.js';
import { User } from '../src/users/user.entity.js';
import { getOverview, postAsset } from './support/assets.js';
import { deleteData } from './support/deletion-requests.js';
import { createMember } from './support/members.js';
import { app, database, runJob, sendInParallel } from './support/stack.js';

async function createMemberWorth(amount: string) {
  const member = await createMember();
  await postAsset(member, { amount }).expect(201);
  return member;
}

function insertSnapshot({ userId }, date: string, netWorthKrw: string) {
  return database.insert(NetWorthSnapshot, { userId, date, netWorthKrw });
}

function listSnapshots({ userId }) {
  return database.findBy(NetWorthSnapshot, { userId });
}

async function countLockWaits() {
  const rows = await database.query(
    "SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length;
}

describe('the history', () => {
  it('is empty for a new member, also after the first snapshot', async () => {
    const member = await createMemberWorth('1000');

    await runJob(RECORD_SNAPSHOTS_JOB);

    expect((await getOverview(member)).monthHistory).toEqual({ points: [], change: null });
  });

  it('runs from a month ago to the live figure', async () => {
    const member = await createMemberWorth('1000');
    await insertSnapshot(member, '2026-12-07', '1');
    await insertSnapshot(member, '2026-12-08', '-200');
    await insertSnapshot(member, '2027-01-08', '900');

    expect((await getOverview(member)).monthHistory).toEqual({
      points: [
        { date: '2026-12-08', netWorthKrw: '-200' },
        { date: '2027-01-08', netWorthKrw: '1000' },
      ],
      change: { amountKrw: '1200', startDate: '2026-12-08', coversRange: true },
    });
  });

  it('names its real start when it is shorter than the range', async () => {
    const member = await createMemberWorth('1000');
    await insertSnapshot(member, '2027-01-05', '1500');

    const { change } = (await getOverview(member)).monthHistory;

    expect(change).toEqual({ amountKrw: '-500', startDate: '2027-01-05', coversRange: false });
  });

  it.each([
    ['quarter', '2026-10-08'],
    ['year', '2026-01-08'],
    ['all', '2024-04-13'],
  ])('samples the range %s from %s to today in at most 60 points', async (range, startDate) => {
    const member = await createMemberWorth('1000');
    await addNetWorthHistory(app, member.userId, 1000);

    const { points } = (await member.get(`/assets/history?range=${range}`).expect(200)).body;

    expect([points[0].date, points.at(-1).date]).toEqual([startDate, '2027-01-08']);
    expect(points.length).toBeLessThanOrEqual(60);
  });

  it('refuses an unknown range', async () => {
    await (await createMember()).get('/assets/history?range=week').expect(400);
  });

  it('is removed by a data deletion', async () => {
    const member = await createMember();
    await insertSnapshot(member, '2027-01-05', '1500');

    await deleteData(member);

    expect(await listSnapshots(member)).toEqual([]);
  });
});

describe('the snapshot job', () => {
  it('stores the net worth under the date in Seoul', async () => {
    const member = await createMemberWorth('1000');
    await postAsset(member, { category: 'loan', amount: '1300' });
    vi.setSystemTime('2027-01-08T15:30:00Z');

    await runJob(RECORD_SNAPSHOTS_JOB);

    expect(await listSnapshots(member)).toMatchObject([{ date: '2027-01-09', netWorthKrw: '-300' }]);
  });

  it('keeps only the latest figure of repeated runs', async () => {
    const member = await createMemberWorth('1000');
    await runJob(RECORD_SNAPSHOTS_JOB);
    await postAsset(member, { amount: '500' });

    await sendInParallel(2, () => runJob(RECORD_SNAPSHOTS_JOB));

    expect(await listSnapshots(member)).toMatchObject([{ netWorthKrw: '1500' }]);
  });

  it('skips a member whose contracts were never loaded', async () => {
    const member = await createMemberWorth('1000');
    await database.delete(ContractSyncState, { userId: member.userId });

    await runJob(RECORD_SNAPSHOTS_JOB);

    expect(await listSnapshots(member)).toEqual([]);
  });

  it('skips a closed account', async () => {
    const member = await createMember();
    await deleteData(member, { closesAccount: true });

    await runJob(RECORD_SNAPSHOTS_JOB);

    expect(await listSnapshots(member)).toEqual([]);
  });

  it('keeps no figure that it read just before a data deletion', async () => {
    const member = await createMemberWorth('1000');
    const service = app.get(NetWorthService);
    const listItems = service.listItems.bind(service);
    let deletion;
    const spy = vi.spyOn(service, 'listItems').mockImplementation(async (userId) => {
      const items = await listItems(userId);
      if (userId === member.userId) {
        deletion = deleteData(member);
        await vi.waitUntil(countLockWaits, { timeout: 10_000 });
      }
      return items;
    });
    onTestFinished(() => spy.mockRestore());

    await runJob(RECORD_SNAPSHOTS_JOB);
    await deletion;

    expect(await listSnapshots(member)).toEqual([]);
  });

  it('continues after a member whose calculation fails', async () => {
    const members = [await createMember(), await createMember()];
    const [, laterMember] = members.toSorted((left, right) => left.userId.localeCompare(right.userId));
    const spy = vi.spyOn(app.get(NetWorthService), 'listItems').mockRejectedValueOnce(new Error('Query timeout'));
    onTestFinished(() => spy.mockRestore());

    await runJob(RECORD_SNAPSHOTS_JOB);

    expect(await listSnapshots(laterMember)).toHaveLength(1);
  });

  it('reaches a member after the first batch', async () => {
    const member = await createMemberWorth('1000');
    const user = await database.findOneByOrFail(User, { id: member.userId });
    const earlierUsers = Array.from({ length: SNAPSHOT_BATCH_SIZE }, () => {
      const id = `00000000${randomUUID().slice(8)}`;
      return { ...user, id, ciHash: id };
    });
    await database.createQueryBuilder().insert().into(User, Object.keys(user)).values(earlierUsers).execute();

    await runJob(RECORD_SNAPSHOTS_JOB);

    expect(await listSnapshots(member)).toHaveLength(1);
  });
});
