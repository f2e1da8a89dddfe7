import { z } from 'zod';
import { defineEntity } from '../records/entity';
import { name } from '../records/fields';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

export const hourlyRate = z.number().min(0).max(10_000);

const fields = { code: name, name, rate: hourlyRate, active: z.boolean().default(true) };

export type CostCentre = RecordWith<typeof fields, { pastRates?: number[] }>;
declare module '../records/types' {
  interface Records {
    costCentre: CostCentre;
  }
}

export const costCentre = defineEntity('costCentre', {
  fields,
  essential: true,
  keepsHistory: true,
  search: (centre) => [centre.code, centre.name],
  sortName: (centre) => centre.code,
  /** Past rates tell an entry recorded offline before a rise from one whose rate was typed in. */
  complete({ before, after }) {
    if (before && before.rate !== after.rate)
      after.pastRates = [...new Set([...(before.pastRates ?? []), before.rate])];
  },
  permit: managersOnly,
});
