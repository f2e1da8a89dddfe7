import { z } from 'zod';
import type { Op } from '../wire/messages';
import type { Audience } from './audience';
import type { Problem } from './problem';
import type { Actor, EntityName, Input, RecordOf, RecordRef, StoredRecord } from './types';

export type MaybePromise<T> = T | Promise<T>;
type Field<R> = keyof R & string;

/** What a rule may look at. It is the device's database there, and the company's records on the server. */
export interface RuleContext {
  side: 'device' | 'server';
  actor: Actor;
  now: number;
  timeZone: string;
  /** Finds deleted records too. */
  get<E extends EntityName>(entity: E, id: string): MaybePromise<RecordOf<E> | undefined>;
  /** The records, not deleted, whose field has that value. Fast for a field in `lookups`. */
  find<E extends EntityName>(entity: E, field: Field<RecordOf<E>>, value: string): MaybePromise<readonly RecordOf<E>[]>;
  /** Whether `find` would find any, without loading them all. */
  has<E extends EntityName>(entity: E, field: Field<RecordOf<E>>, value: string): MaybePromise<boolean>;
  /** Only the server knows the accounts of other companies. */
  isEmailTaken?(email: string, userId: string): Promise<boolean>;
}

export interface EffectContext extends RuleContext {
  /** Writes in the server's own name: no permission is checked, and a person's edit always replaces it. */
  put<E extends EntityName>(entity: E, id: string, values: Input<E>): Promise<void>;
  /** Flags a record that was kept although it breaks a rule. */
  flag(ref: RecordRef, problem: Problem): Promise<void>;
}

export interface Change<R> {
  op: Op;
  before: R | undefined;
  /** The record as it will be. `derive` fills it in. */
  after: R;
  /** The fields as the author gave them. */
  given: Partial<R>;
  /** Fields that someone else changed without the author seeing it. */
  unseen: readonly string[];
  /** The record comes back after a restore, so the steps that led to it are not replayed. */
  offer: boolean;
  /** On the server: the edit is from a client other than the app, which sends none of the records that go with it. */
  foreign?: boolean;
}

export interface Reference {
  to: readonly EntityName[];
  /**
   * `uses`: the target cannot be deleted, and comes back if it was.
   * `partOf`: the record has the target's readers, and brings it back if it was deleted.
   * `links`: the target may be deleted.
   */
  kind: 'uses' | 'partOf' | 'links';
}
export const uses = (...to: EntityName[]): Reference => ({ to, kind: 'uses' });
export const partOf = (...to: EntityName[]): Reference => ({ to, kind: 'partOf' });
export const links = (...to: EntityName[]): Reference => ({ to, kind: 'links' });

export interface Declaration<R> {
  /** The fields that people write. */
  fields: z.ZodRawShape;
  /** Fields that only make sense together, and so win or lose together. */
  together?: readonly (readonly Field<R>[])[];
  /** Fields that never change after the record is made. */
  fixed?: readonly Field<R>[];
  /** Fields whose difference alone is not worth a conflict. */
  incidental?: readonly Field<R>[];
  /** Fields that move in steps, each of which must reach the server by itself. */
  stepwise?: readonly Field<R>[];
  /** The server's order of arrival decides, and not the later stamp. */
  serverOrder?: boolean;
  /** Only the server writes these records, from others. */
  computed?: boolean;
  /** An update of a record that does not exist yet starts from these values. */
  implicit?(id: string): Partial<R>;
  refs?: { [F in Field<R>]?: Reference };
  /** Fields that hold the key of an uploaded file. */
  files?: readonly Field<R>[];
  /** Up to two text fields that `find` looks up by index. Changing them needs a server migration. */
  lookups?: readonly Field<R>[];
  /**
   * Further indexes on the device. One that starts with a lookup field serves that lookup too.
   * One that starts with `version` holds only the records that have not come back from the server.
   */
  indexes?: readonly (readonly Field<R>[])[];
  /** Comes first in a download, because Today or Emergency needs it. */
  essential?: boolean;
  /** The texts that search looks through. */
  search?(record: R): readonly (string | null | undefined)[];
  /** The name by which lists sort it, A to Z. */
  sortName?(record: R): string;
  /** Everyone, unless given. */
  readers?(record: R): Audience;
  /** The record whose readers limit this one's, where a `partOf` reference cannot name it. */
  parent?(record: R): RecordRef;
  /** The fields that people outside `readers` still get. */
  publicFields?: readonly Field<R>[];
  /** The lookups that the rules will make for an incoming payload, so that a batch loads them at once. */
  prefetch?(
    payload: Partial<R>,
    context: RuleContext,
  ): readonly (readonly [EntityName, field: string, value: string])[];
  /** Fills in what follows from the written fields. */
  derive?(change: Change<R>, context: RuleContext): MaybePromise<void>;
  /** Whether this person may make this change. */
  permit(change: Change<R>, context: RuleContext): MaybePromise<Problem | undefined>;
  /** Whether the record is sound as a whole. It runs for deletes too. */
  check?(change: Change<R>, context: RuleContext): MaybePromise<Problem | undefined>;
  /** Unsent records, besides those it refers to, that this change must wait for. */
  waitsFor?(record: R, context: RuleContext): MaybePromise<readonly RecordRef[]>;
  /** What the server changes in other records once this change is in. */
  effects?(change: Change<R>, context: EffectContext): MaybePromise<void>;
}

export interface Entity extends Declaration<StoredRecord> {
  name: EntityName;
  schema: z.ZodObject;
  references: readonly (readonly [field: string, reference: Reference])[];
  /** For each field, the group that it is merged in, named after the group's first field. */
  groupOf: ReadonlyMap<string, string>;
  /** Fields that go back to their default when they are cleared. */
  defaulted: readonly string[];
  /** Another record's readers limit this one's. */
  inherits: boolean;
}

/** Declares a record type for the forms, the device, the server and the in-memory `Api` alike. */
export function defineEntity<E extends EntityName>(name: E, typed: Declaration<RecordOf<E>>): Entity {
  const declaration = typed as unknown as Declaration<StoredRecord>;
  const groupOf = new Map(Object.keys(declaration.fields).map((field) => [field, field]));
  for (const group of declaration.together ?? []) for (const field of group) groupOf.set(field, group[0]!);
  const references = Object.entries(declaration.refs ?? {}) as [string, Reference][];
  const defaulted = [...groupOf.keys()].filter((field) => declaration.fields[field] instanceof z.ZodDefault);
  const inherits = !!declaration.parent || references.some(([, { kind }]) => kind === 'partOf');
  return { ...declaration, name, schema: z.object(declaration.fields), references, groupOf, defaulted, inherits };
}
