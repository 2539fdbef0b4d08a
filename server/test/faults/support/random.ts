import { createHash } from 'node:crypto';

const SEED = process.env.FAULT_SEED ?? '1';

/** Returns a generator of numbers in [0, 1). Each `streamName` has its own sequence for a given FAULT_SEED. */
export function createRandom(streamName: string) {
  let drawCount = 0;
  return () => createHash('sha256').update(`${SEED}:${streamName}:${drawCount++}`).digest().readUInt32BE() / 2 ** 32;
}

export function shuffleItems<Item>(items: Item[], getRandom: () => number): Item[] {
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
