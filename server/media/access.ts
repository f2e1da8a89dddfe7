import type { Actor } from '@forestry/core/records/types';
import type { SelectQueryBuilder } from 'kysely';
import type { Storage } from '../storage/storage';
import type { Db, Tables } from '../storage/tables';
import type { Caller } from '../sync/caller';
import { readableBy } from '../sync/visibility';
import type { StoredFile } from './media-folder';

export async function hasUploaded(db: Db, company: number, actor: Actor, key: string): Promise<boolean> {
  const upload = await db
    .selectFrom('uploads')
    .select('key')
    .where((where) => where.and({ company, key, user_id: actor.id }))
    .executeTakeFirst();
  return !!upload;
}

type Refs = Tables & { f: Tables['file_refs']; r: Tables['records'] };

/** The keys, as `f.key`, of the files that are named by records which this person may read. */
export function readableRefs(
  db: Db,
  company: number,
  actor: Actor,
): SelectQueryBuilder<Refs, 'f' | 'r', { key: string }> {
  return db
    .selectFrom('file_refs as f')
    .innerJoin('records as r', (join) =>
      join.onRef('r.company', '=', 'f.company').onRef('r.entity', '=', 'f.entity').onRef('r.id', '=', 'f.record_id'),
    )
    .select('f.key')
    .where('f.company', '=', company)
    .where(readableBy(actor));
}

/** A file is for its uploader, and for those who may read a record that refers to it. */
export async function mayReadFile(db: Db, company: number, actor: Actor, key: string): Promise<boolean> {
  if (await hasUploaded(db, company, actor, key)) return true;
  return !!(await readableRefs(db, company, actor).where('f.key', '=', key).limit(1).executeTakeFirst());
}

export async function noteUpload({ db, now }: Storage, { company, actor }: Caller, file: StoredFile): Promise<void> {
  await db
    .insertInto('uploads')
    .values({ company, user_id: actor.id, at: now(), ...file })
    .onConflict((conflict) => conflict.columns(['company', 'key', 'user_id']).doUpdateSet({ at: now() }))
    .execute();
}
