import { defineEntity } from '../records/entity';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';
import { listedName as fields } from './listed-name';

export type Species = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    species: Species;
  }
}

export const species = defineEntity('species', { fields, essential: true, permit: managersOnly });
