import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { normalizeTypedText } from '../common/typed-text.js';

/** Keeps the rows in which one of `columns` contains the literal `search`, ignoring case, spaces and hyphens. */
export function addTextSearch(
  query: SelectQueryBuilder<ObjectLiteral>,
  columns: string[],
  search: string | undefined,
): void {
  if (search) {
    const conditions = columns.map(
      (column) => `strpos(lower(replace(replace(${column}, '-', ''), ' ', '')), lower(:search)) > 0`,
    );
    query.andWhere(`(${conditions.join(' OR ')})`, { search: normalizeTypedText(search).replace(/[- ]/g, '') });
  }
}
