import { PHOTO } from './claims.js';

export function postIrpDraft({ post, paymentAccountId }, overrides = {}) {
  return post('/irp', {
    employer: '한빛전자',
    isSelfEmployed: false,
    paymentAccountId,
    monthlyKrw: '300000',
    ...overrides,
  });
}

export async function submitIrpApplication(member, overrides = {}) {
  const { body } = await postIrpDraft(member, overrides);
  await member.upload(`/irp/${body.id}/photo`, PHOTO);
  await member.post(`/irp/${body.id}/submit`).expect(200);
  return body.id;
}

export async function getLatestIrpApplication(member) {
  const { body } = await member.get('/irp').expect(200);
  return body.items[0];
}

export function postIrpDecision(reviewer, id: string, decision = { type: 'approved' }) {
  return reviewer.post(`/staff/irp/${id}/decision`, { version: 1, decision });
}
