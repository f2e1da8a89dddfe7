import { toInstant } from '../calendar/zone';
import { groupBy } from '../lists/group-by';
import { entityOf, referrersOf } from '../records/registry';
import { conflict } from './conflict';
import type { Ledger } from './ledger';
import { CREATION, DELETION, latestOf, originOf, stampsOf } from './stamps';
import type { Row } from './store';
import { erasedViewOf } from './views';

function eraseOne(row: Row, ledger: Ledger): void {
  const { record, lineage } = row;
  const tombstone = erasedViewOf(record);
  if (!record.deleted) {
    // A part goes with its parent, and needs a stamp of its own by which its tombstone wins after a restore.
    const stamps = { ...stampsOf(record), [DELETION]: Math.max(ledger.now, Date.parse(record.updatedAt) + 1) };
    Object.assign(tombstone, { stamps, updatedAt: latestOf(stamps), deletedAt: toInstant(stamps[DELETION]) });
  }
  // Origins hold earlier values.
  const { user, version } = originOf(row, CREATION);
  ledger.write(entityOf(row.entity), tombstone, { ...lineage, writers: { [CREATION]: { user, version } } });
}

/** Erases deleted records for good, with their parts and conflicts. Each leaves a tombstone. */
export async function erase(rows: readonly Row[], ledger: Ledger): Promise<void> {
  for (const [name, own] of groupBy(rows, ({ entity }) => entity)) {
    const entity = entityOf(name);
    const ids = own.map(({ record }) => record.id);
    await ledger.rows.preload(entity, ids);
    for (const holder of [...referrersOf(name, 'partOf'), { entity: conflict, field: 'recordId' }]) {
      await ledger.rows.preloadBy(holder.entity, holder.field, ids);
    }
    const parts: Row[] = [];
    for (const id of ids) {
      const row = ledger.rows.row(entity, id);
      if (!row || row.record.erased) continue;
      eraseOne(row, ledger);
      parts.push(...ledger.partsOf(entity, id));
    }
    await erase(parts, ledger);
  }
}
