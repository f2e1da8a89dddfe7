import { defineEntity } from '../records/entity';
import { name } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

/** The types that every firm has. A document stores one of these codes, or the name of one of the firm's own. */
export const STANDARD_TYPES = ['permit', 'contract', 'plan', 'deliveryNote', 'safetySheet'] as const;

const fields = { name: name.normalize('NFC') };

export type DocumentType = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    documentType: DocumentType;
  }
}

export const documentType = defineEntity('documentType', { fields, sortName: (type) => type.name, permit: crewWrites });
