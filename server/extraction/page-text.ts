import type { PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';

const COMBINING: Record<string, string> = { '¨': '\u0308', '´': '\u0301', '`': '\u0300', ˆ: '\u0302', '¸': '\u0327' };
/** pdf.js takes the step back from an accent to its letter for a space, so a space before a small letter's goes too. */
const ACCENT_BEFORE_LETTER = / ?[¨´`ˆ][aeiouı]|[¨´`ˆ][AEIOU]| ?¸[cC]/g;
const DIAERESIS_AFTER_LETTER = /([aouAOU]) ?¨/g;
const SPACED_LETTERS = /(?<!\S)(?:\p{L} ){3,}\p{L}(?![\p{L}\d])/gu;
const HYPHEN_AT_LINE_END = /(?<![\p{L}\d])([\p{L}\d]{1,40})-\n([\p{L}\d]{1,40})/gu;

/** Fewer characters say too little about a page. */
const LEAST_TO_JUDGE = 20;

/** TeX and some older programs set an accent as a glyph of its own: f¨ur. */
function withAccentsJoined(text: string): string {
  return text
    .replace(ACCENT_BEFORE_LETTER, (pair) => {
      const [accent = '', letter = ''] = pair.trim();
      return letter.replace('ı', 'i') + COMBINING[accent];
    })
    .replace(DIAERESIS_AFTER_LETTER, '$1\u0308')
    .normalize('NFC');
}

/** Undoes what typesetting did to a page's words. */
export function mended(page: string): string {
  const text = withAccentsJoined(page).replace(SPACED_LETTERS, (word) => word.replaceAll(' ', ''));
  // Nothing tells Holz-schlag from sous-traitant. The text gets the joined word, and the hyphenated one follows it.
  const hyphenated = [...text.matchAll(HYPHEN_AT_LINE_END)].map(([, start, end]) => `${start}-${end}`);
  return [text, ...hyphenated].join('\n');
}

/** A font with no table from its glyphs to letters gives text such as `*HPHLQGH`, though the page looks right. */
export function isNonsense(text: string): boolean {
  const shareOf = (pattern: RegExp, whole: string): number => (whole.match(pattern)?.length ?? 0) / whole.length;
  const printed = text.replace(/\s/g, '');
  const letters = printed.normalize('NFD').replace(/\P{L}/gu, '');
  if (shareOf(/[\p{Cc}\p{Co}\ufffd]/gu, printed) > 0.05) return true;
  if (printed.length >= LEAST_TO_JUDGE && shareOf(/[\p{L}\d._-]/gu, printed) < 0.5) return true;
  return letters.length >= 2 * LEAST_TO_JUDGE && shareOf(/[aeiouy]/gi, letters) < 0.2;
}

export async function printedText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items
    .map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : ''))
    .join('')
    .trim();
}

interface Annotation {
  fieldType?: string;
  fieldValue?: string | string[] | null;
  password?: boolean;
  contentsObj?: { str: string };
}

/** What was filled into a form's text fields and lists, or written on the page as a comment. */
export async function enteredText(page: PDFPageProxy): Promise<string> {
  const annotations: Annotation[] = await page.getAnnotations();
  const entries = annotations.flatMap(({ fieldType, fieldValue, password, contentsObj }) => {
    const isTyped = (fieldType === 'Tx' && !password) || fieldType === 'Ch';
    return (isTyped ? fieldValue : contentsObj?.str) ?? [];
  });
  return entries.join('\n');
}
