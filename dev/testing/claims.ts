import { randomUUID } from 'node:crypto';
import { type ApiClient, readData } from '@ondam/app/src/api/http/apiClient';
import type { paths } from '@ondam/app/src/api/schema';
import type { Claim, ClaimChanges, IrpApplication, Tokens } from '@ondam/app/src/api/types';
import { getToday } from '@ondam/app/src/lib/dates';
import createClient from 'openapi-fetch';
import { API_URL, type Customer, fakeServer } from './backend';
import { createBillImage, createIdCardImage, type SampleFile } from './sampleDocuments';

interface ClaimDecision {
  decision: 'in_review' | 'more_info' | 'approved' | 'rejected';
  message?: string;
  amountKrw?: string;
}

interface IrpDecision {
  decision: 'approved' | 'rejected';
  message?: string;
}

/** Acts as a reviewer on the customer's newest submitted claim. */
export async function decideClaim({ ci }: Customer, decision: ClaimDecision): Promise<void> {
  await fakeServer.sendRequest('/test/claim-decisions', { ci, ...decision });
}

export async function decideIrpApplication({ ci }: Customer, decision: IrpDecision): Promise<void> {
  await fakeServer.sendRequest('/test/irp-decisions', { ci, ...decision });
}

/** Closes the default account in the core system, which then refuses a payout to it. */
export async function closeDefaultAccount({ ci }: Customer): Promise<void> {
  await fakeServer.sendRequest('/control/account-closures', { ci });
}

/** A draft that lacks only its documents, on the medical policy of the `full` portfolio. */
export async function createClaimDraft(tokens: Tokens, changes: ClaimChanges = {}): Promise<Claim> {
  const api = createMemberApi(tokens);
  const { items: contracts } = await readData(api.GET('/contracts'));
  const policy = contracts.find(({ productNameEn }) => productNameEn === 'Medical Expense Plus');
  if (!policy) {
    throw new Error(`userId ${tokens.userId} has no medical policy`);
  }
  return readData(
    api.POST('/claims', {
      body: {
        contractId: policy.id,
        accidentDate: getToday(),
        treatmentType: 'fracture_or_burn',
        description: 'I slipped on the stairs.',
        payoutAccountId: await getFirstAccountId(api),
        ...changes,
      },
    }),
  );
}

export async function createSubmittedClaim(tokens: Tokens): Promise<Claim> {
  const { id } = await createClaimDraft(tokens);
  const file = createBillImage();
  await uploadFile(tokens, `/claims/${id}/documents?uploadId=${randomUUID()}&fileName=${file.name}`, file);
  return submitClaim(tokens, id);
}

export function submitClaim(tokens: Tokens, id: string): Promise<Claim> {
  return readData(
    createMemberApi(tokens).POST('/claims/{id}/submit', { params: { path: { id } }, body: { consentAccepted: true } }),
  );
}

export function getClaim(tokens: Tokens, id: string): Promise<Claim> {
  return readData(createMemberApi(tokens).GET('/claims/{id}', { params: { path: { id } } }));
}

/** The member's claims in full, newest first. */
export async function listClaims(tokens: Tokens): Promise<Claim[]> {
  const { items } = await readData(createMemberApi(tokens).GET('/claims'));
  return Promise.all(items.map(({ id }) => getClaim(tokens, id)));
}

export async function createIrpDraft(tokens: Tokens): Promise<IrpApplication> {
  const api = createMemberApi(tokens);
  const paymentAccountId = await getFirstAccountId(api);
  return readData(
    api.POST('/irp', {
      body: { employer: 'Hanul Trading', isSelfEmployed: false, paymentAccountId, monthlyKrw: '300000' },
    }),
  );
}

export async function createSubmittedIrpApplication(tokens: Tokens): Promise<IrpApplication> {
  const { id } = await createIrpDraft(tokens);
  await uploadFile(tokens, `/irp/${id}/photo`, createIdCardImage());
  return readData(createMemberApi(tokens).POST('/irp/{id}/submit', { params: { path: { id } } }));
}

function createMemberApi({ accessToken }: Tokens): ApiClient {
  return createClient<paths>({ baseUrl: API_URL, headers: { authorization: `Bearer ${accessToken}` } });
}

async function getFirstAccountId(api: ApiClient): Promise<string> {
  const [account] = (await readData(api.GET('/payment-accounts'))).items;
  if (!account) {
    throw new Error('The member has no payment account');
  }
  return account.id;
}

async function uploadFile({ accessToken }: Tokens, path: string, { buffer }: SampleFile): Promise<void> {
  const response = await fetch(API_URL + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/octet-stream' },
    body: new Uint8Array(buffer),
  });
  if (!response.ok) {
    throw new Error(`The API answered ${path} with status ${response.status}: ${await response.text()}`);
  }
}
