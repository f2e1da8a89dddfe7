import type { AddressValues } from '@forestry/core/addresses/address';
import { labelFrom } from '@forestry/core/imports/addresses/labels';
import { Contact, ContactField, ContactsSortOrder, requestPermissionsAsync } from 'expo-contacts';

/** Notes are left out: iOS gives them only to apps with a special entitlement, and fails the whole call otherwise. */
const FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  ContactField.FAMILY_NAME,
] as const;

async function read(): Promise<AddressValues[] | 'denied'> {
  if (!(await requestPermissionsAsync()).granted) return 'denied';
  const contacts = await Contact.getAllDetails(FIELDS, { sortOrder: ContactsSortOrder.UserDefault });
  const labelOf = ({ label }: { label?: string }): string => labelFrom(label ?? '');
  return contacts.map(({ fullName, familyName, company, jobTitle, phones, emails, addresses }) => ({
    name: fullName ?? '',
    familyName: familyName || undefined,
    organisation: company,
    role: jobTitle,
    morePhones: phones?.map((phone) => ({ label: labelOf(phone), value: phone.number ?? '' })),
    moreEmails: emails?.map((email) => ({ label: labelOf(email), value: email.address ?? '' })),
    moreAddresses: addresses?.map((at) => ({ ...at, label: labelOf(at), town: at.city })),
  }));
}

/** Asks for the permission, and reads the phone's address book. A browser has none. */
export const readContacts: typeof read | undefined = read;
