import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options.js';

/** Applies the application's migrations and those of the job queue. A concurrent call waits, then finds none. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const lockClient = new pg.Client(databaseUrl);
  await lockClient.connect();
  try {
    // PostgreSQL releases the lock when this connection ends, also after a crash.
    await lockClient.query("SELECT pg_advisory_lock(hashtext('ondam.migrations'))");
    await runApplicationMigrations(databaseUrl);
    await runMigrations({ connectionString: databaseUrl });
  } finally {
    await lockClient.end();
  }
}

async function runApplicationMigrations(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
}
