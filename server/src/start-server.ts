import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { DataSource } from 'typeorm';
import { StartupError } from './common/errors/startup-error.js';
import type { Config } from './config/config.js';
import { createApp } from './create-app.js';
import { JobRunner } from './jobs/job-runner.service.js';

/** Starts the HTTP server and the job worker. */
export async function startServer(config: Config): Promise<NestFastifyApplication> {
  const app = await createApp(config);
  const hasPendingMigrations = await app.get(DataSource).showMigrations();
  if (hasPendingMigrations) {
    throw new StartupError('The database at DATABASE_URL has pending migrations. Run: node dist/migrate.js');
  }

  app.enableShutdownHooks();
  await app.listen(config.PORT, config.HOST);
  await app.get(JobRunner).startWorker();
  return app;
}
