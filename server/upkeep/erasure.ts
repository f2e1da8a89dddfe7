import { erase } from '@forestry/core/merge/erase';
import { entityOf } from '@forestry/core/records/registry';
import type { EntityName } from '@forestry/core/records/types';
import { removeUnusedFiles } from '../media/clean-up';
import type { Storage } from '../storage/storage';
import type { Caller } from '../sync/caller';
import { fileKeysOf } from '../sync/save-rows';
import { ROW_COLUMNS, toRow } from '../sync/sql-store';
import { writeCompany } from '../sync/write';

const RECORDS_AT_ONCE = 200;

/** Erases some records whose time in the trash is over. Returns the files that they named, or nothing if none was due. */
function eraseSome(storage: Storage, server: Caller): Promise<string[] | undefined> {
  return writeCompany(storage, server, async (ledger, db) => {
    const due = await db
      .selectFrom('records')
      .select(['entity', ...ROW_COLUMNS])
      .where('company', '=', server.company)
      .where('erase_at', '<=', ledger.now)
      .limit(RECORDS_AT_ONCE)
      .execute();
    if (due.length === 0) return undefined;
    await erase(
      due.map((row) => toRow(entityOf(row.entity as EntityName), row)),
      ledger,
    );
    return ledger.rows.writes.flatMap(({ before }) => (before ? fileKeysOf(before) : []));
  });
}

/** Erases all of a company's records that are due, with their files. Several servers may do so at once. */
export async function eraseDue(storage: Storage, server: Caller): Promise<void> {
  for (let keys = await eraseSome(storage, server); keys; keys = await eraseSome(storage, server)) {
    if (keys.length > 0) await removeUnusedFiles(storage, server, keys);
  }
  await storage.database.dropOldPages();
}
