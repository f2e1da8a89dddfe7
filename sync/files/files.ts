import { DAY_MS } from '@forestry/core/calendar/zone';
import { RuleError } from '@forestry/core/records/problem';
import { ENTITIES } from '@forestry/core/records/registry';
import { LIMITS } from '@forestry/core/wire/limits';
import { ApiError } from '../api/api';
import type { Device } from '../device';
import { explainStorageError } from '../local/database';
import { columnOf } from '../local/query';

/** `draft`: in no saved record yet. `waiting`: to be uploaded. `stored`: the server has it. `refused`: it would not take it. */
export type FileState = 'draft' | 'waiting' | 'stored' | 'refused';

export interface LocalFile {
  key: string;
  size: number;
  state: FileState;
  attempts: number;
}

const DRAFT_DAYS = 30;

/** The photos and documents on this device. */
export class Files {
  private readonly fetches = new Map<string, Promise<void>>();

  constructor(private readonly device: Device) {}

  /** Takes a file into the app's own folder, and returns its key. It is uploaded once a saved record names that. */
  async add(bytes: Uint8Array): Promise<string> {
    if (bytes.length === 0) throw new RuleError([{ code: 'file_empty' }]);
    if (bytes.length > LIMITS.fileBytes)
      throw new RuleError([{ code: 'file_too_large', max: LIMITS.fileBytes / 2 ** 20 }]);
    const key = await this.device.fileStore.digest(bytes);
    await this.store(key, bytes, 'draft');
    return key;
  }

  async get(key: string): Promise<LocalFile | undefined> {
    const [file] = await this.device.database.all<LocalFile>('SELECT * FROM files WHERE key = ?', [key]);
    return file;
  }

  listWaiting(limit = -1): Promise<LocalFile[]> {
    // One that keeps failing goes to the back, and starves no other.
    const select = "SELECT * FROM files WHERE state = 'waiting' ORDER BY attempts, rowid LIMIT ?";
    return this.device.database.all(select, [limit]);
  }

  /** Makes sure that the file is here, and downloads it if not. */
  fetch(key: string): Promise<void> {
    const running = this.fetches.get(key) ?? this.download(key).finally(() => this.fetches.delete(key));
    this.fetches.set(key, running);
    return running;
  }

  /** Removes the files that nothing here refers to any more, such as those of records this user may no longer see. */
  async sweep(): Promise<void> {
    const { database, fileStore, clock } = this.device;
    const referred = ENTITIES.flatMap(({ name, files = [] }) =>
      files.map(
        (field) => `EXISTS (SELECT 1 FROM records WHERE entity = '${name}' AND ${columnOf(field)} = +files.key)`,
      ),
    );
    await database.write(async (transaction) => {
      const removed = await transaction.all<{ key: string }>(
        `DELETE FROM files WHERE (state <> 'draft' OR used_at < ?) AND NOT (${referred.join(' OR ')})
           AND key NOT IN (SELECT j.value FROM outbox o, json_each(o.files) j WHERE o.files IS NOT NULL)
           AND NOT EXISTS (SELECT 1 FROM kept WHERE instr(kept.value, files.key))
           AND NOT EXISTS (SELECT 1 FROM records WHERE entity = 'conflict' AND deleted = 0 AND instr(json(body), files.key))
         RETURNING key`,
        [clock.now() - DRAFT_DAYS * DAY_MS],
      );
      for (const { key } of removed) await fileStore.remove(key);
      if (removed.length > 0) transaction.touch('files');
    });
  }

  private async download(key: string): Promise<void> {
    const { api, fileStore, status } = this.device;
    if ((await this.get(key)) && (await fileStore.has(key))) return;
    try {
      const bytes = await api.download(key, { onProgress: (done) => status.setTransfer(key, done) });
      if ((await fileStore.digest(bytes)) !== key) throw new ApiError('network');
      await this.store(key, bytes, 'stored');
    } finally {
      status.setTransfer(key);
    }
  }

  private async store(key: string, bytes: Uint8Array, state: FileState): Promise<void> {
    const { database, fileStore, clock } = this.device;
    await fileStore.write(key, bytes).catch((error: unknown) => Promise.reject(explainStorageError(error)));
    await database.write(async (transaction) => {
      // A file that is picked again is a draft again, so that no sweep takes it before its record is saved.
      await transaction.run(
        `INSERT INTO files (key, size, state, used_at) VALUES (?, ?, ?, ?) ON CONFLICT DO UPDATE
         SET used_at = excluded.used_at, state = CASE state WHEN 'waiting' THEN state ELSE excluded.state END`,
        [key, bytes.length, state, clock.now()],
      );
      transaction.touch('files');
    });
  }
}
