import { chunksOf } from '@forestry/core/lists/chunks';
import { applyBatch } from '@forestry/core/merge/apply-batch';
import { Ledger } from '@forestry/core/merge/ledger';
import type { Actor } from '@forestry/core/records/types';
import { LIMITS, MB } from '@forestry/core/wire/limits';
import type { OutboxEnvelope, OutboxItem, Verdict } from '@forestry/core/wire/messages';
import { v7 as newId } from 'uuid';
import { mirrorAccounts } from '../accounts/mirror';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Db, Tables } from '../storage/tables';
import { checkEpoch } from './epoch';
import { saveReceipts, saveRows } from './save-rows';
import { SqlStore } from './sql-store';

export interface Writer {
  company: number;
  actor: Actor;
}
export type Work<T> = (ledger: Ledger, transaction: Db, company: Tables['companies']) => Promise<T>;

/** The command line and background jobs write as the server itself, with a manager's rights. */
export const serverActor = (companyId: string): Actor => ({ id: 'server', companyId, role: 'manager' });

/** Every change of a company's records goes through here: one transaction, versions in commit order, then a wake-up. */
export async function writeCompany<T>(storage: Storage, writer: Writer, work: Work<T>): Promise<T> {
  const result = await storage.db
    .transaction()
    .execute((transaction) => writeWithin(transaction, storage, writer, work));
  storage.wakeUps.wake(writer.company);
  return result;
}

export async function writeWithin<T>(db: Db, storage: Storage, { company, actor }: Writer, work: Work<T>): Promise<T> {
  const companyRow = db.updateTable('companies').where('company', '=', company);
  // This takes the lock that makes the company's writers commit in the order of their versions.
  const row = await companyRow.set({ company }).returningAll().executeTakeFirstOrThrow();
  const ledger = new Ledger({
    store: new SqlStore(db, company, actor),
    actor,
    now: storage.now(),
    timeZone: row.time_zone,
    lastVersion: row.version,
    restoredVersion: row.restored_version ?? undefined,
    newId,
  });
  const result = await work(ledger, db, row);
  const rows = ledger.rows.changedRows();
  await saveRows(db, company, rows);
  await mirrorAccounts(db, company, rows);
  await companyRow.set({ version: ledger.lastVersion }).execute();
  await storage.database.announce(db, company);
  return result;
}

const REPLY_MB = 50;

/** A tiny edit of a huge record is answered with all of it, and may be kept as a conflict of that size. */
function checkReplySize(results: readonly Verdict[]): void {
  let characters = 0;
  for (const { record } of results) {
    if (record && (characters += JSON.stringify(record).length) > REPLY_MB * MB) {
      throw new Failure(
        413,
        'too_large',
        `The reply would be over the limit of ${REPLY_MB} MB. Send fewer items at once.`,
      );
    }
  }
}

export function push(
  storage: Storage,
  writer: Writer,
  envelope: OutboxEnvelope,
  arrivedAt: number,
): Promise<Verdict[]> {
  return writeCompany(storage, writer, async (ledger, transaction, company) => {
    if (envelope.epoch) checkEpoch(company, envelope.epoch);
    const { results, receipts } = await applyBatch(envelope, ledger, arrivedAt);
    checkReplySize(results);
    await saveReceipts(transaction, writer.company, writer.actor.id, receipts);
    return results;
  });
}

/** Applies items that the server made itself, under the same rules. Throws at the first that is not accepted. */
export async function applyAll(items: readonly OutboxItem[], ledger: Ledger): Promise<void> {
  for (const chunk of chunksOf(items, LIMITS.outboxItems)) {
    const { results } = await applyBatch({ items: chunk }, ledger, ledger.now);
    const refused = results.find(({ status }) => status === 'rejected');
    if (refused) throw new Failure(400, refused.code!, refused.message!);
  }
}
