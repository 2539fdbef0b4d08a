import DataLoader from 'dataloader';
import { Any, type FindManyOptions, type FindOptionsWhere, type Repository } from 'typeorm';

const MAX_BATCH_SIZE = 100;

/**
 * Lists the rows that have the UUID `key`, in either case. Callers in one batch may receive the same objects, so they
 * must not change them. The query takes its own connection, outside any transaction of the caller.
 */
export type RowLoader<Row> = (key: string) => Promise<Row[]>;

/**
 * The calls of one event loop iteration share a query, which under load saves most of the cost of building and
 * sending it. Nothing is cached, and the query starts after each of its calls, so no result is older than its call.
 */
export function createRowLoader<Row>(
  findRows: (keys: string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): RowLoader<Row> {
  const loader = new DataLoader<string, Row[]>(
    async (keys) => {
      const rowsByKey = new Map<string, Row[]>(keys.map((key) => [key, []]));
      for (const row of await findRows([...rowsByKey.keys()])) {
        rowsByKey.get(getKey(row))?.push(row);
      }
      return keys.map((key) => rowsByKey.get(key) ?? []);
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key.toLowerCase());
}

/** A loader whose key is the `userId` column. */
export function createMemberRowLoader<Row extends { userId: string }>(
  repository: Repository<Row>,
  { where = {}, ...options }: Pick<FindManyOptions<Row>, 'where' | 'order' | 'relations'> = {},
): RowLoader<Row> {
  const filters: FindOptionsWhere<Row>[] = Array.isArray(where) ? where : [where];
  return createRowLoader(
    (userIds) => repository.find({ ...options, where: filters.map((filter) => ({ ...filter, userId: Any(userIds) })) }),
    ({ userId }) => userId,
  );
}
