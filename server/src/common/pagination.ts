import { createZodDto } from 'nestjs-zod';
import type { SelectQueryBuilder } from 'typeorm';
import { z } from 'zod';

const PAGE_SIZE = 20;

export const pageQuerySchema = z.object({ cursor: z.uuid().optional().describe("The previous page's nextCursor") });
export const nextCursorSchema = z.string().nullable();

export class PageQueryDto extends createZodDto(pageQuerySchema) {}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

interface PageOptions<Entity, Item> {
  /** Properties of the query's main entity. The last one must be unique. */
  sortProperties: (keyof Entity & string)[];
  direction: 'ASC' | 'DESC';
  /** The id of the previous page's last row. */
  cursor: string | undefined;
  mapRow: (row: Entity) => Item;
}

/** Keyset pagination. `query` may join to-one relations only. */
export async function fetchPage<Entity extends { id: string }, Item>(
  query: SelectQueryBuilder<Entity>,
  { sortProperties, direction, cursor, mapRow }: PageOptions<Entity, Item>,
): Promise<Page<Item>> {
  const sortColumns = sortProperties.map((property) => `${query.alias}.${property}`);
  if (cursor) {
    const sortKey = sortColumns.join(', ');
    const cursorKey = query.clone().select(sortKey).where(`${query.alias}.id = :cursor`);
    query.andWhere(`(${sortKey}) ${direction === 'ASC' ? '>' : '<'} (${cursorKey.getQuery()})`, { cursor });
  }
  const rows = await query
    .orderBy(Object.fromEntries(sortColumns.map((column) => [column, direction])))
    .limit(PAGE_SIZE + 1)
    .getMany();

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(mapRow), nextCursor: lastRow?.id ?? null };
}
