import type { Actor } from '@forestry/core/records/types';
import type { Storage } from '../storage/storage';
import type { Db } from '../storage/tables';
import { readableBy } from '../sync/visibility';
import type { Writer } from '../sync/write';
import type { StoredFile } from './media-folder';

export async function hasUploaded(db: Db, company: number, actor: Actor, key: string): Promise<boolean> {
  const upload = await db
    .selectFrom('uploads')
    .select('key')
    .where((where) => where.and({ company, key, user_id: actor.id }))
    .executeTakeFirst();
  return !!upload;
}

/** A file is for its uploader, and for those who may read a record that refers to it. */
export async function mayReadFile(db: Db, company: number, actor: Actor, key: string): Promise<boolean> {
  if (await hasUploaded(db, company, actor, key)) return true;
  const reference = await db
    .selectFrom('file_refs as f')
    .innerJoin('records as r', (join) =>
      join.onRef('r.company', '=', 'f.company').onRef('r.entity', '=', 'f.entity').onRef('r.id', '=', 'f.record_id'),
    )
    .select('f.key')
    .where((where) => where.and({ 'f.company': company, 'f.key': key }))
    .where(readableBy(actor))
    .limit(1)
    .executeTakeFirst();
  return !!reference;
}

export async function noteUpload({ db, now }: Storage, { company, actor }: Writer, file: StoredFile): Promise<void> {
  await db
    .insertInto('uploads')
    .values({ company, user_id: actor.id, at: now(), ...file })
    .onConflict((conflict) => conflict.columns(['company', 'key', 'user_id']).doUpdateSet({ at: now() }))
    .execute();
}
