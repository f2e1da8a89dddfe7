import { setImmediate } from 'node:timers/promises';
import { DAY_MS } from '@forestry/core/calendar/zone';
import { TRASH_MS } from '@forestry/core/merge/ledger';
import { LIMITS } from '@forestry/core/wire/limits';
import { listCompanies } from '../accounts/companies';
import { removeLeftovers, removeUnusedFiles } from '../media/clean-up';
import { surveyFiles } from '../media/missing';
import type { Storage } from '../storage/storage';
import { eraseDue } from './erasure';

const RECEIPTS_AT_ONCE = 500;
/** Five years have up to two leap days. */
const HISTORY_MS = (LIMITS.historyYears * 365 + 2) * DAY_MS;

/** An old receipt keeps its id, status and code, so that a very late resend still changes nothing. */
async function stripOldReceipts({ db, now }: Storage): Promise<void> {
  const old = db
    .selectFrom('receipts')
    .selectAll()
    .where('at', '<=', now() - TRASH_MS)
    .limit(RECEIPTS_AT_ONCE);
  for (let receipts = await old.execute(); receipts.length > 0; receipts = await old.execute()) {
    await db.transaction().execute(async (transaction) => {
      for (const { company, user_id, item_id, verdict } of receipts) {
        const { status, code } = JSON.parse(verdict);
        await transaction
          .updateTable('receipts')
          .set({ verdict: JSON.stringify({ status, code }), at: null })
          .where((where) => where.and({ company, user_id, item_id }))
          .execute();
      }
    });
    await setImmediate();
  }
}

/** The daily job, and the `clean-up` command. Several servers may run it at once. */
export async function cleanUp(storage: Storage): Promise<void> {
  const { db, now } = storage;
  for (const { server } of await listCompanies(storage)) {
    await eraseDue(storage, server);
    await surveyFiles(storage, server);
    await removeUnusedFiles(storage, server);
  }
  await stripOldReceipts(storage);
  await db
    .deleteFrom('changes')
    .where('version', '<', (now() - HISTORY_MS) * 1000)
    .execute();
  await db
    .deleteFrom('sessions')
    .where('used_at', '<', now() - LIMITS.sessionIdleDays * DAY_MS)
    .execute();
  await removeLeftovers(storage);
}
