/** Counts the digits in typed or pasted text, full-width ones included. */
export function countDigits(text: string): number {
  return text.normalize('NFKC').replace(/\D/g, '').length;
}

/** Separates a code into groups of `groupSize` characters; a remainder joins the last group. */
export function splitIntoGroups(code: string, groupSize: number): string {
  return code.replace(new RegExp(`.{${groupSize}}(?=.{${groupSize}})`, 'g'), '$& ');
}
