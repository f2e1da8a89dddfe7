const FIGURE = /^([1-9]\d{0,2}(?:['’,.\s]\d{3})+|[1-9]\d*)(?:[.,]0{1,2})?$/;
const EXPONENT = /^([1-9])(?:[.,](\d+))?E\+?(\d\d?)$/i;

/** The digits of a postcode or a number that a spreadsheet has shown as a figure: `8'001`, `8001.00`, `8.001E+03`. */
export function digitsOf(cell: string): string | undefined {
  const text = cell.normalize('NFKC');
  const [, first, rest = '', power] = EXPONENT.exec(text) ?? [];
  if (first) return rest.length >= Number(power) ? `${first}${rest.slice(0, Number(power))}` : undefined;
  return FIGURE.exec(text)?.[1]?.replace(/\D/g, '');
}

/** `4.17956E+10`, whose last digits are gone. */
export const isRounded = (cell: string): boolean => EXPONENT.test(cell) && !digitsOf(cell);

/** Excel takes a Swiss phone number for a figure, and drops its zero or its plus. */
export function withLeadingZero(cell: string): string {
  const figure = digitsOf(cell) ?? cell;
  if (/^[2-9]\d ?\d{3} ?\d\d ?\d\d$/.test(figure)) return `0${figure}`;
  return /^41[2-9]\d{8}$/.test(figure) ? `+${figure}` : cell;
}
