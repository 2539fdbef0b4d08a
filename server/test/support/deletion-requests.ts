import { PIN } from './members.js';
import { runDueJobs } from './stack.js';

export function postDeletion(member, overrides = {}) {
  return member.post('/deletion-requests', { pin: PIN, ...overrides });
}

/** Requests a deletion and runs its job. Returns the request's id. */
export async function deleteData(member, overrides = {}) {
  const { body } = await postDeletion(member, overrides).expect(201);
  await runDueJobs();
  return body.id;
}

export async function getDeletionRequests(member) {
  const { body } = await member.get('/deletion-requests').expect(200);
  return body;
}
