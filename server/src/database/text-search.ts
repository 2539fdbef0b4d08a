import type { ObjectLiteral, SelectQueryBuilder } from 'typeorm';
import { normalizeTypedText } from '../common/typed-text.js';

type Query = SelectQueryBuilder<ObjectLiteral>;

/** `termIndex` selects the query parameters of `term`. */
type ConditionFactory = (column: string, termIndex: number, term: string) => string;

/** A trigram index cannot serve a text of 1 or 2 characters. */
const SHORT_TEXT_PATTERN = /^.{1,2}$/u;

/** With more matches, reading the rows in page order fills a page sooner than collecting and sorting every match. */
export const MAX_COLLECTED_MATCH_COUNT = 1000;

/** Keeps the rows in which one of `columns` contains the literal `search`, ignoring case, spaces and hyphens. */
export function addTextSearch(query: Query, columns: string[], search: string | undefined): void {
  if (search) {
    query.andWhere(combineConditions(columns, search, createLikeCondition), createParameters(search));
  }
}

/** `addTextSearch` for columns of one table that each have a trigram index and a short substring index. */
export function addIndexedTextSearch(query: Query, columns: string[], search: string | undefined): void {
  if (search) {
    query.andWhere(combineConditions(columns, search, createIndexedCondition), createParameters(search));
  }
}

/** `addIndexedTextSearch` for columns of joined tables, whose indexes one OR could not use. */
export async function addJoinedTextSearch(query: Query, columns: string[], search: string | undefined): Promise<void> {
  if (!search) {
    return;
  }
  const ids = await listMatchingIds(query, columns, search);
  if (ids.length > MAX_COLLECTED_MATCH_COUNT) {
    addTextSearch(query, columns, search);
  } else {
    query.andWhere(`${query.alias}.id = ANY(:matchingIds)`, { matchingIds: ids });
  }
}

/** Stops above `MAX_COLLECTED_MATCH_COUNT`. An id occurs once for each column that matches. */
async function listMatchingIds(query: Query, columns: string[], search: string): Promise<string[]> {
  const rowLimit = MAX_COLLECTED_MATCH_COUNT + 1;
  // PostgreSQL plans each branch of a union without regard to the outer limit.
  const branches = columns.map((column) => {
    const matches = query.clone().select(`${query.alias}.id`, 'id');
    addIndexedTextSearch(matches, [column], search);
    return `(${matches.limit(rowLimit).getQuery()})`;
  });
  const rows = await query.dataSource.transaction(async (manager) => {
    // The planner overestimates a rare text's matches, and starting its workers takes 10 ms for a query of 0.2 ms.
    await manager.query('SET LOCAL max_parallel_workers_per_gather = 0');
    return manager
      .createQueryBuilder()
      .select('id')
      .from(`(${branches.join(' UNION ALL ')})`, 'match')
      .setParameters({ ...query.getParameters(), ...createParameters(search) })
      .limit(rowLimit)
      .getRawMany<{ id: string }>();
  });
  return rows.map(({ id }) => id);
}

function combineConditions(columns: string[], search: string, createCondition: ConditionFactory): string {
  const conditions = listSearchTerms(search).flatMap((term, termIndex) =>
    columns.map((column) => createCondition(column, termIndex, term)),
  );
  return `(${conditions.join(' OR ')})`;
}

function createIndexedCondition(column: string, termIndex: number, term: string): string {
  return SHORT_TEXT_PATTERN.test(term)
    ? `list_short_substrings(${createSearchExpression(column)}) @> ARRAY[lower(:searchTerm${termIndex})]`
    : createLikeCondition(column, termIndex);
}

function createLikeCondition(column: string, termIndex: number): string {
  return `${createSearchExpression(column)} LIKE lower(:searchPattern${termIndex})`;
}

/** The search indexes are on this expression. */
function createSearchExpression(column: string): string {
  return `lower(replace(replace(${column}, '-', ''), ' ', ''))`;
}

function createParameters(search: string): ObjectLiteral {
  const parameters: ObjectLiteral = {};
  for (const [termIndex, term] of listSearchTerms(search).entries()) {
    parameters[`searchTerm${termIndex}`] = term;
    parameters[`searchPattern${termIndex}`] = `%${term.replace(/[\\%_]/g, '\\$&')}%`;
  }
  return parameters;
}

/** Includes `search` as typed, because stored text keeps characters such as ㈜ and Ⅱ that normalization replaces. */
function listSearchTerms(search: string): string[] {
  return [...new Set([search, normalizeTypedText(search)].map((text) => text.replace(/[- ]/g, '')))];
}
