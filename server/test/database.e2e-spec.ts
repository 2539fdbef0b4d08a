import { expect, it } from 'vitest';
import { database } from './support/stack.js';

it('survives an error on a connection that has just left the pool', async () => {
  const client = await database.dataSource.driver.master.connect();

  expect(() => client.emit('error', new Error('terminating connection'))).not.toThrow();

  client.release();
});
