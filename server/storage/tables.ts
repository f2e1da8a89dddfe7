import type { Kysely } from 'kysely';

/** Booleans are 0 and 1, JSON is text, and times are numbers, so that one SQL serves SQLite and PostgreSQL. */
export interface Tables {
  companies: {
    /** A short stand-in for the id, by which the other tables are keyed. */
    company: number;
    id: string;
    time_zone: string;
    active: number;
    /** The last version issued. Writers take this row first, and so take turns. */
    version: number;
    epoch: string;
    /** JSON: for each earlier epoch, the last version of it that was kept. */
    past_epochs: string;
    restored_version: number | null;
  };
  records: {
    company: number;
    entity: string;
    id: string;
    version: number;
    deleted: number;
    audience: string;
    /** The values of the record type's `lookups`. */
    key1: string | null;
    key2: string | null;
    /** JSON for those outside the audience, if they get anything. */
    outside: string | null;
    body: string;
    history: string;
  };
  receipts: { company: number; user_id: string; item_id: string; verdict: string };
  accounts: {
    company: number;
    user_id: string;
    email: string | null;
    password_hash: string | null;
    role: 'worker' | 'manager';
    active: number;
    /** Changes with the role, so that a cursor from before is known. */
    scope: number;
  };
  sessions: { token_hash: string; company: number; user_id: string; used_at: number };
  sign_in_attempts: { id: string; who: string; at: number };
  uploads: { company: number; key: string; user_id: string; size: number; at: number };
  file_refs: { company: number; key: string; entity: string; record_id: string };
  /** The files that are waiting to be read. */
  extractions: {
    company: number;
    document_id: string;
    key: string;
    pass: 'text' | 'ocr';
    attempts: number;
    /** No server takes it before this time. The one that is reading it keeps moving it on. */
    due_at: number;
  };
}

export type Db = Kysely<Tables>;
