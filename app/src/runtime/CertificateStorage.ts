import type { CertificateBundle, CertificateSummary } from '../lib/certificates/certificateTypes';
import type { KeyValueStorage } from '../services/plainStorage';

const KEY_PREFIX = 'ondam.certificate';
const ACTIVE_SLOT_KEY = `${KEY_PREFIX}.activeSlot`;

/** The iOS keychain can reject values above about 2 KB. */
const CHUNK_SIZE_BYTES = 1800;

const SLOTS = ['a', 'b'] as const;
type Slot = (typeof SLOTS)[number];

export interface StoredCertificate extends CertificateSummary {
  fingerprint: string;
  bundle: CertificateBundle;
}

/**
 * Keeps the device's one certificate, still encrypted with its password. A save fills the inactive slot and then
 * activates it with a single write, so an interrupted save leaves the previous certificate intact.
 */
export class CertificateStorage {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly secureStorage: KeyValueStorage | null) {}

  /** An unreadable certificate counts as absent, so the member can import it again. */
  readCertificate(): Promise<StoredCertificate | null> {
    return this.enqueueOperation(async () => {
      const activeSlot = await this.readActiveSlot();
      const value: unknown = activeSlot && JSON.parse((await this.readChunks(activeSlot)).join(''));
      return isStoredCertificate(value) ? value : null;
    }).catch(() => null);
  }

  saveCertificate(certificate: StoredCertificate): Promise<void> {
    return this.enqueueOperation(async () => {
      const previousSlot = (await this.readActiveSlot()) ?? 'b';
      const nextSlot = previousSlot === 'a' ? 'b' : 'a';
      await this.eraseChunks(nextSlot);
      await this.writeChunks(nextSlot, serializeAsAscii(certificate));
      await this.secureStorage?.setItem(ACTIVE_SLOT_KEY, nextSlot);
      // The save has succeeded. If this cleanup fails, the next save or erase repeats it.
      await this.eraseChunks(previousSlot).catch(() => undefined);
    });
  }

  eraseCertificate(): Promise<void> {
    return this.enqueueOperation(async () => {
      await this.secureStorage?.removeItem(ACTIVE_SLOT_KEY);
      for (const slot of SLOTS) {
        await this.eraseChunks(slot);
      }
    });
  }

  /** Each operation spans many keys, so concurrent ones would mix their chunks. */
  private enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation);
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async readActiveSlot(): Promise<Slot | undefined> {
    const value = await this.secureStorage?.getItem(ACTIVE_SLOT_KEY);
    return SLOTS.find((slot) => slot === value);
  }

  private async readChunks(slot: Slot): Promise<string[]> {
    const chunks: string[] = [];
    let chunk = await this.secureStorage?.getItem(getChunkKey(slot, 0));
    while (chunk) {
      chunks.push(chunk);
      chunk = await this.secureStorage?.getItem(getChunkKey(slot, chunks.length));
    }
    return chunks;
  }

  private async writeChunks(slot: Slot, text: string): Promise<void> {
    for (let index = 0; index * CHUNK_SIZE_BYTES < text.length; index++) {
      const chunk = text.slice(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES);
      await this.secureStorage?.setItem(getChunkKey(slot, index), chunk);
    }
  }

  /** Removes the last chunk first: the store cannot list its keys, so chunks after a gap would never be found. */
  private async eraseChunks(slot: Slot): Promise<void> {
    const chunks = await this.readChunks(slot);
    for (let index = chunks.length - 1; index >= 0; index--) {
      await this.secureStorage?.removeItem(getChunkKey(slot, index));
    }
  }
}

function getChunkKey(slot: Slot, index: number): string {
  return `${KEY_PREFIX}.${slot}.${index}`;
}

/** Escapes non-ASCII characters, so that a chunk's length is its size in bytes. */
function serializeAsAscii(certificate: StoredCertificate): string {
  return JSON.stringify(certificate).replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function isStoredCertificate(value: unknown): value is StoredCertificate {
  return typeof value === 'object' && value !== null && 'fingerprint' in value && 'bundle' in value;
}
