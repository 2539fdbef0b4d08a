// Lets a worker thread load TypeScript source. `--import tsx` registers itself only in the main thread.
import { isMainThread } from 'node:worker_threads';

if (!isMainThread) {
  const { register } = await import('tsx/esm/api');
  register();
}
