import type { FieldProblem } from '../common/errors/problem.dto.js';
import type { ItemFields } from './dto/culture-editing.dto.js';

const REQUIRED_FIELDS: Record<ItemFields['kind'], (keyof ItemFields)[]> = {
  book: ['author'],
  exhibition: ['venue', 'startDate'],
  performance: ['venue', 'startDate'],
  literature: [],
};

/** The rules that concern more than one field. */
export function listFieldProblems(fields: ItemFields): FieldProblem[] {
  const { kind, startDate, endDate, publishDate, dailyDate } = fields;
  const problems = REQUIRED_FIELDS[kind]
    .filter((field) => fields[field] === null)
    .map((field): FieldProblem => ({ field, cause: 'missing' }));
  if (startDate && endDate && endDate < startDate) {
    problems.push({ field: 'endDate', cause: 'before_start_date' });
  }
  if (dailyDate && kind !== 'literature') {
    problems.push({ field: 'dailyDate', cause: 'not_literature' });
  }
  if (dailyDate && !publishDate) {
    problems.push({ field: 'publishDate', cause: 'missing' });
  }
  if (dailyDate && publishDate && dailyDate < publishDate) {
    problems.push({ field: 'dailyDate', cause: 'before_publish_date' });
  }
  return problems;
}
