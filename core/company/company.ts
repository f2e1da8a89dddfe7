import { z } from 'zod';
import { defineEntity } from '../records/entity';
import { name } from '../records/fields';
import type { RecordWith } from '../records/types';

// prettier-ignore
export const CANTONS = [
  'AG', 'AI', 'AR', 'BE', 'BL', 'BS', 'FR', 'GE', 'GL', 'GR', 'JU', 'LU', 'NE',
  'NW', 'OW', 'SG', 'SH', 'SO', 'SZ', 'TG', 'TI', 'UR', 'VD', 'VS', 'ZG', 'ZH',
] as const;
export type Canton = (typeof CANTONS)[number];

const fields = { name, canton: z.enum(CANTONS).nullish(), timeZone: name, sample: z.boolean().nullish() };

export type Company = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    company: Company;
  }
}

export const company = defineEntity('company', { fields, essential: true, computed: true });
