import { EventEmitter } from 'node:events';
import { Logger } from '@nestjs/common';
import { run, type Runner, type RunnerOptions, type WorkerEvents } from 'graphile-worker';

const RESTART_DELAY_MS = 1000;

/** A queue runner that starts again when a database failure has stopped it. */
export class WorkerPool {
  /** Null while the pool is not running. Each restart has a new id. */
  poolId: string | null = null;

  private readonly logger = new Logger(WorkerPool.name);
  private runner: Promise<Runner> | null = null;
  private restartTimer: NodeJS.Timeout | undefined;
  private isStopping = false;

  constructor(private readonly options: RunnerOptions) {}

  /** Rejects if the database cannot be reached. */
  async start(): Promise<void> {
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => {
      this.poolId = workerPool.id;
    });
    events.on('stop', () => this.scheduleRestart());
    this.runner = run({
      ...this.options,
      events,
      // Without batching, a failure to store a job's result is an unhandled rejection that ends the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    await this.runner;
  }

  /** Waits for the running jobs. */
  async stop(): Promise<void> {
    this.isStopping = true;
    clearTimeout(this.restartTimer);
    const runner = await this.runner?.catch(() => null);
    if (this.poolId) {
      await runner?.stop();
    }
  }

  private scheduleRestart(): void {
    this.poolId = null;
    if (this.isStopping) {
      return;
    }
    this.logger.warn(`The worker pool is not running and restarts in ${RESTART_DELAY_MS} ms`);
    this.restartTimer = setTimeout(() => {
      this.start().catch(() => this.scheduleRestart());
    }, RESTART_DELAY_MS);
  }
}
