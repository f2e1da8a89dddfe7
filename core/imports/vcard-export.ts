import type { AddressValues } from '../addresses/address';
import { emailsOf, phonesOf, postalAddressesOf } from '../addresses/channels';
import { knownLabel } from './addresses/labels';
import { escaped, textLine, toContentLines } from './content-lines-export';

const TYPES = { Mobile: 'CELL', Work: 'WORK', Home: 'HOME', Fax: 'FAX', Pager: 'PAGER', Main: 'MAIN' } as const;

/** Phones sort by the family name, which is taken to be the last word. */
function nameParts({ name, kind }: AddressValues): string {
  const words = kind === 'organisation' ? [] : name.split(' ');
  return `N:${escaped(words.pop())};${escaped(words.join(' '))};;;`;
}

function linesOf(address: AddressValues & { id?: string }): string[] {
  let groups = 0;
  /** A label that vCard has no word for goes on a line of its own, as iPhones and Google write and read it. */
  const labelled = (name: string, label: string | null | undefined, value: string): string[] => {
    const known = label ? knownLabel(label) : undefined;
    const line = `${name}${known ? `;TYPE=${TYPES[known]}` : ''}:${value}`;
    if (!label || label === known) return [line];
    const group = `item${++groups}`;
    return [`${group}.${line}`, `${group}.X-ABLabel:${escaped(label)}`];
  };
  const isOrganisation = address.kind === 'organisation';
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    ...textLine('UID', address.id),
    ...textLine('FN', address.name),
    nameParts(address),
    ...textLine('ORG', address.organisation || (isOrganisation ? address.name : '')),
    ...(isOrganisation ? ['X-ABShowAs:COMPANY'] : []),
    ...textLine('TITLE', address.role),
    ...phonesOf(address).flatMap(({ label, value }) => labelled('TEL', label, escaped(value))),
    ...emailsOf(address).flatMap(({ label, value }) => labelled('EMAIL', label, escaped(value))),
    ...postalAddressesOf(address).flatMap(({ label, street, town, postcode, country }) =>
      labelled('ADR', label, ['', '', street, town, '', postcode, country].map(escaped).join(';')),
    ),
    ...(address.categories?.length ? [`CATEGORIES:${address.categories.map(escaped).join(',')}`] : []),
    ...textLine('NOTE', address.notes),
    'END:VCARD',
  ];
}

/** vCard 3.0, which phones and Outlook all read. */
export const toVCard = (addresses: readonly (AddressValues & { id?: string })[]): string =>
  toContentLines(addresses.flatMap(linesOf));
