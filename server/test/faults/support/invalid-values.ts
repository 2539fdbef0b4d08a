import { randomUUID } from 'node:crypto';

const NESTING_DEPTH = 10_000;

function encodeCursor(values: unknown[]) {
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

const WRONG_TYPES = [undefined, null, true, 0, [], [null], {}, { length: 1, toString: 1 }];
const NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308];
const TEXTS = ['', ' ', '\0', 'a\0b', '\ud800', '\\', '%_\'"', '__proto__', '가'.repeat(5000), '😀'.repeat(20)];
const AMOUNTS = ['NaN', 'Infinity', '-1', '0', '1e9', '0.001', '9'.repeat(12), '9'.repeat(15), '9'.repeat(40)];
const DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '0001-01-01', '9999-12-31', '2027-13', '0000-01', '9999-12'];
const CURSORS = [
  ['2027-02-30T00:00:00.000Z', randomUUID()],
  ['0000-01-01T00:00:00.000Z', randomUUID()],
  ['2027-01-01', 'no uuid'],
  ['\0', '\0'],
  [1e308, null],
].map(encodeCursor);

/** Values that are invalid, or extreme, for most fields. */
export const INVALID_VALUES = [...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...AMOUNTS, ...DATES, ...CURSORS, randomUUID()];

export const INVALID_JSON_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '{"a":"\0"}',
  '{"__proto__":{"a":1}}',
  '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH),
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
  JSON.stringify({ text: 'a'.repeat(70_000) }),
];

export const INVALID_CONTENT_TYPES = ['text/plain', 'application/octet-stream', 'multipart/form-data', ';'];

/** Lists copies of `value` in which one field or element, at any depth, is one of INVALID_VALUES. */
export function listMutations(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([key, child]) =>
    [...INVALID_VALUES, ...listMutations(child)].map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  );
}

/** Lists copies of `content` that are cut short or have one byte changed. */
export function listCorruptedFiles(content: Buffer, getRandom: () => number): Buffer[] {
  const getOffset = () => Math.floor(getRandom() * content.length);
  return Array.from({ length: 10 }).flatMap(() => {
    const changedContent = Buffer.from(content);
    changedContent[getOffset()] ^= 0xff;
    return [changedContent, content.subarray(0, getOffset())];
  });
}
