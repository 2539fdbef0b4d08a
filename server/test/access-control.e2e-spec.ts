import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import memberApi from '../openapi.json' with { type: 'json' };
import staffApi from '../staff-openapi.json' with { type: 'json' };
import { postAsset, postConsent } from './support/assets.js';
import { createDraft, createPolicyholder, PHOTO, postDocument, postDraft } from './support/claims.js';
import { postIrpDraft } from './support/irp.js';
import { addDevice, createMember } from './support/members.js';
import { fillPath, listProtectedRoutes } from './support/routes.js';
import { api, TEST_START_TIME } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

/** Passes the validation of every route that takes an id. */
const VALID_BODY = {
  consentAccepted: true,
  payoutAccountId: randomUUID(),
  category: 'other',
  name: '금',
  amount: '1',
  currency: 'KRW',
  title: '월세',
  date: '2027-01-31',
  repeat: 'none',
};

async function createOwnedIds() {
  const owner = await addDevice(await createPolicyholder());
  const claimId = await createDraft(owner);
  const { body: document } = await postDocument(owner, claimId);
  const { body: application } = await postIrpDraft(owner);
  await owner.upload(`/irp/${application.id}/photo`, PHOTO);
  const { body: notifications } = await owner.get('/notifications');
  const { body: asset } = await postAsset(owner);
  const { body: scheduleItem } = await owner.post('/schedule', VALID_BODY);
  const { body: connections } = await postConsent(owner);
  return {
    assets: { id: asset.id },
    schedule: { id: scheduleItem.id },
    connections: { id: connections.items[0].id },
    claims: { id: claimId, documentId: document.id },
    irp: { id: application.id },
    notifications: { id: notifications.items[0].id },
  };
}

const MEMBER_ROUTES = listProtectedRoutes(memberApi);
const STAFF_ROUTES = listProtectedRoutes(staffApi);

describe("another member's id", () => {
  let idsByResource;

  beforeAll(async () => {
    vi.setSystemTime(TEST_START_TIME);
    idsByResource = await createOwnedIds();
  });

  it.each(
    MEMBER_ROUTES.filter(({ path }) => /^\/(assets|claims|connections|irp|notifications|schedule)\/\{id\}/.test(path)),
  )('$method $path answers 404', async ({ method, path, isUpload }) => {
    const url = fillPath(path, idsByResource[path.split('/')[1]]);
    const member = await createMember();

    const { status } = await (isUpload
      ? member.upload(url, PHOTO).query({ uploadId: randomUUID(), fileName: 'bill.jpg' })
      : member[method](url, VALID_BODY));

    expect(status).toBe(404);
  });

  it.each(['contractId', 'paymentAccountId'])('as the %s of a claim answers 404', async (field) => {
    const owner = await createPolicyholder();

    expect((await postDraft({ ...(await createPolicyholder()), [field]: owner[field] })).status).toBe(404);
  });

  it('as the account of an IRP application answers 404', async () => {
    const { paymentAccountId } = await createPolicyholder();

    expect((await postIrpDraft(await createPolicyholder(), { paymentAccountId })).status).toBe(404);
  });
});

describe('separation of member and staff credentials', () => {
  it.each(STAFF_ROUTES)('$method $path refuses a member token', async ({ method, path }) => {
    const { accessToken } = await createMember();

    const { status } = await api[method](fillPath(path))
      .auth(accessToken, { type: 'bearer' })
      .set('Cookie', `ondam_staff_session=${accessToken}`);

    expect(status).toBe(401);
  });

  it('every member route refuses a staff session', async () => {
    const { cookie } = await createSignedInStaff(['reviewer', 'editor', 'admin']);
    const [, token] = cookie.split('=');

    const responses = await Promise.all(
      MEMBER_ROUTES.map(({ method, path }) =>
        api[method](fillPath(path)).auth(token, { type: 'bearer' }).set('Cookie', cookie),
      ),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([401]));
  });
});

describe('staff roles', () => {
  it.each([
    ['reviewer', /^\/staff\/(claims|irp)/, ['editor', 'admin']],
    ['editor', /^\/staff\/culture/, ['reviewer', 'admin']],
    ['admin', /^\/staff\/(accounts|audit-log|operations)/, ['editor', 'reviewer']],
  ])('refuses the routes of the %s role to the other roles', async (_role, pathPattern, otherRoles) => {
    const staff = await createSignedInStaff(otherRoles);
    const routes = STAFF_ROUTES.filter(({ path }) => pathPattern.test(path));

    const responses = await Promise.all(routes.map(({ method, path }) => staff[method](fillPath(path))));

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([403]));
  });
});
