import type { User } from '@forestry/core/people/user';
import type { Row } from '@forestry/core/merge/store';
import { sql } from 'kysely';
import type { Db } from '../storage/tables';
import { endAllSessions } from './sessions';

/** Keeps each account in step with its user record, in the same transaction. */
export async function mirrorAccounts(db: Db, company: number, rows: readonly Row[]): Promise<void> {
  for (const row of rows) {
    if (row.entity !== 'user') continue;
    const user = row.record as User;
    const state = { email: user.email ?? null, role: user.role, active: user.active ? 1 : 0 };
    const scope = sql<number>`case when accounts.role = excluded.role then accounts.scope else ${user.version} end`;
    await db
      .insertInto('accounts')
      .values({ company, user_id: user.id, scope: 0, ...state })
      .onConflict((conflict) => conflict.columns(['company', 'user_id']).doUpdateSet({ ...state, scope }))
      .execute();
    if (!user.active) await endAllSessions(db, company, user.id);
  }
}
