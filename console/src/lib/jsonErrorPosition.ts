export type JsonErrorPosition = { line: number; column: number } | { excerpt: string };

/** `parserMessage` names either the offset of the error in `text` or the characters around it. */
export function getJsonErrorPosition(parserMessage: string, text: string): JsonErrorPosition | null {
  const [, excerpt] = /, (?:\.{3})?"(.+)"(?:\.{3})? is not valid JSON$/s.exec(parserMessage) ?? [];
  if (excerpt) {
    return { excerpt };
  }
  const [, offset] = /at position (\d+)/.exec(parserMessage) ?? [];
  if (!offset) {
    return null;
  }
  const precedingText = text.slice(0, Number(offset));
  return { line: precedingText.split('\n').length, column: precedingText.length - precedingText.lastIndexOf('\n') };
}
