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

/** Digits and what people put between them. With a word, as in "144 or 112", the call would go elsewhere. */
const CALLABLE = /^\+?(?:[\s()./-]*\d){3,}[\s)]*$/;

/** Numbers that managers add come after those that the company started with. */
export const inCallOrder = <N extends Pick<EmergencyNumber, 'position'>>(numbers: readonly N[]): N[] =>
  [...numbers].sort((a, b) => (a.position ?? Infinity) - (b.position ?? Infinity) || 0);

export const emergencyNumber = defineEntity('emergencyNumber', {
  fields,
  essential: true,
  permit: managersOnly,
  check: ({ after }) =>
    after.deleted || CALLABLE.test(after.number) ? undefined : { code: 'invalid', field: 'number' },
});
