import { z } from 'zod';
import { EVERYONE, MANAGERS, only } from '../records/audience';
import { defineEntity, links } from '../records/entity';
import { fileKey, id, name, text } from '../records/fields';
import { crewWrites, isManager } from '../records/permissions';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith } from '../records/types';

const fields = {
  projectId: id.nullish(),
  kind: z.enum(['file', 'acceptance']).default('file'),
  title: name.normalize('NFC'),
  fileKey,
  mime: text.default('application/octet-stream'),
  managersOnly: z.boolean().nullish(),
};

export type Document = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    document: Document;
  }
}

export const document = defineEntity('document', {
  fields,
  together: [['fileKey', 'mime']],
  refs: { projectId: links('project') },
  files: ['fileKey'],
  search: (document) => [document.title],
  sortName: (document) => document.title,
  readers: (document) => (document.managersOnly ? only(MANAGERS) : EVERYONE),
  permit: (change, context) =>
    change.after.managersOnly && !isManager(context.actor) ? FORBIDDEN : crewWrites(change, context),
});
