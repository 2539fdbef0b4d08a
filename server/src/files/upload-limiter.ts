import pLimit, { type LimitFunction } from 'p-limit';
import { DomainError } from '../common/errors/domain-error.js';

const MAX_OPEN_COUNT_PER_SENDER = 20;
const MAX_PROCESSING_COUNT = 3;
/** Below MAX_PROCESSING_COUNT, so that one sender's slow files cannot occupy every slot. */
const MAX_PROCESSING_COUNT_PER_SENDER = 2;

interface Sender {
  openCount: number;
  limitProcessing: LimitFunction;
}

/** Bounds the temporary files of each sender, and the uploads that are in memory. */
export class UploadLimiter {
  private readonly limitProcessing = pLimit(MAX_PROCESSING_COUNT);
  private readonly sendersById = new Map<string, Sender>();

  /** `handleUpload` receives the body, then passes its processing to `queueProcessing`. */
  async runUpload<Result>(
    senderId: string,
    handleUpload: (queueProcessing: (processContent: () => Promise<Result>) => Promise<Result>) => Promise<Result>,
  ): Promise<Result> {
    const sender = this.sendersById.get(senderId) ?? {
      openCount: 0,
      limitProcessing: pLimit(MAX_PROCESSING_COUNT_PER_SENDER),
    };
    if (sender.openCount >= MAX_OPEN_COUNT_PER_SENDER) {
      throw new DomainError('RATE_LIMITED', `The sender has ${MAX_OPEN_COUNT_PER_SENDER} unfinished uploads`);
    }

    this.sendersById.set(senderId, sender);
    sender.openCount += 1;
    try {
      return await handleUpload((processContent) => sender.limitProcessing(() => this.limitProcessing(processContent)));
    } finally {
      sender.openCount -= 1;
      if (sender.openCount === 0) {
        this.sendersById.delete(senderId);
      }
    }
  }
}
