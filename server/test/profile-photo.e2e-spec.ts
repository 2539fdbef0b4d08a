import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createSampleDocument } from '../dev/fixtures/sample-documents.js';
import { StoredFile } from '../src/files/stored-file.entity.js';
import { getOverview } from './support/assets.js';
import { createImage, PHOTO } from './support/claims.js';
import { createMember } from './support/members.js';
import { database } from './support/stack.js';

describe('the profile photo', () => {
  it('is stored at thumbnail size', async () => {
    const member = await createMember();
    await member.upload('/me/photo', await createImage(1000, 1000).png().toBuffer()).expect(201);

    const { body } = await member.get('/me/photo').responseType('blob');

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: 320 });
  });

  it('deletes the file that it replaces', async () => {
    const member = await createMember();
    const { body } = await member.upload('/me/photo', PHOTO);

    await member.upload('/me/photo', PHOTO).expect(201);

    expect(await database.existsBy(StoredFile, { id: body.photoId })).toBe(false);
  });

  it('can be removed', async () => {
    const member = await createMember();
    await member.upload('/me/photo', PHOTO);

    await member.delete('/me/photo').expect(204);

    expect((await getOverview(member)).photoId).toBeNull();
  });

  it('cannot be a PDF', async () => {
    const { body } = await (await createMember()).upload('/me/photo', await createSampleDocument('me.pdf'));

    expect(body.code).toBe('PHOTO_REQUIRED');
  });
});
