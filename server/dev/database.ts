import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import pg from 'pg';
import { StartupError } from '../src/common/errors/startup-error.js';
import { parseDatabaseUrl } from '../src/config/config.js';
import { migrateDatabase } from '../src/database/migrate-database.js';

const DEFAULT_DATABASE_URL = 'postgres://ondam:ondam@localhost:5432/ondam';
const CONNECT_TIMEOUT_MS = 5000;
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';

/** The environment takes precedence over `.env`. */
export function getDevDatabaseUrl(): string {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  return parseDatabaseUrl({ DATABASE_URL: DEFAULT_DATABASE_URL, ...process.env });
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name}`);
}

/** Creates a database without tables beside the development one and returns its URL. */
export async function createEmptyDatabase(): Promise<string> {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `ondam_test_${randomUUID().slice(0, 8)}`;
  await createDatabaseIfMissing(url.href);
  return url.href;
}

/** Like `createEmptyDatabase`, with the migrations applied. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

async function runMaintenanceQuery(databaseUrl: string, sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const url = new URL(databaseUrl);
  url.pathname = 'postgres';
  const client = new pg.Client({ connectionString: url.href, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return await client.query(sql, values);
  } catch (error) {
    throw new StartupError(describeDatabaseError(error, client));
  } finally {
    await client.end();
  }
}

function describeDatabaseError(error: unknown, { host, port, user }: pg.Client): string {
  const alternative = 'or set DATABASE_URL in server/.env';
  if (!(error instanceof pg.DatabaseError)) {
    const cause = error instanceof Error && error.message ? ` (${error.message})` : '';
    return `Cannot connect to PostgreSQL at ${host}:${port}${cause}. Check that it is running and that DATABASE_URL in server/.env has its address and password.`;
  }
  if (error.code === INSUFFICIENT_PRIVILEGE_SQLSTATE) {
    return `PostgreSQL: ${error.message}. As a superuser run "ALTER ROLE ${user} CREATEDB", ${alternative}.`;
  }
  // SQLSTATE class 28 is "invalid authorization specification".
  if (error.code?.startsWith('28')) {
    return `PostgreSQL refused role "${user}". Create it with "createuser --createdb --pwprompt ${user}", ${alternative}.`;
  }
  return `PostgreSQL: ${error.message}.`;
}
