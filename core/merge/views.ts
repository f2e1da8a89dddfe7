import { mayRead } from '../records/audience';
import { pick } from '../records/parse';
import { entityOf } from '../records/registry';
import type { Actor, StoredRecord } from '../records/types';
import type { Row } from './store';

const PUBLIC_BASE = ['id', 'version', 'updatedAt', 'companyId', 'createdBy', 'createdAt'];

export function tombstoneOf({ id, version, updatedAt }: StoredRecord): StoredRecord {
  return { id, version, updatedAt, deleted: true, hidden: true } as StoredRecord;
}

/** What people outside a record's audience get of it, if anything. */
export function outsideView({ entity, record, narrowed }: Row): StoredRecord | undefined {
  const { publicFields } = entityOf(entity);
  if (publicFields)
    return { ...pick(record, [...PUBLIC_BASE, ...publicFields]), stamps: record.stamps } as StoredRecord;
  return narrowed ? tombstoneOf(record) : undefined;
}

/** The one read rule, for pulls and verdicts alike. */
export function viewFor(row: Row, actor: Actor): StoredRecord | undefined {
  return mayRead(row.audience, actor) ? row.record : outsideView(row);
}
