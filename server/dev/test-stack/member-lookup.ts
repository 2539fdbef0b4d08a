import type { INestApplicationContext } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { z } from 'zod';
import { CryptoService } from '../../src/common/crypto/crypto.service.js';
import { User } from '../../src/users/user.entity.js';

const memberSchema = z.object({ ci: z.string() });

/** `input` is a request's body or query with a `ci`. Finds a closed account too. */
export async function findUserId(app: INestApplicationContext, input: unknown): Promise<string | undefined> {
  const ciHash = app.get(CryptoService).computeHmac(memberSchema.parse(input).ci);
  const user = await app.get(DataSource).manager.findOneBy(User, { ciHash });
  return user?.id;
}

export async function getUserId(app: INestApplicationContext, input: unknown): Promise<string> {
  const userId = await findUserId(app, input);
  if (!userId) {
    throw new Error('No user has this ci');
  }
  return userId;
}
