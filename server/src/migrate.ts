import { runEntryPoint } from './common/errors/startup-error.js';
import { parseDatabaseUrl } from './config/config.js';
import { migrateDatabase } from './database/migrate-database.js';

await runEntryPoint(() => migrateDatabase(parseDatabaseUrl(process.env)));
