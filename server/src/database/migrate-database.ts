import { runMigrations } from 'graphile-worker';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from './data-source-options.js';

/** Applies the application's migrations and those of the job queue. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const dataSource = await new DataSource(createDataSourceOptions(databaseUrl)).initialize();
  try {
    await dataSource.runMigrations();
  } finally {
    await dataSource.destroy();
  }
  await runMigrations({ connectionString: databaseUrl });
}
