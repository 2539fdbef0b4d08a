import { type ChildProcess, fork } from 'node:child_process';
import { extname } from 'node:path';

const IDLE_TIMEOUT_MS = 60_000;
/** WebAssembly memory never shrinks, so a larger process is replaced before the next task. */
const MAX_REUSED_RSS_BYTES = 256 * 2 ** 20;

export interface PdfRequest {
  name: 'cleanPdf' | 'renderFirstPage';
  bytes: Uint8Array;
}

export type PdfResponse<Result = unknown> = ({ result: Result } | { error: unknown }) & { rssBytes: number };

/**
 * Runs one PDF task at a time in a child process. A small PDF can expand to gigabytes, and the limits of a worker
 * thread cover neither WebAssembly memory nor buffers.
 */
export class PdfProcess {
  private child: ChildProcess | null = null;
  private idleTimer: NodeJS.Timeout | undefined;

  /** Rejects if the task throws, exceeds `timeoutMs` or exceeds the memory limit in watchdog.worker.ts. */
  async runTask<Result>(request: PdfRequest, timeoutMs: number): Promise<Result> {
    clearTimeout(this.idleTimer);
    const timer = setTimeout(() => this.stopChild(), timeoutMs);
    try {
      const response = await sendRequest<Result>((this.child ??= this.startChild()), request);
      if (response.rssBytes > MAX_REUSED_RSS_BYTES) {
        this.stopChild();
      }
      if ('error' in response) {
        throw response.error;
      }
      return response.result;
    } finally {
      clearTimeout(timer);
      this.idleTimer = setTimeout(() => this.stopChild(), IDLE_TIMEOUT_MS).unref();
    }
  }

  private startChild(): ChildProcess {
    const child = fork(new URL(`pdf.worker${extname(import.meta.url)}`, import.meta.url), {
      serialization: 'advanced',
      // The parser receives no secret, and its warnings, which quote the document, reach no log.
      env: {},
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
    return child;
  }

  private stopChild(): void {
    this.child?.kill('SIGKILL');
    this.child = null;
  }
}

function sendRequest<Result>(child: ChildProcess, request: PdfRequest): Promise<PdfResponse<Result>> {
  return new Promise((resolve, reject) => {
    const rejectOnExit = (): void => reject(new Error(`The PDF process ended during task ${request.name}`));
    child.once('exit', rejectOnExit);
    child.once('message', (response: PdfResponse<Result>) => {
      child.off('exit', rejectOnExit);
      resolve(response);
    });
    child.send(request, (error) => error && reject(error));
  });
}
