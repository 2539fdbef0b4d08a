/** Groups a number that was typed as digits only; any other form is returned as typed. */
export function hyphenatePhone(phone: string): string {
  return phone.replace(/^(0\d{2})(\d{3,4})(\d{4})$/, '$1-$2-$3');
}
