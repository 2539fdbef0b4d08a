import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ALGORITHM = 'aes-256-ctr';

/** A temporary file that has no name and whose key exists only in memory, so a crash leaves nothing readable. */
export class UploadSpool {
  sizeBytes = 0;

  private readonly key = randomBytes(32);
  private readonly iv = randomBytes(16);
  private readonly cipher = createCipheriv(ALGORITHM, this.key, this.iv);

  private constructor(private readonly file: FileHandle) {}

  static async create(): Promise<UploadSpool> {
    const path = join(tmpdir(), `ondam-upload-${randomUUID()}`);
    const file = await open(path, 'wx+', 0o600);
    await unlink(path);
    return new UploadSpool(file);
  }

  async appendChunk(chunk: Buffer): Promise<void> {
    await this.file.appendFile(this.cipher.update(chunk));
    this.sizeBytes += chunk.length;
  }

  async readContent(): Promise<Buffer> {
    const { buffer } = await this.file.read(Buffer.alloc(this.sizeBytes), { position: 0 });
    return createDecipheriv(ALGORITHM, this.key, this.iv).update(buffer);
  }

  close(): Promise<void> {
    return this.file.close();
  }
}
