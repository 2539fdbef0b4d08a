import type { DeviceServices } from '../services/deviceServices';

/** After this long without an answer, an identical request is a new one, such as next month's repayment. */
const KEY_TTL_MS = 86_400_000;

/** Gives a request the same Idempotency-Key until it is answered, also across a restart. */
export class IdempotencyKeys {
  /** Keys that are being read or created, so that a double tap cannot create two. */
  private readonly pendingKeys = new Map<string, Promise<string>>();

  constructor(private readonly services: Pick<DeviceServices, 'plainStorage' | 'crypto'>) {}

  /** `identity` holds the fields that make two requests the same. Only its hash is stored. */
  async sendWithKey<Result>(
    identity: unknown[],
    sendRequest: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const storageKey = `ondam.idempotencyKey.${await this.services.crypto.hashText(JSON.stringify(identity))}`;
    const pendingKey = this.pendingKeys.get(storageKey) ?? this.getOrCreateKey(storageKey);
    this.pendingKeys.set(storageKey, pendingKey);
    const idempotencyKey = await pendingKey.finally(() => this.pendingKeys.delete(storageKey));

    const result = await sendRequest(idempotencyKey);
    await this.services.plainStorage.removeItem(storageKey);
    return result;
  }

  private async getOrCreateKey(storageKey: string): Promise<string> {
    const { plainStorage, crypto } = this.services;
    const [storedKey, expiresAtMs] = (await plainStorage.getItem(storageKey))?.split(' ') ?? [];
    const idempotencyKey = storedKey && Number(expiresAtMs) > Date.now() ? storedKey : crypto.generateUuid();
    await plainStorage.setItem(storageKey, `${idempotencyKey} ${Date.now() + KEY_TTL_MS}`);
    return idempotencyKey;
  }
}
