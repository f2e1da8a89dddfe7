import type { Audience } from '../records/audience';
import type { Entity } from '../records/entity';
import type { EntityName, StoredRecord } from '../records/types';
import type { Verdict } from '../wire/messages';

/** Who wrote a group of fields, and in which version. */
export interface Writer {
  user: string;
  device?: string;
  version: number;
  /** The version that the value had before a restore, if it came back as an offer. */
  was?: number;
  /** For an edit after a restore: the stamp of the newest value from before it that has been weighed against it. */
  over?: number;
}

/** What the server knows about a record and keeps to itself. */
export interface History {
  /** By group. `*` is the creation, and stands for every group that has not been written since. */
  writers: Record<string, Writer>;
  /** The id and the uncorrected stamp of the item that made the record, by which a repeat is known. */
  itemId?: string;
  sentStamp?: number;
}

export interface Row {
  entity: EntityName;
  record: StoredRecord;
  audience: Audience;
  /** The record once had readers who are not in its audience now. They are sent a tombstone. */
  narrowed: boolean;
  history: History;
}

export type Receipt = Pick<Verdict, 'id' | 'status' | 'code' | 'message' | 'field'>;

/** One company's stored data, as the merge reads it inside a writing transaction. */
export interface Store {
  load(entity: Entity, ids: readonly string[]): Promise<Row[]>;
  /** Rows whose field has one of the values, deleted ones included. */
  loadBy(entity: Entity, field: string, values: readonly string[]): Promise<Row[]>;
  /** The ids of up to `limit` records, not deleted, whose field has the value. */
  sampleBy(entity: Entity, field: string, value: string, limit: number): Promise<string[]>;
  loadReceipts(itemIds: readonly string[]): Promise<Receipt[]>;
  /** Whether the file is there, and the actor uploaded it or may read it. */
  mayUseFile(key: string): Promise<boolean>;
  isEmailTaken(email: string, userId: string): Promise<boolean>;
}
