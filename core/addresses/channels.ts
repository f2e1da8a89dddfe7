import type { AddressValues, Labelled, PostalAddress } from './address';

type Some = Partial<AddressValues>;

export const POSTAL_PARTS = ['street', 'postcode', 'town', 'country'] as const;

function withMain(
  { label, value }: { label?: string | null; value?: string | null },
  more: Some['morePhones'],
): Labelled[] {
  if (!value) return more ?? [];
  return [label ? { label, value } : { value }, ...(more ?? [])];
}

/** Every number of an address, the main one first. */
export const phonesOf = ({ phone, phoneLabel, morePhones }: Some): Labelled[] =>
  withMain({ label: phoneLabel, value: phone }, morePhones);

export const emailsOf = ({ email, emailLabel, moreEmails }: Some): Labelled[] =>
  withMain({ label: emailLabel, value: email }, moreEmails);

export const isFax = ({ label }: Labelled): boolean => /fax/i.test(label ?? '');

export const isFilled = (place: PostalAddress): boolean => POSTAL_PARTS.some((part) => place[part]);

export function postalAddressesOf({
  postalLabel,
  street,
  postcode,
  town,
  country,
  moreAddresses,
}: Some): PostalAddress[] {
  return [{ label: postalLabel ?? undefined, street, postcode, town, country }, ...(moreAddresses ?? [])].filter(
    isFilled,
  );
}

/** As on an envelope. */
export function postalLines({ street, postcode, town, country }: PostalAddress): string[] {
  return [street, [postcode, town].filter(Boolean).join(' '), country].filter((line): line is string => Boolean(line));
}
