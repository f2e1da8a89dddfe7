import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@forestry/core/calendar/zone';
import { documentTextId } from '@forestry/core/documents/document-text';
import { chunksOf } from '@forestry/core/lists/chunks';
import { LIMITS } from '@forestry/core/wire/limits';
import { sql } from 'kysely';
import { isAmong } from '../storage/lists';
import type { Storage } from '../storage/storage';
import type { Db } from '../storage/tables';
import { serverActor, writeCompany, type Writer } from '../sync/write';

export const PARTIAL_DAYS = 7;
const FILES_AT_ONCE = 100;

/**
 * The keys that were last uploaded before `cutoff`, and that nothing names but documents trashed before then, with
 * their versions and thumbnails. The time of a delete is that of its arrival, so one made offline gets its full period.
 */
async function findUnused(db: Db, company: number, cutoff: number, among?: string[]): Promise<string[]> {
  const { rows } = await sql<{ key: string }>`
    select u.key from uploads u
    where u.company = ${company} and ${among ? isAmong(db, 'u.key', among) : sql`1 = 1`} and not exists (
      select 1 from file_refs f
      join records r on r.company = f.company and r.entity = f.entity and r.id = f.record_id
      where f.company = u.company and f.key = u.key and not exists (
        select 1 from records d
        where d.company = r.company and d.entity = 'document' and d.deleted = 1 and d.version < ${cutoff * 1000}
          and d.id = case when r.entity = 'document' then r.id
                          when r.entity in ('documentVersion', 'documentText') then r.key1 end
          and not exists (
            select 1 from records c
            where c.company = d.company and c.entity = 'conflict' and c.key1 = d.id and c.deleted = 0)))
    group by u.key having max(u.at) < ${cutoff}`.execute(db);
  if (rows.length === 0) return [];
  const conflicts = await db
    .selectFrom('records')
    .select('body')
    .where((where) => where.and({ company, entity: 'conflict', deleted: 0 }))
    .execute();
  const contested = new Set(conflicts.flatMap(({ body }) => body.match(/[0-9a-f]{64}/g) ?? []));
  return rows.map(({ key }) => key).filter((key) => !contested.has(key));
}

/** Looks again under the company's lock, since a record may have come to name one of the files meanwhile. */
function removeUnused(storage: Storage, writer: Writer, cutoff: number, candidates: string[]): Promise<void> {
  const { company, actor } = writer;
  return writeCompany(storage, writer, async (ledger, db) => {
    const keys = await findUnused(db, company, cutoff, candidates);
    const chosen = sql<boolean>`company = ${company} and ${isAmong(db, 'key', keys)}`;
    await db.deleteFrom('uploads').where(chosen).execute();
    const owners = await db.deleteFrom('file_refs').where(chosen).returning(['entity', 'record_id']).execute();
    for (const { entity, record_id } of owners) {
      const id = documentTextId(record_id);
      if (entity !== 'document' || !(await ledger.get('documentText', id))) continue;
      await ledger.put('documentText', id, { state: 'unreadable', text: '', thumbnailKey: undefined });
    }
    for (const key of keys) await rm(storage.media.pathOf(actor.companyId, key), { force: true });
  });
}

async function removeStalePartials({ media, now }: Storage): Promise<void> {
  for (const folder of Object.values(media.partialFolders)) {
    for (const name of await readdir(folder).catch(() => [])) {
      // tus keeps a note beside each upload, which is as old as the upload's last piece.
      const bytes = await stat(join(folder, name.replace(/\.json$/, ''))).catch(() => undefined);
      if (!bytes || bytes.mtimeMs < now() - PARTIAL_DAYS * DAY_MS) await rm(join(folder, name), { force: true });
    }
  }
}

/** Removes the files that nobody can need any more. Several servers may run it at once. */
export async function cleanUpFiles(storage: Storage): Promise<void> {
  const cutoff = storage.now() - LIMITS.trashDays * DAY_MS;
  for (const { company, id } of await storage.db.selectFrom('companies').select(['company', 'id']).execute()) {
    for (const keys of chunksOf(await findUnused(storage.db, company, cutoff), FILES_AT_ONCE)) {
      await removeUnused(storage, { company, actor: serverActor(id) }, cutoff, keys);
    }
  }
  await removeStalePartials(storage);
}
