import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/faults/*.fault-spec.ts'],
    // The crash test mostly waits, so the other files run beside it.
    maxWorkers: 2,
    maxConcurrency: 12,
    reporters: 'verbose',
    testTimeout: 300_000,
    hookTimeout: 900_000,
  },
});
