import { TRASH_MS } from '@forestry/core/merge/ledger';
import { LIMITS, MB } from '@forestry/core/wire/limits';
import { sql } from 'kysely';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Caller } from '../sync/caller';

/** Refuses a file that would take a user's files that no record names yet past the limit. */
export async function checkAllowance(
  { db, now }: Storage,
  { company, actor }: Caller,
  size: number,
  key = '',
): Promise<void> {
  const own = sql`company = ${company} and user_id = ${actor.id} and key <> ${key}`;
  // An older one that no record names is about to be removed.
  const { rows } = await sql<{ bytes: number | string | null }>`
    select sum(size) as bytes from (
      select size from uploads u where ${own} and at > ${now() - TRASH_MS}
        and not exists (select 1 from file_refs f where f.company = u.company and f.key = u.key)
      union all select size from partial_uploads where ${own}) as unnamed`.execute(db);
  if (Number(rows[0]?.bytes ?? 0) + size <= LIMITS.unnamedFileBytes) return;
  const limit = `${LIMITS.unnamedFileBytes / MB / 1024} GB`;
  throw new Failure(413, 'too_many_files', `One user may have at most ${limit} of files that no record names yet`);
}
