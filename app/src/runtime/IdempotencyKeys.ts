import type { DeviceServices } from '../services/deviceServices';

/** After this long without an answer, an identical request is a new one, such as next month's repayment. */
const KEY_TTL_MS = 86_400_000;

/** Gives a request the same Idempotency-Key until it is answered, also across a restart. */
export class IdempotencyKeys {
  /** Keys that are being read or created, so that a double tap cannot create two. */
  private readonly pendingKeys = new Map<string, Promise<string>>();

  constructor(private readonly services: Pick<DeviceServices, 'plainStorage' | 'crypto'>) {}

  /** Requests with equal `fields` are the same request. Only their hash is stored. */
  async sendWithKey<Result>(
    fields: Record<string, string | undefined>,
    sendRequest: (idempotencyKey: string) => Promise<Result>,
  ): Promise<Result> {
    const storageKey = `ondam.idempotencyKey.${await this.services.crypto.hashText(JSON.stringify(fields))}`;
    const pendingKey = this.pendingKeys.get(storageKey) ?? this.getOrCreateKey(storageKey);
    this.pendingKeys.set(storageKey, pendingKey);
    const idempotencyKey = await pendingKey.finally(() => this.pendingKeys.delete(storageKey));

    const result = await sendRequest(idempotencyKey);
    await this.services.plainStorage.removeItem(storageKey);
    return result;
  }

  private async getOrCreateKey(storageKey: string): Promise<string> {
    const { plainStorage, crypto } = this.services;
    const storedEntry = new URLSearchParams((await plainStorage.getItem(storageKey)) ?? '');
    const isExpired = Number(storedEntry.get('expiresAtMs')) <= Date.now();
    const key = (isExpired ? null : storedEntry.get('key')) ?? crypto.generateUuid();
    const entry = new URLSearchParams({ key, expiresAtMs: String(Date.now() + KEY_TTL_MS) });
    await plainStorage.setItem(storageKey, entry.toString());
    return key;
  }
}
