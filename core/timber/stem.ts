import { z } from 'zod';
import { defineEntity, uses } from '../records/entity';
import { listOf } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';
import { stemVolume } from './volume';
import { timberFields } from './wood-list';

const fields = {
  ...timberFields,
  lengthM: z.number().positive().max(60),
  diametersCm: listOf(z.number().positive().max(300)).min(1),
  source: z.enum(['caliper', 'manual']).default('manual'),
};

export type Stem = RecordWith<typeof fields, { volumeM3: number }>;
declare module '../records/types' {
  interface Records {
    stem: Stem;
  }
}

export const stem = defineEntity('stem', {
  fields,
  refs: { woodListId: uses('woodList') },
  lookups: ['woodListId'],
  indexes: [['woodListId', 'id', 'volumeM3'], ['createdAt']],
  keepsHistory: true,
  derive({ after }) {
    after.volumeM3 = stemVolume(after.lengthM, after.diametersCm);
  },
  permit: crewWrites,
});
