import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { Asset } from '../../src/assets/asset.entity.js';
import { getCurrentYear } from '../../src/common/dates.js';
import { Connection } from '../../src/connections/connection.entity.js';
import { DeletionRequest } from '../../src/deletion-requests/deletion-request.entity.js';
import { ScheduleItem } from '../../src/schedule/schedule-item.entity.js';
import { User } from '../../src/users/user.entity.js';
import type { FakeServer } from '../fake-server/create-fake-server.js';
import { getRelativeDate } from '../fixtures/history.js';
import { addNetWorthHistory } from '../fixtures/net-worth-history.js';
import { addSampleAssets, linkInstitutions } from '../fixtures/sample-assets.js';
import { getUserId } from './member-lookup.js';

const linkSchema = z.object({ pin: z.string(), institutionCodes: z.array(z.string()) });
const consentSchema = z.object({ institutionCode: z.string(), remainingDayCount: z.int() });
const historySchema = z.object({ dayCount: z.int() });
const contributionSchema = z.object({ ci: z.string(), amountKrw: z.string() });
const birthDateSchema = z.object({ birthDate: z.iso.date() });

/** Lets a test in another process arrange and inspect a member's assets. Each route takes the member's `ci`. */
export function addAssetControlRoutes({ server, state }: FakeServer, getApp: () => INestApplicationContext): void {
  server.post('/test/connections', async ({ body }) => {
    const { pin, institutionCodes } = linkSchema.parse(body);
    await linkInstitutions(getApp(), { userId: await getUserId(getApp(), body), pin }, institutionCodes);
    return {};
  });

  server.post('/test/consent-ends', async ({ body }) => {
    const { institutionCode, remainingDayCount } = consentSchema.parse(body);
    const filter = { userId: await getUserId(getApp(), body), institutionCode };
    await getApp()
      .get(DataSource)
      .manager.update(Connection, filter, { consentUntil: getRelativeDate({ days: remainingDayCount }) });
    return {};
  });

  server.post('/test/sample-assets', async ({ body }) => {
    await addSampleAssets(getApp(), await getUserId(getApp(), body));
    return {};
  });

  server.post('/test/net-worth-history', async ({ body }) => {
    await addNetWorthHistory(getApp(), await getUserId(getApp(), body), historySchema.parse(body).dayCount);
    return {};
  });

  server.post('/test/yearly-contributions', ({ body }) => {
    const { ci, amountKrw } = contributionSchema.parse(body);
    const pensions = state.customersByCi[ci]?.contracts.filter(({ contract }) => contract.type === 'pension') ?? [];
    for (const { contract } of pensions) {
      contract.terms.yearlyContribution = { year: getCurrentYear(), amountKrw };
    }
    return {};
  });

  server.post('/test/birth-dates', async ({ body }) => {
    await getApp()
      .get(DataSource)
      .manager.update(User, { id: await getUserId(getApp(), body) }, birthDateSchema.parse(body));
    return {};
  });

  server.get('/test/personal-data', async ({ query }) => {
    const { manager } = getApp().get(DataSource);
    const userId = await getUserId(getApp(), query);
    const requests = await manager.find(DeletionRequest, { where: { userId }, order: { requestedAt: 'ASC' } });
    return {
      assetCount: await manager.countBy(Asset, { userId }),
      connectionCount: await manager.countBy(Connection, { userId }),
      scheduleItemCount: await manager.countBy(ScheduleItem, { userId }),
      deletionStates: requests.map(({ state }) => state),
    };
  });
}
