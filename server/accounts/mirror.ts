import type { User } from '@forestry/core/people/user';
import type { Ledger } from '@forestry/core/merge/ledger';
import type { Write } from '@forestry/core/merge/working-set';
import type { Db } from '../storage/tables';
import { endAllSessions } from './sessions';

/** A role that comes back after a loss may be the same as the stored one, and yet have been another meanwhile. */
function movesRole({ entity, before, after }: Write): boolean {
  if (entity.name !== 'user' || !before) return false;
  const cameBack = after.lineage.writers.role?.was !== undefined;
  const isRestamped = before.record.stamps?.role !== after.record.stamps?.role;
  return before.record.role !== after.record.role || (cameBack && isRestamped);
}

/** Keeps each account in step with its user record, in the same transaction. A new `scope` makes its devices recheck. */
export async function mirrorAccounts(db: Db, company: number, { rows }: Ledger): Promise<void> {
  const moved = new Set(rows.writes.filter(movesRole).map(({ after }) => after.record.id));
  for (const row of rows.changedRows()) {
    if (row.entity !== 'user') continue;
    const user = row.record as User;
    const state = { email: user.email ?? null, role: user.role, active: user.active ? 1 : 0 };
    const scope = moved.has(user.id) ? user.version : undefined;
    await db
      .insertInto('accounts')
      .values({ company, user_id: user.id, scope: 0, ...state })
      .onConflict((conflict) => conflict.columns(['company', 'user_id']).doUpdateSet({ ...state, scope }))
      .execute();
    if (!user.active) await endAllSessions(db, company, user.id);
  }
}
