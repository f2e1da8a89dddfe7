/** A mobile or landline number of Switzerland has nine digits after its 0 or its +41. */
const SWISS = /^(?:0041|41)?0?([2-9]\d{8})$/;

/** The nine digits of a Swiss number, from its digits in any spelling. */
export const swissDigits = (digits: string): string | undefined => SWISS.exec(digits)?.[1];

/**
 * The same for every spelling of a number: `079 555 01 02`, `+41 (0)79 555 01 02` and Excel's `795550102`.
 * It is empty for text without digits.
 */
export function phoneKey(number: string): string {
  const text = number.replace('(0)', '');
  const digits = `${/^\D*\+/.test(text) ? '00' : ''}${text.replace(/\D/g, '')}`;
  const national = swissDigits(digits);
  return national ? `0041${national}` : digits;
}

/** What a phone dials: the first number in the text, without its spaces or a remark after it. */
export function dialString(number: string): string {
  const first = /\+?\(?\d[\d\s()./'-]*/.exec(number.replace('(0)', ''))?.[0] ?? '';
  return first.replace(/[^\d+]/g, '');
}

/** A short number is never reformatted, since +41144 reaches nobody. */
export const callUrl = (number: string): string => `tel:${dialString(number)}`;
