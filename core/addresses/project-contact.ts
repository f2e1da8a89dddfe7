import { defineEntity, links } from '../records/entity';
import { id, text } from '../records/fields';
import type { RecordWith } from '../records/types';

const fields = { projectId: id, addressId: id, role: text.nullish() };

export type ProjectContact = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    projectContact: ProjectContact;
  }
}

/**
 * An address's part in a project. It outlasts the address's time in the trash, so a restore brings it back.
 * Taking a contact off a project deletes no address, so it is open to everyone, as editing one is.
 */
export const projectContact = defineEntity('projectContact', {
  fields,
  refs: { projectId: links('project'), addressId: links('address') },
  lookups: ['projectId', 'addressId'],
});
