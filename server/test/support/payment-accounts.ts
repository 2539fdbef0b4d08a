import { readLatestCode } from './members.js';

export function postVerification(member, accountNumber = '356-0912-277305') {
  return member.post('/payment-accounts/verifications', { bankCode: '901', accountNumber });
}

export async function requestDepositCode(member) {
  const { body } = await postVerification(member).expect(201);
  return { verificationId: body.verificationId, code: readLatestCode(member.person.phone) };
}
