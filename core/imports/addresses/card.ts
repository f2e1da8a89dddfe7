import type { AddressValues, Labelled, PostalAddress } from '../../addresses/address';
import { postalLines } from '../../addresses/channels';
import { phoneKey } from '../../addresses/phone';
import { withoutEmpty } from '../new-records';
import type { Place } from '../remarks';
import { oneLine } from '../text';

/** All that a vCard or a row says about someone, in the file's order. */
export interface Card extends Place {
  name: string;
  kind?: AddressValues['kind'];
  organisation: string;
  role: string;
  phones: Labelled[];
  emails: Labelled[];
  places: PostalAddress[];
  categories: string[];
  notes: string[];
}

/** Google puts everyone into these. */
const SYSTEM_GROUP = /^(\* )?(my ?contacts|starred)$/i;

export const joined = (parts: readonly (string | null | undefined)[], separator: string): string =>
  oneLine(parts.filter(Boolean).join(separator));

const phoneIdentity = (number: string): string => phoneKey(number) || number;

function distinct(values: readonly Labelled[], identity: (value: string) => string): Labelled[] {
  const seen = new Set<string>();
  return values.flatMap(({ label, value }) => {
    const key = `${/fax/i.test(label ?? '')} ${identity(value)}`;
    return !value || seen.has(key) ? [] : (seen.add(key), withoutEmpty({ label, value: oneLine(value) }));
  });
}

/** `undefined` if there is nothing to call it by. */
export function addressOf(card: Card): AddressValues | undefined {
  const phones = distinct(card.phones, phoneIdentity);
  // The main number is the one that a tap calls, so it is never a fax.
  const phone = phones.find(({ label }) => !/fax/i.test(label ?? ''));
  const [email, ...moreEmails] = distinct(card.emails, (value) => value.toLowerCase());
  const [place, ...moreAddresses] = card.places.map(withoutEmpty).filter((at) => postalLines(at).length > 0);
  const organisation = oneLine(card.organisation);
  const name = oneLine(card.name) || organisation || email?.value || phones[0]?.value;
  if (!name) return undefined;
  const kind = card.kind ?? (name === organisation ? 'organisation' : undefined);
  return withoutEmpty({
    name,
    kind,
    organisation: kind === 'organisation' && name === organisation ? undefined : organisation,
    role: oneLine(card.role),
    phone: phone?.value,
    email: email?.value,
    street: place?.street,
    postcode: place?.postcode,
    town: place?.town,
    country: place?.country,
    morePhones: phones.filter((other) => other !== phone),
    moreEmails,
    moreAddresses,
    categories: [...new Set(card.categories.map(oneLine))].filter((group) => group && !SYSTEM_GROUP.test(group)),
    notes: [...new Set(card.notes)].filter(Boolean).join('\n'),
  });
}
