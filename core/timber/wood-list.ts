import { z } from 'zod';
import { defineEntity, uses } from '../records/entity';
import { id, name, text } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

export const GRADES = ['A', 'B', 'C', 'D'] as const;

/** What stacks and stems have in common. */
export const timberFields = {
  woodListId: id,
  species: name,
  assortment: text.nullish(),
  grade: z.enum(GRADES).nullish(),
};

const fields = { projectId: id, name };

export type WoodList = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    woodList: WoodList;
  }
}

export const woodList = defineEntity('woodList', {
  fields,
  refs: { projectId: uses('project') },
  lookups: ['projectId'],
  keepsHistory: true,
  search: (list) => [list.name],
  sortName: (list) => list.name,
  permit: crewWrites,
});
