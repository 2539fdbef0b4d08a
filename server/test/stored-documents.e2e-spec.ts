import { PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createClaimant, createImage, postDocument } from './support/claims.js';
import { createPdf, PDF } from './support/pdf-files.js';
import { database } from './support/stack.js';

async function uploadAndDownload(content: Buffer, variant = 'original') {
  const { member, claimId } = await createClaimant();
  const { body } = await postDocument(member, claimId, content).expect(201);
  return member.get(`/claims/${claimId}/documents/${body.id}`).query({ variant }).responseType('blob').expect(200);
}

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
