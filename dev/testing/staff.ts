import { createCustomer, type Customer, enrollCustomer, fakeServer } from './backend';

export type StaffRole = 'reviewer' | 'editor' | 'admin';

export interface StaffLogin {
  email: string;
  password: string;
  totpUri: string;
}

interface ClaimContent {
  description?: string;
  /** A name that ends in `.pdf` gives a PDF. Equal names give equal content. */
  fileNames?: string[];
  usesAllPolicies?: boolean;
}

export interface QueuedClaim {
  id: string;
  claimNo: string;
  member: Customer;
}

interface QueuedIrpApplication {
  id: string;
  applicationNo: string;
  member: Customer;
}

export function createStaffLogin(roles: StaffRole[]): Promise<StaffLogin> {
  return fakeServer.sendRequest('/test/staff', { roles });
}

/** Submits a claim as `existingMember`, or as a new member. */
export async function enqueueClaim(content: ClaimContent = {}, existingMember?: Customer): Promise<QueuedClaim> {
  const member = existingMember ?? (await createMember());
  const claim = await fakeServer.sendRequest<Omit<QueuedClaim, 'member'>>('/test/claims', {
    ci: member.ci,
    ...content,
  });
  return { ...claim, member };
}

/** Answers a request for more information. */
export async function resubmitClaim({ ci }: Customer, fileName: string): Promise<void> {
  await fakeServer.sendRequest('/test/claim-documents', { ci, fileName });
}

export async function enqueueIrpApplication(): Promise<QueuedIrpApplication> {
  const member = await createMember();
  const application = await fakeServer.sendRequest<Omit<QueuedIrpApplication, 'member'>>('/test/irp', {
    ci: member.ci,
  });
  return { ...application, member };
}

async function createMember(): Promise<Customer> {
  const customer = await createCustomer('full');
  await enrollCustomer(customer);
  return customer;
}
