import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { normalizeTypedText } from '../common/typed-text.js';

/** Keeps the rows in which one of `columns` contains `search`, ignoring case. No character is a wildcard. */
export function addTextSearch(
  query: SelectQueryBuilder<ObjectLiteral>,
  columns: string[],
  search: string | undefined,
): void {
  if (search) {
    const conditions = columns.map((column) => `strpos(lower(${column}), lower(:search)) > 0`);
    query.andWhere(`(${conditions.join(' OR ')})`, { search: normalizeTypedText(search) });
  }
}
