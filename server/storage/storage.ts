import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { getOrInsert } from '@forestry/core/lists/get-or-insert';
import pLimit from 'p-limit';
import { MediaFolder } from '../media/media-folder';
import { WakeUps } from '../sync/wake-ups';
import type { Database } from './database';
import type { Db } from './tables';

/** All that the server keeps, and its clock. */
export interface Storage {
  db: Db;
  database: Database;
  media: MediaFolder;
  wakeUps: WakeUps;
  /** Runs one company's tasks one after the other. */
  inTurn<T>(company: number, task: () => Promise<T>): Promise<T>;
  now(): number;
  close(): Promise<void>;
}

export interface StorageOptions {
  dataDir: string;
  /** A `postgres://` address. Without one, the data is in a SQLite file. */
  databaseUrl?: string;
  sqliteFile?: string;
  now?(): number;
}

export async function openStorage({ dataDir, databaseUrl, sqliteFile, now }: StorageOptions): Promise<Storage> {
  await mkdir(join(dataDir, 'media'), { recursive: true, mode: 0o700 });
  const database = databaseUrl
    ? await (await import('./postgres')).openPostgres(databaseUrl)
    : await (await import('./sqlite')).openSqlite(sqliteFile ?? join(dataDir, 'server.db'));
  const queues = new Map<number, pLimit.Limit>();
  return {
    db: database.db,
    database,
    media: new MediaFolder(join(dataDir, 'media')),
    wakeUps: new WakeUps(),
    inTurn: (company, task) => getOrInsert(queues, company, () => pLimit(1))(task),
    now: now ?? Date.now,
    close: () => database.close(),
  };
}
