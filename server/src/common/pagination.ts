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
  /** A property of the query's main entity. The id breaks ties. */
  sortProperty: keyof Entity & string;
  direction: 'ASC' | 'DESC';
  /** The id of the previous page's last row. */
  cursor: string | undefined;
  mapRow: (row: Entity) => Item;
}

/** Keyset pagination. `query` may join to-one relations only. */
export async function fetchPage<Entity extends { id: string }, Item>(
  query: SelectQueryBuilder<Entity>,
  { sortProperty, direction, cursor, mapRow }: PageOptions<Entity, Item>,
): Promise<Page<Item>> {
  const sortColumn = `${query.alias}.${sortProperty}`;
  const idColumn = `${query.alias}.id`;
  if (cursor) {
    const cursorKey = query
      .clone()
      .select(sortColumn, 'sort_key')
      .addSelect(idColumn, 'id')
      .where(`${idColumn} = :cursor`);
    query.andWhere(`(${sortColumn}, ${idColumn}) ${direction === 'ASC' ? '>' : '<'} (${cursorKey.getQuery()})`, {
      cursor,
    });
  }
  const rows = await query
    .orderBy({ [sortColumn]: direction, [idColumn]: direction })
    .limit(PAGE_SIZE + 1)
    .getMany();

  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return { items: rows.slice(0, PAGE_SIZE).map(mapRow), nextCursor: lastRow?.id ?? null };
}
