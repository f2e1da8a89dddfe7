import { z } from 'zod';
import { defineEntity } from '../records/entity';
import { name } from '../records/fields';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

const fields = { label: name, number: name, position: z.number().nullish() };

export type EmergencyNumber = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    emergencyNumber: EmergencyNumber;
  }
}

export const emergencyNumber = defineEntity('emergencyNumber', { fields, essential: true, permit: managersOnly });
