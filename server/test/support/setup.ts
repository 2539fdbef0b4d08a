// Gives each test file its own API, database and fake server.
import { afterAll, beforeEach, vi } from 'vitest';
import { startStack } from './stack.js';

const stack = await startStack();

beforeEach(() => {
  vi.setSystemTime('2027-01-08T10:00:00+09:00');
  stack.fakeServer.faults.length = 0;
});

afterAll(async () => {
  vi.useRealTimers();
  await stack.stopStack();
});
