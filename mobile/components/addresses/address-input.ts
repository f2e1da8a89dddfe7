import type { Address, AddressValues, Labelled } from '@forestry/core/addresses/address';
import { emailsOf, phonesOf, postalLines } from '@forestry/core/addresses/channels';
import { dialString } from '@forestry/core/addresses/phone';
import type { Input } from '@forestry/core/records/types';
import type { FieldValues } from 'react-hook-form';
import { addresses } from '@/locales/addresses';
import { Complaint } from '@/locales/problems';

const CHANNELS = [
  {
    of: phonesOf,
    main: 'phone',
    more: 'morePhones',
    isSound: (value: string) => dialString(value) !== '',
    phrase: addresses.badPhone,
  },
  {
    of: emailsOf,
    main: 'email',
    more: 'moreEmails',
    isSound: (value: string) => /^\S+@\S+$/.test(value.trim()),
    phrase: addresses.badEmail,
  },
] as const;

const orNull = <T>(list: T[] | null | undefined): T[] | null => (list?.length ? list : null);
const filled = (list: Labelled[] | null | undefined): Labelled[] | null =>
  orNull(list?.filter(({ value }) => value?.trim()));

/**
 * The form's values without its empty lines. Only what was newly typed is checked for slips, since an imported
 * address keeps whatever its file said and must stay editable.
 */
export function toAddressInput(form: FieldValues, seen?: Address): Input<'address'> {
  const values = form as AddressValues;
  const input = {
    ...values,
    kind: values.kind === 'person' && seen && !seen.kind ? null : values.kind,
    organisation: values.organisation?.trim() || null,
    phoneLabel: values.phone ? values.phoneLabel : null,
    emailLabel: values.email ? values.emailLabel : null,
    morePhones: filled(values.morePhones),
    moreEmails: filled(values.moreEmails),
    moreAddresses: orNull(values.moreAddresses?.filter((place) => postalLines(place).length > 0)),
    categories: orNull(values.categories),
  };
  for (const { of, main, more, isSound, phrase } of CHANNELS) {
    const known = of(seen ?? {}).map(({ value }) => value);
    const slip = of(input).find(({ value }) => !isSound(value) && !known.includes(value))?.value;
    if (slip) throw new Complaint(phrase, slip === input[main] ? main : more, { value: slip });
  }
  return input;
}
