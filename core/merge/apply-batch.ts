import type { Entity } from '../records/entity';
import { describeProblem, PASSING_PROBLEMS, type Problem } from '../records/problem';
import { entityOf } from '../records/registry';
import { recordKey } from '../records/types';
import type { OutboxEnvelope, Verdict } from '../wire/messages';
import { applyEdit, type Outcome } from './apply-edit';
import type { Sender } from './contest';
import type { Ledger } from './ledger';
import { entityNameOf, itemIdOf, readItem, recordIdOf, type Edit } from './read-item';
import type { Receipt } from './store';
import { viewFor } from './views';

/** A smaller difference between the two clocks is the time that the request took. */
const CLOCK_TOLERANCE_MS = 2000;
const HELD: Outcome = { status: 'rejected', problem: { code: 'held' } };

export interface BatchResult {
  results: Verdict[];
  /** To be stored with the records, so that a resend gets the same answer and changes nothing. */
  receipts: Receipt[];
}

const isEdit = (read: Edit | Problem): read is Edit => 'entity' in read;

/** Applies the items of one `/outbox` request in order. One that fails changes nothing and stops no other. */
export async function applyBatch(envelope: OutboxEnvelope, ledger: Ledger, arrivedAt: number): Promise<BatchResult> {
  const { items } = envelope;
  const error = envelope.sentAt ? arrivedAt - Date.parse(envelope.sentAt) : 0;
  const clocks = { now: ledger.now, shiftMs: Math.abs(error) > CLOCK_TOLERANCE_MS ? error : 0 };
  const { actor, restoredVersion } = ledger;
  const sender: Sender = { user: actor.id, device: envelope.deviceId ?? undefined, restoredVersion };
  const reads = items.map((item) => readItem(item, clocks));
  const itemIds = items.map(itemIdOf);
  const earlier = await ledger.store.loadReceipts(itemIds.filter((id) => id !== undefined));
  const known = new Map(earlier.map((receipt) => [receipt.id, receipt]));
  await prefetch(reads.filter(isEdit), ledger);

  const result: BatchResult = { results: [], receipts: [] };
  const stuck = new Set<unknown>();
  for (const [index, read] of reads.entries()) {
    const itemId = itemIds[index];
    const edit = isEdit(read) ? read : undefined;
    let receipt = itemId === undefined ? undefined : known.get(itemId);
    let outcome: Outcome | undefined;
    if (!receipt) {
      if (!edit) outcome = { status: 'rejected', problem: read as Problem };
      else outcome = stuck.size > 0 && isHeld(edit, stuck) ? HELD : await applyEdit(edit, sender, ledger);
      receipt = receiptOf(itemId ?? recordIdOf(items[index]), outcome);
      if (itemId !== undefined && needsReceipt(outcome, edit)) {
        known.set(itemId, receipt);
        result.receipts.push(receipt);
      }
    }
    if (envelope.ordered && receipt.status === 'rejected') {
      stuck.add(recordKey(entityNameOf(items[index]), recordIdOf(items[index])));
    }
    const row = edit && (await ledger.rows.row(edit.entity, edit.recordId));
    const record = row && viewFor(row, actor);
    const verdict: Verdict = { ...receipt, version: record?.version };
    if (outcome?.status !== 'created') verdict.record = record;
    result.results.push(verdict);
  }
  return result;
}

function isHeld(edit: Edit, stuck: ReadonlySet<unknown>): boolean {
  return stuck.has(recordKey(edit.entity.name, edit.recordId)) || !!edit.needs?.some((key) => stuck.has(key));
}

function receiptOf(id: string, { status, problem }: Outcome): Receipt {
  if (!problem) return { id, status: status === 'created' ? 'ok' : status };
  const { code, field } = problem;
  return { id, status: status as Receipt['status'], code, message: describeProblem(problem), field };
}

/** A created record remembers its item itself. An offer, or an item that may pass later, is weighed afresh. */
function needsReceipt(outcome: Outcome, edit: Edit | undefined): boolean {
  if (outcome.status === 'created' || outcome === HELD || edit?.offer) return false;
  return !PASSING_PROBLEMS.includes(outcome.problem?.code ?? '');
}

/** Loads what the batch will look at in a few queries, where each item alone would take several. */
async function prefetch(edits: readonly Edit[], ledger: Ledger): Promise<void> {
  const wanted = new Map<Entity, Map<string, Set<string>>>();
  const want = (entity: Entity, field: string, value: string): void => {
    const fields = wanted.get(entity) ?? wanted.set(entity, new Map()).get(entity)!;
    (fields.get(field) ?? fields.set(field, new Set()).get(field)!).add(value);
  };
  for (const { entity, recordId, values } of edits) {
    want(entity, 'id', recordId);
    for (const [field, { to }] of entity.references) {
      const id = values[field];
      if (typeof id === 'string') for (const name of to) want(entityOf(name), 'id', id);
    }
    for (const [name, field, value] of entity.prefetch?.(values, ledger) ?? []) want(entityOf(name), field, value);
  }
  for (const [entity, fields] of wanted) {
    for (const [field, values] of fields) {
      await (field === 'id' ? ledger.rows.preload(entity, values) : ledger.rows.preloadBy(entity, field, values));
    }
  }
}
