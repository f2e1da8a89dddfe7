import { defineEntity, links } from '../records/entity';
import { id, name, text } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

const fields = {
  projectId: id.nullish(),
  name,
  role: text.nullish(),
  phone: text.nullish(),
  email: text.nullish(),
  street: text.nullish(),
  town: text.nullish(),
};

export type Address = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    address: Address;
  }
}

export const address = defineEntity('address', {
  fields,
  refs: { projectId: links('project') },
  search: (address) => [address.name, address.role, address.phone, address.email, address.street, address.town],
  sortName: (address) => address.name,
  permit: crewWrites,
});
