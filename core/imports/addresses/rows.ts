import type { Labelled, PostalAddress } from '../../addresses/address';
import { remarkAt, type Remark } from '../remarks';
import type { Sheet } from '../subject';
import { isFiller } from '../tables/filler';
import { EXTRA, type Row } from '../tables/table';
import { headingOf, noteLine } from '../text';
import { joined, type Card } from './card';
import { digitsOf, isRounded, withLeadingZero } from './figures';
import { labelFrom } from './labels';
import { getOrInsert } from '../../lists/get-or-insert';

/** Google writes several values of one kind into one cell. */
export const GOOGLE_SEPARATOR = ':::';
const POSTCODE_AND_TOWN = /^((?:[A-Z]{1,2}-)?\d{4,5}) (\D.*)$/;
/** Google repeats each postal address in one piece. */
const FORMATTED = /^address \d+\W+formatted$/i;
const TOTAL = /^(total|totale|summe|anzahl)\b/i;

const valuesIn = (cell: string): string[] =>
  cell.includes(GOOGLE_SEPARATOR) ? cell.split(GOOGLE_SEPARATOR).map((value) => value.trim()) : [cell];

/** Several numbers in a cell are split only where each is whole: "034 555 01 02 / 03" stays as it is. */
function phonesIn(cell: string): string[] {
  const pieces = cell.split(/[;,\n]| \/ /).map((piece) => piece.trim());
  return pieces.every((piece) => piece.replace(/\D/g, '').length >= 9) ? pieces : [cell];
}

function emailsIn(cell: string): string[] {
  const pieces = cell.split(/[;,\s]+/).filter(Boolean);
  return pieces.every((piece) => piece.includes('@')) ? pieces.map((piece) => piece.replace(/^mailto:/i, '')) : [cell];
}

type Postal = Partial<Record<'label' | 'street' | 'houseNumber' | 'postcode' | 'town' | 'country', string>>;

function placeOf({ label, street, houseNumber, postcode, town, country }: Postal): PostalAddress {
  const [, code, rest] = (!postcode && POSTCODE_AND_TOWN.exec(town ?? '')) || [];
  return {
    label,
    street: joined([street, houseNumber], ' '),
    postcode: code ?? (postcode && (digitsOf(postcode) ?? postcode)),
    town: rest ?? town,
    country,
  };
}

function cardOf({ cells, ...place }: Row, { columns }: Sheet, remarks: Remark[]): Card {
  const texts: Record<string, string[]> = { name: [], firstName: [], lastName: [], organisation: [], role: [] };
  const lists = { phone: [] as Labelled[], email: [] as Labelled[] };
  const places = new Map<string, Postal>();
  const labels = new Map<string | undefined, string>();
  const [own, extra, formatted]: [string[], string[], string[]] = [[], [], []];
  const categories: string[][] = [];
  let kind: Card['kind'];
  cells.forEach(
    (cell, index) => columns[index]?.field === 'label' && labels.set(columns[index].group, headingOf(cell)),
  );

  cells.forEach((cell, index) => {
    const { field, heading, group, label: headingLabel } = columns[index]!;
    if (!cell) return;
    const label = labelFrom(labels.get(group) ?? '') || headingLabel;
    if (field === 'phone' && isRounded(cell)) {
      remarks.push(remarkAt(place, 'rounded_number', cell));
      extra.push(noteLine(heading, cell));
    } else if (field === 'phone' || field === 'email') {
      const values = valuesIn(cell).flatMap(field === 'phone' ? phonesIn : emailsIn);
      for (const value of values) lists[field].push({ label, value: withLeadingZero(value) });
    } else if (['street', 'houseNumber', 'postcode', 'town', 'country'].includes(field)) {
      valuesIn(cell).forEach((value, nth) => {
        const key = `${group?.startsWith('postal') ? group : 'postal '} ${nth}`;
        const postal = getOrInsert(places, key, () => ({ label }));
        const part = field as keyof Postal;
        postal[part] = [postal[part], joined(value.split('\n'), ', ')].filter(Boolean).join(', ');
      });
    } else if (field === 'categories') {
      categories.push(cell.includes(GOOGLE_SEPARATOR) ? valuesIn(cell) : cell.split(/[;,\n]/));
    } else if (field === 'kind') kind = /^(org|firm|compan)/i.test(cell) ? 'organisation' : undefined;
    else if (field === 'notes') own.push(cell);
    else if (field === EXTRA && FORMATTED.test(heading)) formatted.push(noteLine(heading, cell));
    else if (field === EXTRA && !isFiller(heading, cell)) extra.push(noteLine(heading, cell));
    else texts[field]?.push(cell);
  });

  const fromParts = joined([...texts.firstName!, ...texts.lastName!], ' ');
  const whole = joined(texts.name!, ' ');
  const name = texts.firstName!.length > 0 && texts.lastName!.length > 0 ? fromParts : whole || fromParts;
  // A display name that adds a title or a middle name, or a part that the whole name lacks.
  const other = name === whole ? fromParts : whole;
  if (other.split(/[\s,]+/).some((word) => !name.includes(word))) extra.unshift(noteLine('Name', other));
  return {
    ...place,
    name,
    kind,
    organisation: texts.organisation!.join(', '),
    role: texts.role!.join(', '),
    phones: lists.phone,
    emails: lists.email,
    places: [...places.values()].map(placeOf),
    categories: categories.flat(),
    notes: [...own, ...extra, ...(places.size < formatted.length ? formatted : [])],
  };
}

/** The last row of a sheet often counts the others. */
const isTotal = ({ cells }: Row): boolean =>
  TOTAL.test(cells.find(Boolean)!) && cells.filter((cell) => /[a-z@]|\d.{8}/i.test(cell)).length === 1;

export function readAddressRows(sheet: Sheet, remarks: Remark[]): Card[] {
  const last = sheet.rows.at(-1);
  const hasTotal = last && sheet.rows.length > 1 && isTotal(last) && /\d/.test(last.cells.join());
  if (hasTotal) remarks.push(remarkAt(last, 'total_row', joined(last.cells, ' ')));
  return (hasTotal ? sheet.rows.slice(0, -1) : sheet.rows).map((row) => cardOf(row, sheet, remarks));
}
