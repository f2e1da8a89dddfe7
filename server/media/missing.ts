import { chunksOf } from '@forestry/core/lists/chunks';
import { sql } from 'kysely';
import { isAmong } from '../storage/lists';
import type { Storage } from '../storage/storage';
import type { Db } from '../storage/tables';
import type { Caller } from '../sync/caller';
import { noteUpload, readableRefs } from './access';

const KEYS_AT_ONCE = 1000;

/** Each page of changes carries this time. A device that sees a new one asks which files are missing. */
export async function noteMissingFiles(db: Db, company: number, now: number): Promise<void> {
  const later = sql<number>`case when files_missing_at >= ${now} then files_missing_at + 1 else ${now} end`;
  await db.updateTable('companies').set({ files_missing_at: later }).where('company', '=', company).execute();
}

async function listKeys(db: Db, table: 'file_refs' | 'uploads', company: number): Promise<string[]> {
  const rows = await db.selectFrom(table).select('key').distinct().where('company', '=', company).execute();
  return rows.map(({ key }) => key);
}

/** The files that a record names and the media folder lacks, and those that it holds. */
async function compare(
  { db, media }: Storage,
  { company, actor }: Caller,
): Promise<{ missing: string[]; held: Set<string> }> {
  // A file is stored before its record, so in this order none that is just arriving seems missing.
  const named = await listKeys(db, 'file_refs', company);
  const held = new Set(await media.keysOf(actor.companyId));
  return { missing: named.filter((key) => !held.has(key)), held };
}

/**
 * Compares the media folder with the database, lets devices know if it lacks files, and returns those.
 * A file that the database has forgotten, as after a restore, counts as just uploaded, so it is erased in its turn.
 */
export async function surveyFiles(storage: Storage, server: Caller): Promise<string[]> {
  const { db, media, now } = storage;
  const { company, actor } = server;
  const { missing, held } = await compare(storage, server);
  if (missing.length > 0) await noteMissingFiles(db, company, now());
  for (const key of await listKeys(db, 'uploads', company)) held.delete(key);
  for (const key of held) {
    const size = await media.sizeOf(actor.companyId, key);
    if (size) await noteUpload(storage, server, { key, size });
  }
  return missing;
}

/** The missing files that this caller may read, and so may hold. */
export async function listMissingFiles(storage: Storage, caller: Caller): Promise<string[]> {
  const keys: string[] = [];
  for (const chunk of chunksOf((await compare(storage, caller)).missing, KEYS_AT_ONCE)) {
    const readable = readableRefs(storage.db, caller.company, caller.actor).where(isAmong(storage.db, 'f.key', chunk));
    keys.push(...(await readable.distinct().execute()).map(({ key }) => key));
  }
  return keys;
}
