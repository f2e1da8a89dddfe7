import { TRASH_MS } from '@forestry/core/merge/ledger';
import { publicViewOf } from '@forestry/core/merge/views';
import { sql } from 'kysely';
import { newSealKey } from '../sync/seals';
import type { Db } from './tables';

/** Fills in what rows of format 1 lack, whether they were migrated or came from a backup. */
export async function upgradeFormat1(db: Db): Promise<void> {
  for (const { company, version } of await db.selectFrom('companies').select(['company', 'version']).execute()) {
    await db.updateTable('companies').set({ seal_key: newSealKey() }).where('company', '=', company).execute();
    await db.insertInto('commits').values({ company, first_version: 0, last_version: version }).execute();

    const users = db.selectFrom('records').where('company', '=', company).where('entity', '=', 'user');
    for (const { id, body } of await users.select(['id', 'body']).execute()) {
      const outside = JSON.stringify(publicViewOf(JSON.parse(body), ['name', 'role', 'active']));
      const user = db.updateTable('records').where((where) => where.and({ company, entity: 'user', id }));
      await user.set({ outside }).execute();
    }
  }
  // A deleted record's version is the microsecond in which its delete arrived, or a later one.
  await sql`update records set erase_at = version / 1000 + ${sql.lit(TRASH_MS)} where deleted = 1`.execute(db);
}
