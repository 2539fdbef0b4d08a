import { createHash, randomBytes } from 'node:crypto';

const TOKEN_SIZE_BYTES = 32;

export function generateToken(): string {
  return randomBytes(TOKEN_SIZE_BYTES).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}
