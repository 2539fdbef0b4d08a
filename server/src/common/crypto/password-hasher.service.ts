import { Inject, Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import { CONFIG, type Config } from '../../config/config.js';

/** Hashes PINs and staff passwords with argon2id and a pepper. */
@Injectable()
export class PasswordHasher {
  constructor(@Inject(CONFIG) private readonly config: Config) {}

  hashPassword(password: string): Promise<string> {
    return hash(password, { secret: Buffer.from(this.config.PIN_PEPPER) });
  }

  /** Returns null for an incorrect password. Otherwise returns its hash under `PIN_PEPPER`, for the caller to store. */
  async verifyPassword(storedHash: string, password: string): Promise<string | null> {
    const { PIN_PEPPER, SECONDARY_PIN_PEPPER } = this.config;
    if (await verify(storedHash, password, { secret: Buffer.from(PIN_PEPPER) })) {
      return storedHash;
    }
    if (SECONDARY_PIN_PEPPER && (await verify(storedHash, password, { secret: Buffer.from(SECONDARY_PIN_PEPPER) }))) {
      return this.hashPassword(password);
    }
    return null;
  }

  /** Takes as long as verifying an incorrect password, so the response time reveals no account. */
  async simulateVerification(password: string): Promise<void> {
    await hash(password);
    if (this.config.SECONDARY_PIN_PEPPER) {
      await hash(password);
    }
  }
}
