import { defineEntity } from '../records/entity';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';
import { listedName as fields } from './listed-name';

export type Assortment = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    assortment: Assortment;
  }
}

export const assortment = defineEntity('assortment', { fields, essential: true, permit: managersOnly });
