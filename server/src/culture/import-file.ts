import { z } from 'zod';
import { DomainError } from '../common/errors/domain-error.js';
import type { FieldProblem } from '../common/errors/problem.dto.js';
import { normalizeTypedText } from '../common/typed-text.js';
import { type ItemFields, itemFieldsSchema } from './dto/culture-editing.dto.js';

const MAX_ROW_COUNT = 500;
const CASE_INSENSITIVE_FIELDS = ['kind', 'language'];

export type ImportRow = { title: string | null } & ({ fields: ItemFields } | { problems: FieldProblem[] });

export function parseImportFile(bytes: Buffer): ImportRow[] {
  const rows = parseJson(decodeText(bytes));
  if (!Array.isArray(rows) || rows.length === 0) {
    throw new DomainError('IMPORT_NOT_A_LIST', 'The file must hold an array with at least one item');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new DomainError('IMPORT_TOO_MANY_ROWS', `The file has ${rows.length} rows; the maximum is ${MAX_ROW_COUNT}`);
  }
  return rows.map(parseRow);
}

function decodeText(bytes: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DomainError('IMPORT_NOT_UTF8', 'The file is not UTF-8 text');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new DomainError('IMPORT_NOT_JSON', String(error));
  }
}

function parseRow(row: unknown): ImportRow {
  const { data: record } = z.record(z.string(), z.unknown()).safeParse(row);
  if (!record) {
    return { title: null, problems: [{ field: null, cause: 'invalid' }] };
  }
  const values = Object.fromEntries(
    Object.entries(record).map(([key, value]) => {
      const field = resolveField(key);
      return [field, normalizeValue(field, value)];
    }),
  );
  const title = itemFieldsSchema.shape.title.safeParse(values.title).data ?? null;
  const { data: fields, error } = itemFieldsSchema.safeParse(values);
  if (fields) {
    return { title, fields };
  }
  const problemsByField = new Map(error.issues.map((issue) => [issue.path[0], describeIssue(issue, values)]));
  return { title, problems: [...problemsByField.values()] };
}

/** Reads `publish_date` and `Publish Date` as `publishDate`. */
function resolveField(key: string): string {
  const compactKey = key.replace(/[\s_-]/g, '').toLowerCase();
  return Object.keys(itemFieldsSchema.shape).find((field) => field.toLowerCase() === compactKey) ?? key;
}

/** An export from a spreadsheet has blank text for a missing value, and a number for a title such as 1984. */
function normalizeValue(field: string, value: unknown): unknown {
  const text = typeof value === 'number' ? String(value) : value;
  if (typeof text !== 'string') {
    return value;
  }
  return (CASE_INSENSITIVE_FIELDS.includes(field) ? normalizeTypedText(text).toLowerCase() : text).trim() || null;
}

function describeIssue({ path, code }: z.core.$ZodIssue, values: Record<string, unknown>): FieldProblem {
  const field = String(path[0]);
  if (values[field] === undefined || values[field] === null) {
    return { field, cause: 'missing' };
  }
  return { field, cause: code === 'too_big' ? 'too_long' : 'invalid' };
}
