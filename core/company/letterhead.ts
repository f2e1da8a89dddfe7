import { defineEntity } from '../records/entity';
import { fileKey, text } from '../records/fields';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

/** A company has one, so two managers who start it offline write the same record. */
export const LETTERHEAD_ID = 'letterhead';

const fields = {
  name: text.nullish(),
  address: text.nullish(),
  certificate: text.nullish(),
  logoKey: fileKey.nullish(),
};

export type Letterhead = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    letterhead: Letterhead;
  }
}

export const letterhead = defineEntity('letterhead', { fields, files: ['logoKey'], permit: managersOnly });
