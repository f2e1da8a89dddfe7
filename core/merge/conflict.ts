import { z } from 'zod';
import { MANAGERS, only } from '../records/audience';
import { defineEntity } from '../records/entity';
import { id, instant, text } from '../records/fields';
import { FORBIDDEN } from '../records/problem';
import type { EntityName, RecordWith } from '../records/types';

const side = z.object({ values: z.record(z.string(), z.unknown()), userId: id, at: instant });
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
  lookups: ['recordId'],
  readers: ({ kept, lost }) => only(kept.userId, lost.userId, MANAGERS),
  parent: ({ entity, recordId }) => ({ entity: entity as EntityName, id: recordId }),
  permit({ op, after, offer }, { actor }) {
    const involved = actor.role === 'manager' || actor.id === after.kept.userId || actor.id === after.lost.userId;
    return involved && (op === 'delete' || offer) ? undefined : FORBIDDEN;
  },
});
