import { z } from 'zod';
import { knownLabel } from '../imports/addresses/labels';
import { defineEntity, links } from '../records/entity';
import { id, listOf, name, text } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

const ADDRESS_KINDS = ['person', 'organisation'] as const;

const labelled = z.object({ label: text.nullish(), value: name });
const postalAddress = z.object({
  label: text.nullish(),
  street: text.nullish(),
  postcode: text.nullish(),
  town: text.nullish(),
  country: text.nullish(),
});

const fields = {
  projectId: id.nullish(),
  /** A person, unless it says otherwise. */
  kind: z.enum(ADDRESS_KINDS).nullish(),
  name,
  organisation: text.nullish(),
  role: text.nullish(),
  phone: text.nullish(),
  email: text.nullish(),
  street: text.nullish(),
  postcode: text.nullish(),
  town: text.nullish(),
  country: text.nullish(),
  morePhones: listOf(labelled).nullish(),
  moreEmails: listOf(labelled).nullish(),
  moreAddresses: listOf(postalAddress).nullish(),
  categories: listOf(name).nullish(),
  notes: text.nullish(),
  /** Addresses that look like this one, but that someone has said are not. */
  distinctFrom: listOf(id).nullish(),
  /** On a deleted address: the one that it was merged into. */
  mergedIntoId: id.nullish(),
};

export type Labelled = z.output<typeof labelled>;
export type PostalAddress = z.output<typeof postalAddress>;
/** What people write of an address. */
export type AddressValues = z.output<z.ZodObject<typeof fields>>;
export type Address = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    address: Address;
  }
}

/** Such as a driver's name. Nearly every address has a Mobile or a Work, so a search for those would tell nothing. */
const ownLabelsOf = ({ morePhones, moreEmails, moreAddresses }: Address): string[] =>
  [...(morePhones ?? []), ...(moreEmails ?? []), ...(moreAddresses ?? [])].flatMap(({ label }) =>
    label && !knownLabel(label) ? label : [],
  );

export const address = defineEntity('address', {
  fields,
  incidental: ['distinctFrom', 'mergedIntoId'],
  refs: { projectId: links('project') },
  lookups: ['projectId', 'mergedIntoId'],
  indexes: [['organisation'], ['categories']],
  search: (address) => [
    address.name,
    address.organisation,
    address.role,
    address.phone,
    address.email,
    ...[address, ...(address.moreAddresses ?? [])].flatMap((at) => [at.street, at.postcode, at.town, at.country]),
    ...[...(address.morePhones ?? []), ...(address.moreEmails ?? [])].map(({ value }) => value),
    ...ownLabelsOf(address),
    ...(address.categories ?? []),
    address.notes,
  ],
  sortName: (address) => address.name,
  complete({ before, after }) {
    if (before?.deleted && !after.deleted && after.mergedIntoId) after.mergedIntoId = null;
  },
  permit: crewWrites,
});
