import type { FindOptionsWhere, Repository } from 'typeorm';
import { DomainError } from '../common/errors/domain-error.js';

interface Ownership<Row> {
  /** Matches the rows that the member may write. */
  owner: FindOptionsWhere<Row>;
  maxRowCount: number;
}

/**
 * Saves a row whose id the client may have chosen, so that a retried request updates it instead of adding another.
 * The caller holds the member's row lock. Returns the id.
 */
export async function saveOwnedRow<Row extends { id: string }>(
  repository: Repository<Row>,
  row: Row,
  { owner, maxRowCount }: Ownership<Row>,
): Promise<string> {
  const rowQuery = repository.createQueryBuilder().where({ id: row.id });
  const isRetry = Boolean(row.id) && (await rowQuery.getExists());
  if (isRetry && !(await rowQuery.andWhere(owner).getExists())) {
    throw new DomainError('NOT_FOUND', `id ${row.id} not found in ${repository.metadata.tableName}`);
  }
  if (!isRetry && (await repository.countBy(owner)) >= maxRowCount) {
    throw new DomainError(
      'ITEM_LIMIT_REACHED',
      `The member has ${maxRowCount} rows in ${repository.metadata.tableName}`,
    );
  }
  const { id } = await repository.save(row);
  return id;
}
