import { createZodDto } from 'nestjs-zod';
import { z } from 'zod';
import { getToday } from '../../common/dates.js';
import { fieldProblemSchema } from '../../common/errors/problem.dto.js';
import { nextCursorSchema, pageQuerySchema } from '../../common/pagination.js';
import { createLineSchema, createTextSchema } from '../../common/text-schema.js';
import { CULTURE_KINDS, type CultureItem, LANGUAGES } from '../culture-item.entity.js';
import { cultureItemSchema, mapToCultureItemDto, searchSchema } from './culture.dto.js';

const PUBLICATION_STATES = ['unpublished', 'scheduled', 'published'] as const;
export type PublicationState = (typeof PUBLICATION_STATES)[number];

const dateSchema = z.iso.date().regex(/^[12]/, 'expected a year from 1000 to 2999');

export const itemFieldsSchema = z.object({
  kind: z.enum(CULTURE_KINDS),
  language: z.enum(LANGUAGES),
  title: createLineSchema(100),
  // A line of only spaces counts as blank, and several blank lines as one.
  body: createTextSchema(10_000)
    .overwrite((text) =>
      text
        .split('\n')
        .map((line) => line.trimEnd())
        .join('\n')
        .replace(/\n{3,}/g, '\n\n'),
    )
    .min(1),
  author: createLineSchema(100).nullable().default(null),
  venue: createLineSchema(100).nullable().default(null),
  startDate: dateSchema.nullable().default(null),
  endDate: dateSchema.nullable().default(null),
  source: createLineSchema(500).nullable().default(null),
  publishDate: dateSchema.nullable().default(null).describe('Readers see it from this date; null is unpublished'),
  dailyDate: dateSchema.nullable().default(null).describe('The date on which it is the daily literature'),
});

export type ItemFields = z.output<typeof itemFieldsSchema>;

const editedItemSchema = cultureItemSchema.extend({
  imageUrl: z.string().nullable().describe("Relative to the API's address; it needs a staff session"),
  state: z.enum(PUBLICATION_STATES),
  publishDate: z.iso.date().nullable(),
  dailyDate: z.iso.date().nullable(),
  version: z.int(),
  updatedAt: z.iso.datetime(),
});

export class CreateCultureItemDto extends createZodDto(itemFieldsSchema) {}

export class UpdateCultureItemDto extends createZodDto(
  itemFieldsSchema.extend({ version: z.int32().describe('The version that the editor saw') }),
) {}

export class EditedItemDto extends createZodDto(editedItemSchema) {}

export class EditedItemPageDto extends createZodDto(
  z.object({ items: z.array(editedItemSchema), nextCursor: nextCursorSchema }),
) {}

export class EditedItemQueryDto extends createZodDto(
  pageQuerySchema.extend({
    state: z.enum(PUBLICATION_STATES).optional(),
    kind: z.enum(CULTURE_KINDS).optional(),
    language: z.enum(LANGUAGES).optional(),
    search: searchSchema,
  }),
) {}

export class DailyPlanDto extends createZodDto(
  z.object({
    items: z.array(
      z.object({
        date: z.iso.date(),
        id: z.string(),
        title: z.string(),
        author: z.string().nullable(),
        isScheduled: z.boolean().describe('Chosen by an editor, not by the rotation'),
      }),
    ),
  }),
) {}

export class ImportQueryDto extends createZodDto(
  z.object({
    state: z.enum(['unpublished', 'published']).default('unpublished').describe('Of a row without a publishDate'),
  }),
) {}

export class ImportResultDto extends createZodDto(
  z.object({
    items: z.array(
      z.object({
        rowNumber: z.int().describe('From 1'),
        title: z.string().nullable(),
        result: z.enum(['created', 'duplicate', 'invalid']),
        id: z.string().nullable().describe('The created or the existing item'),
        problems: z.array(fieldProblemSchema),
      }),
    ),
  }),
) {}

export function mapToEditedItemDto(item: CultureItem): EditedItemDto {
  return {
    ...item,
    ...mapToCultureItemDto(item),
    imageUrl: item.imageId && `/staff/culture/images/${item.imageId}`,
    state: getPublicationState(item),
    updatedAt: item.updatedAt.toISOString(),
  };
}

function getPublicationState({ publishDate }: CultureItem): PublicationState {
  if (publishDate === null) {
    return 'unpublished';
  }
  return publishDate > getToday() ? 'scheduled' : 'published';
}
