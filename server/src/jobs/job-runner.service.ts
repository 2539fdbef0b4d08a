import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Logger as WorkerLogger, parseCrontab, type RunnerOptions, runOnce, type Task } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { describeError } from '../common/logging/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import { enqueueJob } from './enqueue-job.js';
import type { JobDefinition } from './job-definition.js';
import { JobRecoveryService } from './job-recovery.service.js';
import { WorkerPool } from './worker-pool.js';

const HEARTBEAT_INTERVAL_MS = 5000;
/** One listens for new jobs. Handlers use the application's connections. */
const CONNECTION_COUNT_PER_POOL = 3;

/** Each gateway has its own workers, so one that stalls delays only its own jobs. */
const WORKER_POOLS = [
  { gateway: undefined, concurrency: 4 },
  { gateway: 'core_system', concurrency: 8 },
  { gateway: 'my_data', concurrency: 16 },
  { gateway: 'sms', concurrency: 4 },
] satisfies { gateway: JobDefinition<unknown>['gateway']; concurrency: number }[];

interface RegisteredJob extends JobDefinition<unknown> {
  task: Task;
}

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly jobs: RegisteredJob[] = [];
  private pools: WorkerPool[] = [];
  private heartbeatTimer: NodeJS.Timeout | undefined;

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly dataSource: DataSource,
    private readonly recoveryService: JobRecoveryService,
  ) {}

  /** A handler that throws, or whose process crashes, runs again, so it must be idempotent. */
  registerHandler<Payload>(job: JobDefinition<Payload>, handler: (payload: Payload) => Promise<void>): void {
    const task: Task = (payload) =>
      handler(job.payloadSchema.parse(payload)).catch((error: unknown) => {
        // The queue logs and stores the message of what is thrown.
        throw new Error(describeError(error));
      });
    this.jobs.push({ ...job, task });
  }

  async startWorker(): Promise<void> {
    this.pools = WORKER_POOLS.map(({ gateway, concurrency }) => {
      const jobs = this.jobs.filter((job) => job.gateway === gateway);
      return new WorkerPool({
        ...this.createRunnerOptions(jobs),
        concurrency,
        maxPoolSize: CONNECTION_COUNT_PER_POOL,
        parsedCronItems: parseCrontab(createCrontab(jobs)),
      });
    });
    await Promise.all(this.pools.map((pool) => pool.start()));
    this.heartbeatTimer = setInterval(() => {
      this.recoverJobs().catch((error: unknown) => this.logger.error(error));
    }, HEARTBEAT_INTERVAL_MS);

    for (const job of this.jobs.filter(({ runsAtStartup }) => runsAtStartup)) {
      await enqueueJob(this.dataSource.manager, job, { payload: {}, key: 'startup' });
    }
  }

  /** Runs jobs until none is due, without starting the worker. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.createRunnerOptions(this.jobs));
  }

  async onModuleDestroy(): Promise<void> {
    await Promise.all(this.pools.map((pool) => pool.stop()));
    clearInterval(this.heartbeatTimer);
  }

  private async recoverJobs(): Promise<void> {
    await this.recoveryService.recordHeartbeats(this.pools.flatMap(({ poolId }) => poolId ?? []));
    await this.recoveryService.releaseAbandonedJobs();
  }

  private createRunnerOptions(jobs: RegisteredJob[]): RunnerOptions {
    return {
      connectionString: this.config.DATABASE_URL,
      taskList: Object.fromEntries(jobs.map(({ name, task }) => [name, task])),
      noHandleSignals: true,
      // enqueueJob computes run_at from the process clock, so the comparison uses that clock too.
      useNodeTime: true,
      logger: new WorkerLogger(() => (level: string, message: string) => {
        if (level === 'error') {
          this.logger.error(message);
        }
      }),
    };
  }
}

function createCrontab(jobs: RegisteredJob[]): string {
  // The key replaces a run that is still failing, so retries do not pile up.
  const lines = jobs.flatMap(({ name, cronExpression }) =>
    cronExpression ? `${cronExpression} ${name} ?jobKey=${name}` : [],
  );
  return lines.join('\n');
}
