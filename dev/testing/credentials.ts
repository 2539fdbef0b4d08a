import { type Customer, fakeServer } from './backend';

export const CERTIFICATE_PASSWORD = 'ondam-test-1!';

interface SecurityCard {
  serial: string;
  codes: string[];
}

export function issueSecurityCard({ ci }: Customer): Promise<SecurityCard> {
  return fakeServer.sendRequest('/control/security-cards', { ci });
}

/** Reads the card as a member would, for the question on screen in either language. */
export function answerCardQuestion({ codes }: SecurityCard, question: string): string {
  const [firstCode = '', secondCode = ''] = (question.match(/(?<=no\.\s)\d+|\d+(?=번)/g) ?? []).map(
    (position) => codes[Number(position) - 1],
  );
  return firstCode.slice(0, 2) + secondCode.slice(2);
}

/** Returns a .pfx file from the test CA. */
export async function downloadCertificate({ name }: Customer, status = 'valid'): Promise<Buffer> {
  const response = await fetch(
    `${process.env.TEST_FAKE_SERVER_URL}/pki/certificate.pfx?holderName=${encodeURIComponent(name)}&status=${status}`,
  );
  return Buffer.from(await response.arrayBuffer());
}

/** Answers the customer's request in the certificate provider's app. */
export async function decideApproval(
  { phone, ci }: Customer,
  state: 'approved' | 'declined' | 'expired',
): Promise<void> {
  await fakeServer.sendRequest('/control/approvals', { phone, ci, state });
}
