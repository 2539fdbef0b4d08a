import { setTimeout } from 'node:timers/promises';

/** Calls `takeSample` every `intervalMs` until `work` settles, and returns the samples. */
export async function sampleUntilSettled<Sample>(
  work: Promise<unknown>,
  intervalMs: number,
  takeSample: () => Promise<Sample>,
) {
  const samples: Sample[] = [];
  let isSettled = false;
  void Promise.allSettled([work]).then(() => (isSettled = true));

  while (!isSettled) {
    samples.push(await takeSample());
    await setTimeout(intervalMs);
  }
  return samples;
}
