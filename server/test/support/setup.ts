// Gives each test file its own API, database and fake server.
import { afterAll, beforeEach, vi } from 'vitest';
import { startStack, TEST_START_TIME } from './stack.js';

const stack = await startStack();

beforeEach(() => {
  vi.setSystemTime(TEST_START_TIME);
  stack.fakeServer.faults.length = 0;
});

afterAll(async () => {
  vi.useRealTimers();
  await stack.stopStack();
});
