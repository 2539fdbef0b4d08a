import { Inject, Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { Logger as WorkerLogger, run, type Runner, type RunnerOptions, runOnce, type TaskList } from 'graphile-worker';
import { describeError } from '../common/logging/describe-error.js';
import { CONFIG, type Config } from '../config/config.js';
import type { JobDefinition } from './job-definition.js';

const WORKER_CONCURRENCY = 8;

@Injectable()
export class JobRunner implements OnModuleDestroy {
  private readonly logger = new Logger(JobRunner.name);
  private readonly taskList: TaskList = {};
  private readonly crontabLines: string[] = [];
  private readonly startupJobNames: string[] = [];
  private runner: Runner | null = null;

  constructor(@Inject(CONFIG) private readonly config: Config) {}

  /** A handler that throws is retried with exponential backoff, so it must be idempotent. */
  registerHandler<Payload>(job: JobDefinition<Payload>, handler: (payload: Payload) => Promise<void>): void {
    this.taskList[job.name] = (payload) =>
      handler(job.payloadSchema.parse(payload)).catch((error: unknown) => {
        // The queue logs and stores the message of what is thrown.
        throw new Error(describeError(error));
      });
    if (job.cronExpression) {
      // The key replaces a run that is still failing, so retries do not pile up.
      this.crontabLines.push(`${job.cronExpression} ${job.name} ?jobKey=${job.name}`);
    }
    if (job.runsAtStartup) {
      this.startupJobNames.push(job.name);
    }
  }

  async startWorker(): Promise<void> {
    this.runner = await run({
      ...this.createRunnerOptions(),
      concurrency: WORKER_CONCURRENCY,
      crontab: this.crontabLines.join('\n'),
    });
    for (const name of this.startupJobNames) {
      await this.runner.addJob(name, {}, { jobKey: name });
    }
  }

  /** Runs jobs until none is due, without starting the worker. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.createRunnerOptions());
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
  }

  private createRunnerOptions(): RunnerOptions {
    return {
      connectionString: this.config.DATABASE_URL,
      taskList: this.taskList,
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
