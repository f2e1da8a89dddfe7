import type { Reading, Transaction } from './database';

/** Small values that stay on this device: the engine's own state, form drafts and last choices. */
export async function readKept<T>(sql: Reading, key: string): Promise<T | undefined> {
  const [row] = await sql.all<{ value: string }>('SELECT value FROM kept WHERE key = ?', [key]);
  return row && JSON.parse(row.value);
}

/** `undefined` removes the value. */
export function writeKept(transaction: Transaction, key: string, value: unknown): Promise<void> {
  return value === undefined
    ? transaction.run('DELETE FROM kept WHERE key = ?', [key])
    : transaction.run('INSERT OR REPLACE INTO kept VALUES (?, ?)', [key, JSON.stringify(value)]);
}

/** The key of what was last chosen in a field of that name, in any form. */
export const lastChoiceKey = (field: string): string => `last:${field}`;

export interface Progress {
  deviceId: string;
  epoch?: string;
  cursor: string;
  /** Everything up to this version has been received. */
  upTo: number;
  lastSyncAt?: number;
  /** Present until the first download is complete. */
  download?: { done: number; total?: number; essentialsPending: boolean };
}

const PROGRESS = 'sync';

export const readProgress = (sql: Reading): Promise<Progress | undefined> => readKept(sql, PROGRESS);
export const writeProgress = (transaction: Transaction, progress: Progress): Promise<void> =>
  writeKept(transaction, PROGRESS, progress);
