import { isEvent } from '@ondam/app/src/lib/culture';
import { getToday } from '@ondam/app/src/lib/dates';
import type { Language } from '@ondam/app/src/lib/language';
import type { CultureFields, CultureItem, CultureKind, FieldProblem, PublicationState } from '../api/types';

export const CULTURE_KINDS: CultureKind[] = ['literature', 'book', 'exhibition', 'performance'];
export const CULTURE_LANGUAGES: Language[] = ['ko', 'en'];
export const PUBLICATION_STATES: PublicationState[] = ['unpublished', 'scheduled', 'published'];

const TEXT_FIELDS = ['title', 'body', 'author', 'venue', 'source'] as const;

export const MAX_LENGTHS: Record<string, number> = { title: 100, body: 10_000, author: 100, venue: 100, source: 500 };

const REQUIRED_FIELDS: Record<CultureKind, (keyof CultureFields)[]> = {
  literature: ['title', 'body'],
  book: ['title', 'body', 'author'],
  exhibition: ['title', 'body', 'venue', 'startDate'],
  performance: ['title', 'body', 'venue', 'startDate'],
};

export type ImageChange = File | 'removed' | 'unchanged';

export interface CultureFormValues extends Record<keyof CultureFields, string> {
  kind: CultureKind;
  language: Language;
  state: PublicationState;
  image: ImageChange;
}

export interface FormProblem {
  field: string | null;
  cause: FieldProblem['cause'] | 'not_future' | 'in_past';
}

export function canHaveDailyDate({ kind, state }: CultureFormValues): boolean {
  return kind === 'literature' && state !== 'unpublished';
}

export function createFormValues(item: CultureItem | null, defaultLanguage: Language): CultureFormValues {
  return {
    kind: item?.kind ?? 'literature',
    language: item?.language ?? defaultLanguage,
    title: item?.title ?? '',
    body: item?.body ?? '',
    author: item?.author ?? '',
    venue: item?.venue ?? '',
    startDate: item?.startDate ?? '',
    endDate: item?.endDate ?? '',
    source: item?.source ?? '',
    state: item?.state ?? 'unpublished',
    publishDate: (item?.state === 'scheduled' && item.publishDate) || '',
    dailyDate: item?.dailyDate ?? '',
    image: 'unchanged',
  };
}

/** Omits the values of the inputs that the chosen kind and state hide. */
export function mapToFields(values: CultureFormValues, storedItem: CultureItem | null): CultureFields {
  const { kind, language } = values;
  return {
    kind,
    language,
    title: values.title.trim(),
    body: values.body.trim(),
    author: values.author.trim() || null,
    venue: (isEvent(kind) && values.venue.trim()) || null,
    startDate: (kind !== 'literature' && values.startDate) || null,
    endDate: (isEvent(kind) && values.endDate) || null,
    source: values.source.trim() || null,
    publishDate: getPublishDate(values, storedItem),
    dailyDate: (canHaveDailyDate(values) && values.dailyDate) || null,
  };
}

/** The server checks the rules between fields, such as the order of dates. */
export function listFormProblems(values: CultureFormValues, storedItem: CultureItem | null): FormProblem[] {
  const fields = mapToFields(values, storedItem);
  const missingFields = REQUIRED_FIELDS[fields.kind].filter((field) => !fields[field]);
  const overlongFields = TEXT_FIELDS.filter(
    (field) => countCharacters(fields[field] ?? '') > (MAX_LENGTHS[field] ?? Infinity),
  );
  const problems = [
    ...missingFields.map((field): FormProblem => ({ field, cause: 'missing' })),
    ...overlongFields.map((field): FormProblem => ({ field, cause: 'too_long' })),
  ];
  if (values.state === 'scheduled' && values.publishDate <= getToday()) {
    problems.push({ field: 'publishDate', cause: 'not_future' });
  }
  if (fields.dailyDate && fields.dailyDate !== storedItem?.dailyDate && fields.dailyDate < getToday()) {
    problems.push({ field: 'dailyDate', cause: 'in_past' });
  }
  return problems;
}

/** Counts as the server does: code points in NFC. */
function countCharacters(text: string): number {
  return [...text.normalize('NFC')].length;
}

function getPublishDate({ state, publishDate }: CultureFormValues, storedItem: CultureItem | null): string | null {
  switch (state) {
    case 'unpublished':
      return null;
    case 'scheduled':
      return publishDate || null;
    case 'published':
      return storedItem?.state === 'published' ? storedItem.publishDate : getToday();
  }
}
