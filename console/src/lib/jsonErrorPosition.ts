import { ApiError } from './apiError';

/** Reads the JSON parser's message, which names either a line and column or the text around the error. */
export function getJsonErrorPosition(error: unknown): { line: string; column: string } | { excerpt: string } | null {
  if (!(error instanceof ApiError) || error.code !== 'IMPORT_NOT_JSON') {
    return null;
  }
  const [, line, column] = /\(line (\d+) column (\d+)\)$/.exec(error.message) ?? [];
  if (line && column) {
    return { line, column };
  }
  const [, excerpt] = /, (?:\.{3})?"(.+)"(?:\.{3})? is not valid JSON$/s.exec(error.message) ?? [];
  return excerpt ? { excerpt } : null;
}
