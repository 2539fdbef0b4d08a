import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { normalizeTypedText } from '../common/typed-text.js';

type Query = SelectQueryBuilder<ObjectLiteral>;

/** Keeps the rows in which one of `columns` contains the literal `search`, ignoring case, spaces and hyphens. */
export function addTextSearch(query: Query, columns: string[], search: string | undefined): void {
  if (search) {
    query.andWhere(`(${columns.map(createCondition).join(' OR ')})`, { searchPattern: createPattern(search) });
  }
}

/** `addTextSearch` for columns of joined tables that each have a trigram index, which one OR could not use. */
export function addIndexedTextSearch(query: Query, columns: string[], search: string | undefined): void {
  if (search) {
    const id = `${query.alias}.id`;
    const matches = columns.map((column) => query.clone().select(id).where(createCondition(column)).getQuery());
    query.andWhere(`${id} IN (${matches.join(' UNION ')})`, { searchPattern: createPattern(search) });
  }
}

/** The trigram indexes are on this expression. */
function createCondition(column: string): string {
  return `lower(replace(replace(${column}, '-', ''), ' ', '')) LIKE lower(:searchPattern)`;
}

function createPattern(search: string): string {
  const text = normalizeTypedText(search).replace(/[- ]/g, '');
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
