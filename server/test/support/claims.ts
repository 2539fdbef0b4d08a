import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createMedicalPolicy } from '../../dev/fixtures/insurance-contracts.js';
import { createPayer } from './payments.js';
import { createSignedInStaff } from './staff.js';

const FRACTURE_BENEFIT = '골절 진단비';

export const MORE_INFO_DECISION = { type: 'more_info', message: '진료비 세부내역서를 보내 주세요.' };
export const REJECTION_DECISION = { type: 'rejected', message: '보장하지 않는 치료예요.' };

export function createImage(width = 60, height = 40, background = 'white') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export const PHOTO = await createImage().jpeg().toBuffer();

/** A member with a medical policy whose FRACTURE_BENEFIT covers 300,000 won. */
export function createPolicyholder() {
  return createPayer(createMedicalPolicy());
}

export function postDraft({ post, contractId, paymentAccountId }, overrides = {}) {
  const fields = { accidentDate: '2027-01-02', treatmentType: 'outpatient', description: '발목을 다쳤어요.' };
  return post('/claims', { contractId, payoutAccountId: paymentAccountId, ...fields, ...overrides });
}

export async function createDraft(member, overrides = {}) {
  const { body } = await postDraft(member, overrides).expect(201);
  return body.id;
}

export function postDocument(member, claimId: string, content: Buffer = PHOTO, query = {}) {
  return member
    .upload(`/claims/${claimId}/documents`, content)
    .query({ uploadId: randomUUID(), fileName: 'bill.jpg', ...query });
}

export function postSubmission(member, claimId: string) {
  return member.post(`/claims/${claimId}/submit`, { consentAccepted: true });
}

export async function submitDocument(member, claimId: string, content: Buffer = PHOTO, query = {}) {
  const { body } = await postDocument(member, claimId, content, query).expect(201);
  await postSubmission(member, claimId).expect(200);
  return body.id;
}

export async function submitClaim(member, overrides = {}) {
  const claimId = await createDraft(member, overrides);
  await submitDocument(member, claimId);
  return claimId;
}

export async function getClaim(member, claimId: string) {
  const { body } = await member.get(`/claims/${claimId}`).expect(200);
  return body;
}

export async function getClaimReview(reviewer, claimId: string) {
  const { body } = await reviewer.get(`/staff/claims/${claimId}`).expect(200);
  return body;
}

export function createApproval(amountKrw = '148500') {
  return { type: 'approved', benefitName: FRACTURE_BENEFIT, amountKrw };
}

/** Returns the version that a decision must name. */
export async function startReview(reviewer, claimId: string) {
  const { version } = await getClaimReview(reviewer, claimId);
  const { body } = await reviewer.post(`/staff/claims/${claimId}/review`, { version }).expect(200);
  return body.version;
}

export async function postDecision(reviewer, claimId: string, decision) {
  const version = await startReview(reviewer, claimId);
  return reviewer.post(`/staff/claims/${claimId}/decision`, { version, decision });
}

export async function createClaimant() {
  const member = await createPolicyholder();
  return { member, claimId: await createDraft(member) };
}

export async function createReviewCase() {
  const member = await createPolicyholder();
  return { member, claimId: await submitClaim(member), reviewer: await createSignedInStaff() };
}

/** The claim is approved for 148,500 won, and its payout job has not run. */
export async function createApprovedClaim() {
  const { member, claimId, reviewer } = await createReviewCase();
  const { body } = await postDecision(reviewer, claimId, createApproval('148500'));
  return { member, claimId, claimNo: body.claimNo };
}
