import { CREATION } from '@forestry/core/merge/stamps';
import type { Lineage } from '@forestry/core/merge/store';
import type { StoredRecord } from '@forestry/core/records/types';

/** Most records are never edited. Their author and version are in the record, so three values say all the rest. */
export function encodeLineage(lineage: Lineage, record: StoredRecord): string {
  const { writers, itemId, sentStamp, logged } = lineage;
  const made = writers[CREATION];
  const asMade =
    made?.version === record.version && made.user === record.createdBy && made.was === undefined && !logged;
  return JSON.stringify(asMade ? [made.device, itemId, sentStamp] : lineage);
}

export function decodeLineage(text: string, record: Pick<StoredRecord, 'createdBy' | 'version'>): Lineage {
  const stored: Lineage | [string | null, string | null, number | null] = JSON.parse(text);
  if (!Array.isArray(stored)) return stored;
  const [device, itemId, sentStamp] = stored;
  return {
    writers: { [CREATION]: { user: record.createdBy, device: device ?? undefined, version: record.version } },
    itemId: itemId ?? undefined,
    sentStamp: sentStamp ?? undefined,
  };
}
