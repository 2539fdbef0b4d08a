import { rm } from 'node:fs/promises';
import { runEntryPoint } from '../../src/common/errors/startup-error.js';
import { migrateDatabase } from '../../src/database/migrate-database.js';
import { createDatabaseIfMissing, dropDatabase, getDevDatabaseUrl } from '../database.js';
import { getStateFilePath } from '../fake-server/state-file.js';

await runEntryPoint(async () => {
  const databaseUrl = getDevDatabaseUrl();
  if (process.argv.includes('--reset')) {
    await dropDatabase(databaseUrl);
    await rm(getStateFilePath(databaseUrl), { force: true });
  }
  await createDatabaseIfMissing(databaseUrl);
  await migrateDatabase(databaseUrl);
});
