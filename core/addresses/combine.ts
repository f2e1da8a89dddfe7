import { fold } from '../search/fold';
import type { AddressValues, Labelled, PostalAddress } from './address';
import { emailsOf, phonesOf, postalAddressesOf } from './channels';
import { phoneKey } from './phone';

const POSTAL_PARTS = ['street', 'postcode', 'town', 'country'] as const;
/** The same whatever the spelling, the punctuation and the order of the words. */
const plain = (text: string | null | undefined): string =>
  fold(text ?? '')
    .split(/[\s.,]+/)
    .sort()
    .join('');
const orNull = <T>(list: T[]): T[] | null => (list.length > 0 ? list : null);

/** The first of each. */
function distinct<T>(items: readonly T[], keyOf: (item: T) => string): T[] {
  const keys = items.map(keyOf);
  return items.filter((_, index) => keys.indexOf(keys[index]!) === index);
}

/** The main value and the further ones. A value with a label stays among the further ones, which alone have labels. */
function joinChannels(all: Labelled[], keyOf: (value: string) => string): [string | null, Labelled[] | null] {
  const [first, ...rest] = distinct(all, ({ value }) => keyOf(value) || value);
  return !first || first.label ? [null, first ? [first, ...rest] : null] : [first.value, orNull(rest)];
}

/** Two postal addresses that contradict each other in no part are one, and fill each other's gaps. */
function joinPlaces(all: PostalAddress[]): PostalAddress[] {
  const places: PostalAddress[] = [];
  for (const place of all) {
    const twin = places.find((known) =>
      POSTAL_PARTS.every((part) => !known[part] || !place[part] || plain(known[part]) === plain(place[part])),
    );
    if (!twin) places.push({ ...place });
    else for (const part of POSTAL_PARTS) twin[part] ||= place[part];
  }
  return places;
}

/**
 * One address with all that two of them say. Where there is room for only one value, `kept` has its way and the
 * other value goes into the notes.
 */
export function combineAddresses(kept: AddressValues, other: AddressValues): AddressValues {
  const [phone, morePhones] = joinChannels([...phonesOf(kept), ...phonesOf(other)], phoneKey);
  const [email, moreEmails] = joinChannels([...emailsOf(kept), ...emailsOf(other)], (value) => value.toLowerCase());
  const places = joinPlaces([...postalAddressesOf(kept), ...postalAddressesOf(other)]);
  const main = places[0]?.label ? undefined : places.shift();
  const displaced = (['name', 'organisation', 'role'] as const)
    .filter((field) => kept[field] && plain(kept[field]) !== plain(other[field]))
    .map((field) => other[field]);
  const newNotes = [other.notes, ...displaced].filter((note) => note && !kept.notes?.split('\n').includes(note));
  return {
    name: kept.name,
    kind: kept.kind ?? other.kind ?? null,
    organisation: kept.organisation || other.organisation || null,
    role: kept.role || other.role || null,
    phone,
    morePhones,
    email,
    moreEmails,
    ...Object.fromEntries(POSTAL_PARTS.map((part) => [part, main?.[part] ?? null])),
    moreAddresses: orNull(places),
    categories: orNull(distinct([...(kept.categories ?? []), ...(other.categories ?? [])], plain)),
    distinctFrom: orNull([...new Set([...(kept.distinctFrom ?? []), ...(other.distinctFrom ?? [])])]),
    notes: [...new Set([kept.notes, ...newNotes])].filter(Boolean).join('\n') || null,
  };
}
