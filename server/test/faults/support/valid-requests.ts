import { randomBytes, randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { getRelativeDate } from '../../../dev/fixtures/history.js';
import { createMedicalPolicy } from '../../../dev/fixtures/insurance-contracts.js';
import { createPolicyLoan } from '../../../dev/fixtures/loan-contracts.js';
import { Claim } from '../../../src/claims/claim.entity.js';
import { getToday } from '../../../src/common/dates.js';
import { BANK, postAsset, postConsent } from '../../support/assets.js';
import { addCertificate, getCertificateId, registerCertificate } from '../../support/certificates.js';
import {
  createApproval,
  createDraft,
  PHOTO,
  postDecision,
  postDocument,
  startReview,
  submitClaim,
  submitDocument,
} from '../../support/claims.js';
import { createItem } from '../../support/culture.js';
import { postDeletion } from '../../support/deletion-requests.js';
import { postIrpDraft, submitIrpApplication } from '../../support/irp.js';
import { addDevice, PIN, requestSmsCode, verifyIdentity } from '../../support/members.js';
import { requestDepositCode } from '../../support/payment-accounts.js';
import { createPayer, postPayment } from '../../support/payments.js';
import { authorizeRegistration, startRegistration } from '../../support/security-devices.js';
import { api, database } from '../../support/stack.js';
import { createEmail, createStaffAccount } from '../../support/staff.js';

const ACCIDENT_DATE = getRelativeDate({ days: -3 });

/** Values that the schemas alone cannot supply, by field name. */
const FIELD_VALUES = {
  accidentDate: ACCIDENT_DATE,
  accountNumber: '110234567890',
  additionalContractIds: [],
  amount: '1000',
  amountKrw: '10000',
  appVersion: '1.0.0',
  bankCode: '901',
  code: '123456',
  currency: 'KRW',
  currentPin: PIN,
  cursor: null,
  dueDate: null,
  feeKrw: '0',
  institutionCodes: [BANK],
  month: getToday().slice(0, 7),
  monthlyKrw: '300000',
  newPin: '975310',
  password: 'a long enough password',
  pin: PIN,
  providerCode: 'moa',
  publicPensionMonthlyKrw: '0',
  targetAge: 65,
  targetMonthlyKrw: '3000000',
};

async function getId(request) {
  const { body } = await request;
  return body.id ?? body.items[0].id;
}

async function createClaimDraft({ member }) {
  const id = await createDraft(member, { accidentDate: ACCIDENT_DATE });
  return { id, documentId: await getId(postDocument(member, id)), contractId: member.contractId };
}

async function createCertificate({ member }) {
  await registerCertificate(await addCertificate(member));
  return { id: await getCertificateId(member) };
}

async function createWaitingClosure({ member }) {
  await submitClaim(member, { accidentDate: ACCIDENT_DATE });
  return { id: await getId(postDeletion(member, { closesAccount: true })) };
}

async function createRefusedPayout({ member, staff }) {
  const id = await submitClaim(member, { accidentDate: ACCIDENT_DATE });
  member.customer.accounts = [];
  await postDecision(staff, id, createApproval());
  await vi.waitUntil(() => database.existsBy(Claim, { id, isPayoutRefused: true }), 30_000);
  return { id, kind: 'refused_payout' };
}

async function createCultureItem({ staff }) {
  const { id } = await createItem(staff, { title: randomUUID(), publishDate: getToday() });
  const { body: item } = await staff.upload(`/staff/culture/${id}/image`, PHOTO);
  return { id, cultureItemId: id, version: item.version, kind: 'book' };
}

async function createCoverImage(actors) {
  const { id } = await createCultureItem(actors);
  const { body: item } = await actors.staff.get(`/staff/culture/${id}`);
  return { id: item.imageId };
}

/** The first entry whose pattern matches an operation's path creates its resources, and returns their field values. */
const RESOURCE_FACTORIES: [RegExp, (actors) => Promise<object>][] = [
  [/^\/devices/, async ({ member }) => ({ id: await getId((await addDevice(member)).get('/devices')) })],
  [/^\/notifications/, async ({ member }) => ({ id: await getId((await addDevice(member)).get('/notifications')) })],
  [/^\/contracts/, async ({ member }) => ({ id: member.contractId })],
  [
    /^\/transactions\/\{id\}/,
    async ({ member }) => ({ id: await getId(postPayment(member, { contractId: member.contractIds[1] })) }),
  ],
  [/^\/transactions/, async ({ member }) => ({ contractId: member.contractIds[1], kind: 'repayment' })],
  [/^\/join\/verify/, ({ member }) => requestSmsCode(member.person)],
  [/^\/join\/|^\/auth\/(devices|pin-reset)|^\/account-freeze\/lift/, ({ member }) => verifyIdentity(member.person)],
  [
    /^\/auth\/cert\/requests\/poll/,
    async ({ member }) =>
      (await api.post('/auth/cert/requests').send({ providerCode: 'moa', person: member.person })).body,
  ],
  [/^\/payment-accounts$/, ({ member }) => requestDepositCode(member)],
  [/^\/security-devices\/registration\/verify/, async ({ member }) => (await startRegistration(member)).body],
  [
    /^\/security-devices\/registration\//,
    async ({ member }) => {
      await authorizeRegistration(member);
      return (await member.post('/security-devices/registration/otp')).body;
    },
  ],
  [/^\/certificates\/\{id\}/, createCertificate],
  [/^\/deletion-requests\/\{id\}/, createWaitingClosure],
  [/^\/claims/, createClaimDraft],
  [/^\/assets/, async ({ member }) => ({ id: await getId(postAsset(member)) })],
  [/^\/connections\/\{id\}/, async ({ member }) => ({ id: await getId(postConsent(member)) })],
  [
    /^\/irp\/\{id\}/,
    async ({ member }) => {
      const id = await getId(postIrpDraft(member));
      await member.upload(`/irp/${id}/photo`, PHOTO);
      return { id };
    },
  ],
  [/^\/me\/photo/, async ({ member }) => (await member.upload('/me/photo', PHOTO)).body],
  [
    /^\/schedule/,
    async ({ member }) => ({
      id: await getId(member.post('/schedule', { title: '월세', date: getToday(), repeat: 'none' })),
    }),
  ],
  [/\/culture\/images/, createCoverImage],
  [/^\/bookmarks|\/culture/, createCultureItem],
  [/^\/staff\/accounts\/\{id\}/, async () => ({ id: (await createStaffAccount()).id })],
  [
    /^\/staff\/setup/,
    async ({ staff }) =>
      (await staff.post('/staff/accounts', { email: createEmail(), name: '정하늘', roles: ['editor'] })).body,
  ],
  [
    /^\/staff\/claims/,
    async ({ member, staff }) => {
      const id = await createDraft(member, { accidentDate: ACCIDENT_DATE });
      const documentId = await submitDocument(member, id);
      return { id, documentId, version: await startReview(staff, id), decision: createApproval() };
    },
  ],
  [/^\/staff\/operations\/\{kind\}/, createRefusedPayout],
  [/^\/staff\/irp/, async ({ member }) => ({ id: await submitIrpApplication(member), version: 1 })],
];

/** Creates a member and the resources that `path` refers to. Returns the member and the values by field name. */
export async function arrangeOperation(path: string, staff) {
  const member = await createPayer(createMedicalPolicy(), createPolicyLoan());
  const createResources = RESOURCE_FACTORIES.find(([pattern]) => pattern.test(path))?.[1];
  const { person, deviceToken, refreshToken, contractId, paymentAccountId } = member;
  const fieldValues = {
    ...FIELD_VALUES,
    ...person,
    deviceToken,
    refreshToken,
    contractId,
    paymentAccountId,
    payoutAccountId: paymentAccountId,
    ...(await createResources?.({ member, staff })),
  };
  return { member, fieldValues };
}

/** Creates a value that satisfies an OpenAPI schema. A field whose value is null is left out. */
export function createValidValue(schema, fieldValues, schemasByName) {
  const createValue = (childSchema) => createValidValue(childSchema, fieldValues, schemasByName);
  if (schema.$ref) {
    return createValue(schemasByName[schema.$ref.split('/').at(-1)]);
  }
  const [variant] = schema.anyOf ?? schema.oneOf ?? [];
  if (variant) {
    return createValue(variant);
  }
  if (schema.properties) {
    const fields = Object.entries(schema.properties).map(([name, fieldSchema]) => [
      name,
      name in fieldValues ? (fieldValues[name] ?? undefined) : createValue(fieldSchema),
    ]);
    return Object.fromEntries(fields);
  }
  return schema.items ? [createValue(schema.items)] : createScalar(schema);
}

function createScalar(schema) {
  const text = 'a'.repeat(schema.minLength ?? 1);
  const valuesByFormat = {
    uuid: randomUUID(),
    date: getToday(),
    email: createEmail(),
    base64: randomBytes(32).toString('base64'),
    base64url: randomBytes(32).toString('base64url'),
  };
  const valuesByType = { boolean: false, integer: 1, number: 1 };
  const format = schema.format ?? (schema.allOf && 'date');
  return schema.const ?? schema.enum?.[0] ?? valuesByFormat[format] ?? valuesByType[schema.type] ?? text;
}
