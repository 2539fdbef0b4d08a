import pg from 'pg';
import type { DataSource } from 'typeorm';

export interface PreparedQuery {
  name: string;
  text: string;
}

/**
 * Runs SQL as a named prepared statement on TypeORM's pool, skipping query building and entity hydration.
 * Only for a query that a profile shows to be hot.
 */
export async function runPreparedQuery<Row extends pg.QueryResultRow>(
  { driver }: DataSource,
  query: PreparedQuery,
  values: unknown[],
): Promise<Row[]> {
  if (!('master' in driver && driver.master instanceof pg.Pool)) {
    throw new Error(`Query ${query.name} needs a connected PostgreSQL data source`);
  }
  const { rows } = await driver.master.query<Row>({ ...query, values });
  return rows;
}
