import { ensureString } from 'ensure-string';
import { LIMITS } from '../wire/limits';
import { checkCount, remarkAt, type Remark } from './remarks';
import { tidy } from './text';
import { getOrInsert } from '../lists/get-or-insert';

/** A line of a vCard or an iCalendar file, unfolded. */
export interface Property {
  line: number;
  /** In capitals. */
  name: string;
  /** Apple ties a label to a number with it: `item1.TEL`. */
  group?: string;
  /** By name in capitals. The bare words of vCard 2.1 count as `TYPE`. */
  parameters: Map<string, string[]>;
  /** Still escaped and encoded. */
  raw: string;
}

export interface Component {
  line: number;
  name: string;
  properties: Property[];
  /** The components inside it, such as alarms. */
  parts: Component[];
  closed?: boolean;
}

const LINE = /^(?:([\w-]+)\.)?([\w-]+)(;(?:"[^"]*"|[^":])*)?:/;
const PARAMETER = /;(?:([\w-]+)=)?((?:"[^"]*"|[^";])*)/g;
/** Past this, a line without a colon is no property, and the patterns need not search it. */
const MAX_HEAD_LENGTH = 2000;
/** Escaped or encoded, a character can take nine. */
const MAX_VALUE_LENGTH = 10 * LIMITS.textLength;
const MAX_PROPERTIES = 5000;
const QUOTED_PRINTABLE = /^[^:]*quoted-printable/i;
const BASE64_LINE = /^[A-Za-z0-9+/=]+$/;
const BOUNDARY = /^(begin|end):v/i;

/** Joins folded lines. A vCard 2.1 also breaks after `=`, even inside a character, and leaves photos unindented. */
function* unfold(text: string): Generator<[line: number, text: string]> {
  const lines = text.split('\n');
  for (let at = 0; at < lines.length;) {
    const first = at;
    const pieces = [lines[at++]!.replace(/^\ufeff/, '').trimStart()];
    const printable = QUOTED_PRINTABLE.test(pieces[0]!);
    const binary = /^[^:]*base64/i.test(pieces[0]!);
    for (; pieces[0] && at < lines.length && !BOUNDARY.test(lines[at]!); at++) {
      const next = lines[at]!;
      const isSoftBreak = printable && pieces.at(-1)!.trimEnd().endsWith('=');
      if (isSoftBreak) pieces.push(pieces.pop()!.trimEnd().slice(0, -1), next.trimStart());
      else if (next[0] === ' ' || next[0] === '\t') pieces.push(next.slice(1));
      else if (!binary || !BASE64_LINE.test(next)) break;
    }
    const whole = pieces.join('');
    if (whole) yield [first + 1, whole];
  }
}

function propertyOf(line: number, text: string): Property | undefined {
  const [head, group, name, list] = LINE.exec(text.slice(0, MAX_HEAD_LENGTH)) ?? [];
  if (!head) return undefined;
  const parameters = new Map<string, string[]>();
  for (const [, key = 'TYPE', value] of list?.matchAll(PARAMETER) ?? []) {
    const upper = key.toUpperCase();
    getOrInsert(parameters, upper, () => []).push(value!.replace(/"/g, ''));
  }
  return { line, name: name!.toUpperCase(), group: group?.toLowerCase(), parameters, raw: text.slice(head.length) };
}

function isReadable(property: Property): boolean {
  try {
    decoded(property, '=20');
    return property.raw.length <= MAX_VALUE_LENGTH;
  } catch {
    // Its character set is not known.
    return false;
  }
}

export interface Wanted {
  kinds: readonly string[];
  /** The names of the lines that nobody reads, such as photos. They may be of any length. */
  unread: RegExp;
}

/**
 * The components of the given kinds, wherever they stand in a text whose lines end in line feeds. Unlike `ical.js`
 * it reads vCard 2.1, knows each line's number, and lets a broken line cost only itself.
 */
export function readComponents(text: string, { kinds, unread }: Wanted, remarks: Remark[]): Component[] {
  const components: Component[] = [];
  let open: Component[] = [];
  for (const [line, content] of unfold(text)) {
    const property = propertyOf(line, content);
    const current = open.at(-1);
    checkCount(Math.max(components.length, remarks.length));
    if (property && unread.test(property.name)) continue;
    const name = property?.name === 'BEGIN' || property?.name === 'END' ? property.raw.trim().toUpperCase() : '';
    if (!property || !isReadable(property)) {
      if (current) remarks.push(remarkAt({ line }, 'broken_line', content));
    } else if (property.name === 'BEGIN') {
      const component: Component = { line, name, properties: [], parts: [] };
      const before = current?.properties.at(-1);
      const isAgent = before?.name === 'AGENT' && !before.raw;
      if (kinds.includes(name) && !isAgent) {
        components.push(component);
        open = [component];
      } else if (current && open.length < 3) {
        current.parts.push(component);
        open.push(component);
      }
    } else if (property.name === 'END') {
      const depth = open.map((component) => component.name).lastIndexOf(name);
      if (depth >= 0) open.splice(depth)[0]!.closed = true;
    } else if (current && current.properties.push(property) > MAX_PROPERTIES) {
      // No address or task has so many lines. What follows is passed over, up to the next one.
      remarks.push(remarkAt(components.pop()!, 'too_long', property.name));
      open = [];
    }
  }
  checkCount(components.length);
  for (const component of components) if (!component.closed) remarks.push(remarkAt(component, 'cut_off'));
  return components;
}

export const parameterOf = ({ parameters }: Property, name: string): string | undefined => parameters.get(name)?.[0];

export const propertyIn = ({ properties }: Component, name: string): Property | undefined =>
  properties.find((property) => property.name === name);

function decoded(property: Property, piece: string): string {
  const encodings = [...(property.parameters.get('ENCODING') ?? []), ...(property.parameters.get('TYPE') ?? [])];
  if (!encodings.some((encoding) => QUOTED_PRINTABLE.test(encoding))) return piece;
  // A character of a two-byte set may be half escaped, so plain letters count as bytes too.
  return piece.replace(/[ -~]+/g, (run) => {
    const bytes = run.match(/=[0-9a-f]{2}|./gi)!.map((it) => (it[1] ? parseInt(it.slice(1), 16) : it.charCodeAt(0)));
    return ensureString(Uint8Array.from(bytes), { encoding: parameterOf(property, 'CHARSET') });
  });
}

const unescaped = (piece: string): string =>
  piece.replace(/\\([nN,;:"\\])/g, (_, letter: string) => (letter === 'n' || letter === 'N' ? '\n' : letter));

export const textOf = (property: Property | undefined): string =>
  property ? tidy(decoded(property, unescaped(property.raw))) : '';

/** The parts of a value, such as those of a postal address. */
export function partsIn(property: Property, separator: ';' | ','): string[] {
  const pieces = [''];
  for (const [token] of property.raw.matchAll(/\\.?|[;,]|[^\\;,]+/g)) {
    if (token === separator) pieces.push('');
    else pieces[pieces.length - 1] += token;
  }
  return pieces.map((piece) => tidy(decoded(property, unescaped(piece))));
}
