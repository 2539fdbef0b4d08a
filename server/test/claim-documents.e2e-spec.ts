import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createSampleDocument } from '../dev/fixtures/sample-documents.js';
import {
  createClaimant,
  createImage,
  createPolicyholder,
  getClaim,
  getClaimReview,
  PHOTO,
  postDocument,
  submitDocument,
} from './support/claims.js';
import { createExpandingPdf } from './support/pathological-files.js';
import { createPdf, PDF } from './support/pdf-files.js';
import { app, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const MAX_SIZE_BYTES = 10_485_760;
describe('document uploads', () => {
  it('stores 10 of 15 parallel uploads', async () => {
    const { member, claimId } = await createClaimant();

    const responses = await sendInParallel(15, () => postDocument(member, claimId));

    expect(responses.filter(({ body }) => body.code === 'DOCUMENT_LIMIT_REACHED')).toHaveLength(5);
    expect((await getClaim(member, claimId)).documents).toHaveLength(10);
  });

  it('stores a retried upload once', async () => {
    const { member, claimId } = await createClaimant();
    const uploadId = randomUUID();

    await sendInParallel(3, () => postDocument(member, claimId, PHOTO, { uploadId }).expect(201));

    expect((await getClaim(member, claimId)).documents).toHaveLength(1);
  });

  it('accepts a file of exactly the size limit', async () => {
    const { member, claimId } = await createClaimant();

    expect((await postDocument(member, claimId, Buffer.concat([PHOTO], MAX_SIZE_BYTES))).status).toBe(201);
  });

  it.each([
    ['a file one byte over the limit', 'FILE_TOO_LARGE', () => Buffer.concat([PHOTO], MAX_SIZE_BYTES + 1)],
    ['HTML named .jpg', 'FILE_TYPE_UNSUPPORTED', () => Buffer.from('<html><script>alert(1)</script></html>')],
    [
      'an SVG',
      'FILE_TYPE_UNSUPPORTED',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['an empty file', 'FILE_EMPTY', () => Buffer.alloc(0)],
    ['a truncated JPEG', 'FILE_DAMAGED', async () => (await createSampleDocument('bill.jpg')).subarray(0, 5000)],
    ['a truncated PDF', 'FILE_DAMAGED', () => PDF.subarray(0, 60)],
    [
      'a PDF with a password',
      'PDF_PASSWORD_PROTECTED',
      () => createPdf((pdf) => pdf.encrypt({ userPassword: '850301' })),
    ],
    ['a PDF that expands to 2 GiB', 'FILE_DAMAGED', () => createExpandingPdf('objects')],
    ['an image 20,001 pixels wide', 'IMAGE_TOO_LARGE', () => createImage(20_001, 1).png().toBuffer()],
    [
      'a progressive JPEG of 17 megapixels',
      'IMAGE_TOO_LARGE',
      () => createImage(4200, 4200).jpeg({ progressive: true }).toBuffer(),
    ],
    ['a WebP image', 'IMAGE_FORMAT_UNSUPPORTED', () => createImage().webp().toBuffer()],
  ])('refuses %s with %s', async (_name, code, createContent) => {
    const { member, claimId } = await createClaimant();

    const { body } = await postDocument(member, claimId, await createContent());

    expect(body.code).toBe(code);
    expect((await getClaim(member, claimId)).documents).toEqual([]);
  });

  it('keeps the other documents after a refusal', async () => {
    const { member, claimId } = await createClaimant();
    await postDocument(member, claimId).expect(201);

    await postDocument(member, claimId, Buffer.alloc(0)).expect(422);

    expect((await getClaim(member, claimId)).documents).toHaveLength(1);
  });

  it('refuses an oversized file that declares no length', async () => {
    const member = await createPolicyholder();

    const response = await fetch(`${await app.getUrl()}/api/me/photo`, {
      method: 'POST',
      headers: { authorization: `Bearer ${member.accessToken}`, 'content-type': 'application/octet-stream' },
      body: new Blob([Buffer.alloc(MAX_SIZE_BYTES + 1)]).stream(),
      duplex: 'half',
    });

    expect(await response.json()).toMatchObject({ code: 'FILE_TOO_LARGE' });
  });

  describe.each(['진단서 (1).pdf', '<script>alert(1)</script>.pdf'])('the file name %s', (fileName) => {
    it('reaches the member unchanged', async () => {
      const { member, claimId } = await createClaimant();

      await submitDocument(member, claimId, PDF, { fileName });

      expect((await getClaim(member, claimId)).documents).toMatchObject([{ fileName }]);
    });

    it('reaches the reviewer unchanged', async () => {
      const { member, claimId } = await createClaimant();

      await submitDocument(member, claimId, PDF, { fileName });

      expect((await getClaimReview(await createSignedInStaff(), claimId)).documents).toMatchObject([{ fileName }]);
    });
  });

  it('composes a file name that macOS saved decomposed', async () => {
    const { member, claimId } = await createClaimant();

    const { body } = await postDocument(member, claimId, PDF, { fileName: '진단서.pdf'.normalize('NFD') });

    expect(body.fileName).toBe('진단서.pdf');
  });

  it('removes an unsubmitted document', async () => {
    const { member, claimId } = await createClaimant();
    const { body } = await postDocument(member, claimId);

    await member.delete(`/claims/${claimId}/documents/${body.id}`).expect(204);

    expect((await getClaim(member, claimId)).documents).toEqual([]);
  });

  it('keeps a submitted document', async () => {
    const { member, claimId } = await createClaimant();
    const documentId = await submitDocument(member, claimId);

    expect((await member.delete(`/claims/${claimId}/documents/${documentId}`)).body.code).toBe('STATE_CONFLICT');
  });
});
