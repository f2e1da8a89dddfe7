import { withLineFeeds } from './text';

const MAX_LINE_BYTES = 75;

/** Typed text as a value of a vCard or an iCalendar file, where it can never start a line of its own. */
export const escaped = (text: string | null | undefined): string =>
  withLineFeeds(text ?? '')
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\n/g, '\\n');

/** The line of a text property, or none if it has no value. */
export const textLine = (name: string, text: string | null | undefined): string[] =>
  text ? [`${name}:${escaped(text)}`] : [];

function folded(line: string): string {
  if (line.length * 3 <= MAX_LINE_BYTES) return line;
  let text = '';
  let used = 0;
  for (const character of line) {
    const code = character.codePointAt(0)!;
    const bytes = code < 0x80 ? 1 : code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
    if (used + bytes > MAX_LINE_BYTES) [text, used] = [`${text}\r\n `, 1];
    text += character;
    used += bytes;
  }
  return text;
}

export const toContentLines = (lines: readonly string[]): string => lines.map((line) => `${folded(line)}\r\n`).join('');
