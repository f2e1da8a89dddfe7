import { swissDigits } from '../addresses/phone';

const LIGATURES: Record<string, string> = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o' };
const PHONE_IN_TEXT = /\d[\d\u00a0 ()./-]{5,20}\d/g;
const ONLY_A_NUMBER = /^[+(]*\d[\d\s()./-]*$/;

/** Lower case, without accents. It is the order of an A to Z list, where Ä goes with A. */
export function foldName(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[ßæœø]/g, (letter) => LIGATURES[letter]!);
}

/** Sorts names from A to Z, with Ä among the A. */
export const compareNames = (a: string, b: string): number => (foldName(a) < foldName(b) ? -1 : 1);

/** Also reads ae, oe and ue as umlauts, so that Müller, Mueller and muller are one. */
export const fold = (text: string): string => foldName(text).replace(/([aou])e+/g, '$1');

/** A Swiss number as its digits, in both the national and the international way. */
function phoneDigits(text: string): string {
  const digits = text.replace('(0)', '').replace(/\D/g, '');
  const national = swissDigits(digits);
  return national ? `0${national} 0041${national}` : digits;
}

/** What is stored for search. The spelling with ae, oe and ue is kept too, so that "el" finds Michael. */
export function searchText(texts: readonly (string | null | undefined)[]): string {
  const plain = foldName(texts.filter(Boolean).join('\n'));
  const respelt = plain.match(/\S+/g)?.filter((word) => /[aou]e/.test(word)) ?? [];
  return [fold(plain), ...respelt, ...(plain.match(PHONE_IN_TEXT) ?? []).map(phoneDigits)].join('\n');
}

export const searchWords = (query: string): string[] => query.match(/[^\s,;]+/g) ?? [];

/** The pieces that must all occur in a record's search text. Groups of digits are one number: "555 01". */
export function searchTerms(query: string): string[][] {
  const text = query.trim();
  if (ONLY_A_NUMBER.test(text)) return [[text.replace('(0)', '').replace(/\D/g, ''), text]];
  return searchWords(fold(text)).map((word) => [word]);
}
