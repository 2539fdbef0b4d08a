import { describe, expect, it } from 'vitest';
import { UploadLimiter } from './upload-limiter.js';

describe('UploadLimiter', () => {
  it("processes an upload while another sender's files are still being processed", async () => {
    const limiter = new UploadLimiter();
    for (let index = 0; index < 3; index++) {
      void limiter.runUpload('first', (queueProcessing) => queueProcessing(() => new Promise(() => undefined)));
    }

    const result = await limiter.runUpload('second', (queueProcessing) => queueProcessing(async () => 'stored'));

    expect(result).toBe('stored');
  });
});
