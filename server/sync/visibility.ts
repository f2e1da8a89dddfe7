import { MANAGERS, only } from '@forestry/core/records/audience';
import type { Actor } from '@forestry/core/records/types';
import { sql, type RawBuilder } from 'kysely';

/** Whether a text column holds a piece of text. Unlike `like`, it is exact in both databases. */
export const holds = (column: string, piece: string): RawBuilder<boolean> =>
  sql`(replace(${sql.ref(column)}, ${piece}, '') <> ${sql.ref(column)})`;

/** The records for everyone, and those that name this person. */
export const addressedTo = (actor: Actor): RawBuilder<boolean> =>
  sql`(audience = '' or ${holds('audience', only(actor.id))})`;

/** `mayRead`, in SQL. */
export function readableBy(actor: Actor): RawBuilder<boolean> {
  if (actor.role !== 'manager') return addressedTo(actor);
  return sql`(audience like ${`%${only(MANAGERS)}%`} or ${addressedTo(actor)})`;
}
