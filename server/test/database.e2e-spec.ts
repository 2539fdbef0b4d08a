import { expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase, dropDatabase } from '../dev/database.js';
import { migrateDatabase } from '../src/database/migrate-database.js';
import { database } from './support/stack.js';

it('survives an error on a connection that has just left the pool', async () => {
  const client = await database.dataSource.driver.master.connect();

  expect(() => client.emit('error', new Error('terminating connection'))).not.toThrow();

  client.release();
});

it('migrates an empty database from two parallel commands', async () => {
  const databaseUrl = await createEmptyDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  const results = await Promise.allSettled([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
