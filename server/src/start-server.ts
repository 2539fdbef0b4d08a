import { Logger } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DataSource } from 'typeorm';
import { StartupError } from './common/errors/startup-error.js';
import type { Config } from './config/config.js';
import { createApp } from './create-app.js';
import { JobRunner } from './jobs/job-runner.service.js';
import { MetricsService } from './metrics/metrics.service.js';
import { stopServer } from './stop-server.js';

const SHUTDOWN_SIGNALS = ['SIGTERM', 'SIGINT'];

/** Starts the HTTP server, the metrics server and the job worker. */
export async function startServer(config: Config): Promise<NestFastifyApplication> {
  const app = await createApp(config);
  const hasPendingMigrations = await app.get(DataSource).showMigrations();
  if (hasPendingMigrations) {
    throw new StartupError('The database at DATABASE_URL has pending migrations. Run: node dist/migrate.js');
  }

  stopOnSignal(app, config);
  if (config.METRICS_PORT !== undefined) {
    await app.get(MetricsService).startListening(config.METRICS_HOST, config.METRICS_PORT);
  }
  await app.listen(config.PORT, config.HOST);
  await app.get(JobRunner).startWorker();
  return app;
}

function stopOnSignal(app: NestFastifyApplication, { SHUTDOWN_DELAY_MS, SHUTDOWN_TIMEOUT_MS }: Config): void {
  const logger = new Logger('Shutdown');

  function handleSignal(signal: string): void {
    // A second signal then ends the process at once.
    SHUTDOWN_SIGNALS.forEach((name) => process.off(name, handleSignal));
    logger.log(`Received ${signal}`);
    setTimeout(() => {
      logger.error(`Requests or jobs are still running after SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
      process.exit(1);
    }, SHUTDOWN_DELAY_MS + SHUTDOWN_TIMEOUT_MS);
    void stopServer(app, SHUTDOWN_DELAY_MS).then(() => process.exit(0));
  }

  SHUTDOWN_SIGNALS.forEach((name) => process.on(name, handleSignal));
}
