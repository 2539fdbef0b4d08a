import { type ChildProcess, fork } from 'node:child_process';
import { extname } from 'node:path';

const MODULE_EXTENSION = extname(import.meta.url);
const STARTUP_TIMEOUT_MS = 30_000;
const IDLE_TIMEOUT_MS = 60_000;
/** WebAssembly memory never shrinks, so a larger process is replaced before the next task. */
const MAX_REUSED_RSS_BYTES = 256 * 2 ** 20;

export interface PdfRequest {
  name: 'cleanPdf' | 'renderFirstPage';
  bytes: Uint8Array;
}

export type PdfResponse<Result = unknown> = ({ result: Result } | { error: unknown }) & { rssBytes: number };

/** The process received SIGKILL during a task, which its watchdog sends above the memory limit. */
export class PdfMemoryError extends Error {}

/** The process did not start or ended for another reason, so the file may be valid. */
export class PdfProcessError extends Error {}

/**
 * Runs one PDF task at a time in a child process. A small PDF can expand to gigabytes, and the limits of a worker
 * thread cover neither WebAssembly memory nor buffers.
 */
export class PdfProcess {
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;

  /** Rejects if the process fails, or the task throws or exceeds `timeoutMs` or the limit in watchdog.worker.ts. */
  async runTask<Result>(request: PdfRequest, timeoutMs: number): Promise<Result> {
    clearTimeout(this.idleTimer);
    try {
      const child = this.child ?? (await this.startChild());
      child.send(request);
      const response = await this.receiveMessage<PdfResponse<Result>>(child, timeoutMs);
      if (response.rssBytes > MAX_REUSED_RSS_BYTES) {
        this.stopChild();
      }
      if ('error' in response) {
        throw response.error;
      }
      return response.result;
    } finally {
      this.idleTimer = setTimeout(() => this.stopChild(), IDLE_TIMEOUT_MS).unref();
    }
  }

  private async startChild(): Promise<ChildProcess> {
    const child = fork(new URL(`pdf.worker${MODULE_EXTENSION}`, import.meta.url), {
      serialization: 'advanced',
      // The parser receives no secret, and its warnings, which quote the document, reach no log.
      env: {},
      // An inherited option such as --env-file would supply the secrets. TypeScript source needs the parent's loader.
      execArgv: MODULE_EXTENSION === '.ts' ? process.execArgv : [],
      stdio: 'ignore',
    });
    const discardChild = (): void => {
      if (this.child === child) {
        this.child = null;
      }
    };
    child.on('exit', discardChild).on('error', discardChild);
    child.unref();
    child.channel?.unref();
    this.child = child;
    // The first message reports that the libraries are loaded, so start-up does not count against a task's timeout.
    await this.receiveMessage(child, STARTUP_TIMEOUT_MS).catch((cause: unknown) => {
      throw new PdfProcessError('The PDF process did not start', { cause });
    });
    return child;
  }

  private receiveMessage<Message>(child: ChildProcess, timeoutMs: number): Promise<Message> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        this.stopChild();
        reject(new Error(`The PDF process sent no message within timeoutMs ${timeoutMs}`));
      }, timeoutMs);
      const rejectOnExit = (exitCode: number | null, signal: NodeJS.Signals | null): void => {
        clearTimeout(timer);
        const message = `The PDF process ended with exitCode ${exitCode} and signal ${signal}`;
        reject(signal === 'SIGKILL' ? new PdfMemoryError(message) : new PdfProcessError(message));
      };
      child.once('exit', rejectOnExit);
      child.once('message', (message: Message) => {
        clearTimeout(timer);
        child.off('exit', rejectOnExit);
        resolve(message);
      });
    });
  }

  private stopChild(): void {
    this.child?.kill('SIGKILL');
    this.child = null;
  }
}
