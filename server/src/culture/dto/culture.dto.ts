import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { nextCursorSchema, pageQuerySchema } from '../../common/pagination.js';
import { createTextSchema } from '../../common/text-schema.js';
import { CULTURE_KINDS, type CultureItem, LANGUAGES } from '../culture-item.entity.js';

const EXCERPT_LINE_COUNT = 3;
const MAX_FIRST_LINE_LENGTH = 100;
const DEFAULT_SEND_HOUR = 8;

export const cultureItemSchema = z.object({
  id: z.string(),
  kind: z.enum(CULTURE_KINDS),
  language: z.enum(LANGUAGES),
  title: z.string(),
  body: z.string().describe('Plain text. A blank line separates stanzas and paragraphs'),
  excerpt: z.string().describe('The first lines of the body'),
  author: z.string().nullable(),
  venue: z.string().nullable(),
  startDate: z.iso.date().nullable(),
  endDate: z.iso.date().nullable(),
  source: z.string().nullable().describe('The credit: a text or an address'),
  imageUrl: z.string().nullable().describe("Relative to the API's address. Append ?variant=thumbnail for a card"),
});

const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).default('ko').describe("The reader's language") });

export const searchSchema = createTextSchema(100).optional().describe('Part of a title, author or venue');

export class CultureItemDto extends createZodDto(cultureItemSchema) {}

export class CulturePageDto extends createZodDto(
  z.object({ items: z.array(cultureItemSchema), nextCursor: nextCursorSchema }),
) {}

export class LanguageQueryDto extends createZodDto(languageQuerySchema) {}

export class CultureQueryDto extends createZodDto(
  pageQuerySchema.extend({
    ...languageQuerySchema.shape,
    kind: z.enum([...CULTURE_KINDS, 'except_literature']).optional(),
    search: searchSchema,
  }),
) {}

export class TodayLiteratureDto extends createZodDto(
  z.object({ date: z.iso.date(), item: cultureItemSchema.nullable() }),
) {}

export class DailyLiteratureListDto extends createZodDto(
  z.object({
    items: z.array(z.object({ id: z.string(), date: z.iso.date(), title: z.string(), firstLine: z.string() })),
  }),
) {}

export class CreateBookmarkDto extends createZodDto(z.object({ cultureItemId: z.uuid() })) {}

export class BookmarkIdListDto extends createZodDto(
  z.object({ items: z.array(z.string()).describe('Culture item ids') }),
) {}

export class NotificationPrefDto extends createZodDto(
  z.object({
    deviceId: createTextSchema(100).min(1),
    dailyLiterature: z.boolean(),
    sendHour: z.int().min(0).max(23).default(DEFAULT_SEND_HOUR),
  }),
) {}

export function mapToCultureItemDto(item: CultureItem): CultureItemDto {
  const [firstStanza = ''] = item.body.split('\n\n', 1);
  return {
    ...item,
    excerpt: firstStanza.split('\n', EXCERPT_LINE_COUNT).join('\n'),
    imageUrl: item.imageId && `/culture/images/${item.imageId}`,
  };
}

/** The first line of prose is a whole paragraph, so it is cut. */
export function getFirstLine({ body }: CultureItem): string {
  const characters = [...(body.split('\n', 1)[0] ?? '')];
  return characters.length > MAX_FIRST_LINE_LENGTH
    ? `${characters.slice(0, MAX_FIRST_LINE_LENGTH).join('')}…`
    : characters.join('');
}
