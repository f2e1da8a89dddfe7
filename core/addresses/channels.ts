import type { AddressValues, Labelled, PostalAddress } from './address';

type Some = Partial<AddressValues>;

const withFirst = (first: string | null | undefined, more: readonly Labelled[] | null | undefined): Labelled[] => [
  ...(first ? [{ value: first }] : []),
  ...(more ?? []),
];

/** Every number of an address, the main one first. */
export const phonesOf = (address: Some): Labelled[] => withFirst(address.phone, address.morePhones);

export const emailsOf = (address: Some): Labelled[] => withFirst(address.email, address.moreEmails);

export function postalAddressesOf({ street, postcode, town, country, moreAddresses }: Some): PostalAddress[] {
  return [{ street, postcode, town, country }, ...(moreAddresses ?? [])].filter((at) => postalLines(at).length > 0);
}

/** As on an envelope. */
export function postalLines({ street, postcode, town, country }: PostalAddress): string[] {
  return [street, [postcode, town].filter(Boolean).join(' '), country].filter((line): line is string => Boolean(line));
}
