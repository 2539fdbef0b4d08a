import { request } from 'node:http';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createClaimant, createPolicyholder, postDocument } from './support/claims.js';
import { app } from './support/stack.js';

/** Sends the first byte of 21 uploads. The refusal of one shows that the server holds the other 20. */
async function startStalledUploads(member) {
  const url = `${await app.getUrl()}/api/me/photo`;
  const headers = { authorization: `Bearer ${member.accessToken}`, 'content-type': 'application/octet-stream' };
  const requests = Array.from({ length: 21 }, () => request(url, { method: 'POST', headers }));
  const abortUploads = () => requests.forEach((upload) => upload.destroy());
  onTestFinished(abortUploads);
  await new Promise((resolve) => {
    requests.forEach((upload) =>
      upload
        .on('response', resolve)
        .on('error', () => undefined)
        .write('a'),
    );
  });
  return abortUploads;
}

describe('20 stalled uploads', () => {
  it("cause the refusal of their sender's next upload", async () => {
    const { member, claimId } = await createClaimant();
    await startStalledUploads(member);

    const { body } = await postDocument(member, claimId);

    expect(body.code).toBe('RATE_LIMITED');
  });

  it("do not block another member's upload", async () => {
    const { member, claimId } = await createClaimant();
    await startStalledUploads(await createPolicyholder());

    const { status } = await postDocument(member, claimId);

    expect(status).toBe(201);
  });

  it('are released when their connections close', async () => {
    const { member, claimId } = await createClaimant();
    const abortUploads = await startStalledUploads(member);

    abortUploads();

    await expect.poll(async () => (await postDocument(member, claimId)).status).toBe(201);
  });
});
