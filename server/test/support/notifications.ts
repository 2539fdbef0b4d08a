import { fakeState, runDueJobs } from './stack.js';

export async function listNotifications(member) {
  const { body } = await member.get('/notifications').expect(200);
  return body.items;
}

export async function listNotificationKinds(member) {
  return (await listNotifications(member)).map(({ kind }) => kind);
}

/** Newest first. */
export function listSmsTexts({ person }) {
  return fakeState.messages.filter(({ phone }) => phone === person.phone).map(({ text }) => text);
}

/** Runs the jobs that send messages, and returns the member's newest. */
export async function deliverLatestSms(member) {
  await runDueJobs();
  return listSmsTexts(member)[0];
}
