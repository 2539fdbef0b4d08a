import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createSampleDocument } from '../dev/fixtures/sample-documents.js';
import {
  createDraft,
  createImage,
  createPolicyholder,
  getClaim,
  getClaimReview,
  PHOTO,
  postDocument,
  submitDocument,
} from './support/claims.js';
import { createExpandingPdf } from './support/pathological-files.js';
import { app, database, sendInParallel } from './support/stack.js';
import { createSignedInStaff } from './support/staff.js';

const MAX_SIZE_BYTES = 10_485_760;
const PDF = await createSampleDocument('bill.pdf');

async function createPdf(editDocument: (document: PDFDocument) => void) {
  const document = await PDFDocument.load(PDF);
  editDocument(document);
  return Buffer.from(await document.save());
}

async function createClaimant() {
  const member = await createPolicyholder();
  return { member, claimId: await createDraft(member) };
}

async function uploadAndDownload(content: Buffer, variant = 'original') {
  const { member, claimId } = await createClaimant();
  const { body } = await postDocument(member, claimId, content).expect(201);
  return member.get(`/claims/${claimId}/documents/${body.id}`).query({ variant }).responseType('blob').expect(200);
}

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
  ])('refuses %s with %s and keeps the other documents', async (_name, code, createContent) => {
    const { member, claimId } = await createClaimant();
    await postDocument(member, claimId).expect(201);

    const { body } = await postDocument(member, claimId, await createContent());

    expect(body.code).toBe(code);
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

  it.each(['진단서 (1).pdf', '<script>alert(1)</script>.pdf'])(
    'shows the name %s to member and reviewer',
    async (fileName) => {
      const { member, claimId } = await createClaimant();

      await submitDocument(member, claimId, PDF, { fileName });

      expect((await getClaim(member, claimId)).documents).toMatchObject([{ fileName }]);
      expect((await getClaimReview(await createSignedInStaff(), claimId)).documents).toMatchObject([{ fileName }]);
    },
  );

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

describe('stored documents', () => {
  it('takes the type from the content, not the name', async () => {
    expect((await uploadAndDownload(PDF)).type).toBe('application/pdf');
  });

  it('applies the EXIF orientation', async () => {
    const { body } = await uploadAndDownload(
      await createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
    );

    expect(await sharp(body).metadata()).toMatchObject({ width: 40, height: 60 });
  });

  it('removes the metadata', async () => {
    const { body } = await uploadAndDownload(
      await createImage()
        .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
        .jpeg()
        .toBuffer(),
    );

    expect(await sharp(body).metadata()).not.toHaveProperty('exif');
  });

  it.each([
    ['a large photo', [8000, 8000], { width: 4000, height: 4000 }],
    ['a scrolling screenshot', [1080, 14_000], { width: 1080, height: 14_000 }],
  ])('stores %s of %j pixels as %j', async (_name, size, expectedSize) => {
    const { body } = await uploadAndDownload(
      await createImage(...size)
        .jpeg()
        .toBuffer(),
    );

    expect(await sharp(body).metadata()).toMatchObject(expectedSize);
  });

  it('limits a thumbnail to 320 pixels', async () => {
    const { body } = await uploadAndDownload(await createImage(1000, 500).png().toBuffer(), 'thumbnail');

    expect(await sharp(body).metadata()).toMatchObject({ width: 320, height: 160 });
  });

  it('renders the first page of a PDF as its thumbnail', async () => {
    const { body } = await uploadAndDownload(PDF, 'thumbnail');

    const { channels } = await sharp(body).stats();
    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', height: 320 });
    expect(channels[0].min).toBeLessThan(200);
  });

  it("removes a PDF's author", async () => {
    const { body } = await uploadAndDownload(await createPdf((pdf) => pdf.setAuthor('김서연')));

    expect((await PDFDocument.load(body)).getAuthor()).toBeUndefined();
  });

  it("removes a PDF's XMP metadata", async () => {
    const content = await createPdf(({ catalog, context }) =>
      catalog.set(PDFName.of('Metadata'), context.register(context.stream('<x:xmpmeta/>', { Type: 'Metadata' }))),
    );

    expect((await uploadAndDownload(content)).body.includes('xmpmeta')).toBe(false);
  });

  it('accepts a PDF that restricts only editing', async () => {
    const { body } = await uploadAndDownload(await createPdf((pdf) => pdf.encrypt({ ownerPassword: 'hospital' })));

    expect((await PDFDocument.load(body)).getPageCount()).toBe(1);
  });

  it('removes the objects that an earlier revision of a PDF left', async () => {
    const content = await createPdf(({ context }) => context.register(context.stream('earlier author')));

    expect((await uploadAndDownload(content)).body.includes('earlier author')).toBe(false);
  });

  it('keeps a PDF unchanged if one of its pages is malformed but readable', async () => {
    const content = Buffer.from(PDF.toString().replace('/Type /Page ', '/Type /Page /Tag /My Report '));

    expect((await uploadAndDownload(content)).body).toEqual(content);
  });

  it('keeps a signed PDF unchanged', async () => {
    const content = await createPdf(({ catalog, context }) =>
      catalog.set(PDFName.of('Perms'), context.obj({ DocMDP: { ByteRange: [0, 1, 2, 3] } })),
    );

    expect((await uploadAndDownload(content)).body).toEqual(content);
  });

  it('encrypts the content', async () => {
    await uploadAndDownload(PDF);

    const rows = await database.query('SELECT encrypted_content FROM files');

    expect(Buffer.concat(rows.map((row) => row.encrypted_content)).includes('%PDF')).toBe(false);
  });
});
