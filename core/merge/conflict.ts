import { z } from 'zod';
import { toInstant } from '../calendar/zone';
import { MANAGERS, only } from '../records/audience';
import { defineEntity } from '../records/entity';
import { id, instant, text } from '../records/fields';
import { FORBIDDEN } from '../records/problem';
import type { EntityName, RecordWith } from '../records/types';

/** No record's values are nested deeper. Without a bound, comparing two could overflow the stack. */
const MAX_DEPTH = 8;

const isShallow = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((it) => isShallow(it, depth - 1)));

const values = z.record(z.string(), z.unknown()).refine((given) => isShallow(given, MAX_DEPTH));
const side = z.object({ values, userId: id, at: instant });
export type ConflictSide = z.infer<typeof side>;

const fields = {
  entity: id,
  recordId: id,
  /**
   * `edit`: two people wrote the same field. `delete`: one edited and one deleted.
   * `rule`: the edit broke a rule once merged. `revived`: new work brought a deleted record back.
   * `limit`: the record was kept although it is past a limit.
   */
  kind: z.enum(['edit', 'delete', 'rule', 'revived', 'limit']),
  kept: side,
  lost: side,
  code: text.nullish(),
  /** It arose while only managers could read the record, so its values stay theirs if that is opened later. */
  managersOnly: z.boolean().nullish(),
};

/** A value that lost, kept until someone settles it by deleting this record. */
export type Conflict = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    conflict: Conflict;
  }
}

export const conflict = defineEntity('conflict', {
  fields,
  notice: true,
  fixed: ['managersOnly'],
  lookups: ['recordId'],
  readers: ({ kept, lost, managersOnly }) => (managersOnly ? only(MANAGERS) : only(kept.userId, lost.userId, MANAGERS)),
  parent: ({ entity, recordId }) => ({ entity: entity as EntityName, id: recordId }),
  permit({ after }, { actor }) {
    const involved = actor.role === 'manager' || actor.id === after.kept.userId || actor.id === after.lost.userId;
    return involved ? undefined : FORBIDDEN;
  },
});

export type Clash = Pick<Conflict, 'kind' | 'kept' | 'lost' | 'code'>;

export const sideOf = (values: ConflictSide['values'], userId: string, at: number): ConflictSide => ({
  values,
  userId,
  at: toInstant(at),
});

export function clashOf(kind: Clash['kind'], mineWins: boolean, mine: ConflictSide, theirs: ConflictSide): Clash {
  return mineWins ? { kind, kept: mine, lost: theirs } : { kind, kept: theirs, lost: mine };
}
