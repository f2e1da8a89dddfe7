import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import * as tar from 'tar';
import { newEpoch } from '../accounts/accounts';
import { Failure } from '../failure';
import { SCHEMA_VERSION } from './migrations';
import type { Storage } from './storage';
import type { Db, Tables } from './tables';

const FORMAT = 'forestry-time-timber backup';
const ROWS_AT_ONCE = 1000;

/** Each table's key, by which it is read in pieces. A table with none is left out of a backup. */
const KEYS: { [T in keyof Tables]: readonly (keyof Tables[T] & string)[] | undefined } = {
  companies: ['company'],
  accounts: ['company', 'user_id'],
  records: ['company', 'entity', 'id'],
  receipts: ['company', 'user_id', 'item_id'],
  uploads: ['company', 'key', 'user_id'],
  file_refs: ['company', 'entity', 'record_id', 'key'],
  extractions: undefined,
  sessions: undefined,
  sign_in_attempts: undefined,
};
const TABLES = Object.entries(KEYS) as [keyof Tables, readonly string[] | undefined][];

interface Manifest {
  format: string;
  schema: number;
  rows: Record<string, number>;
  files: string[];
}

async function* readTable(db: Db, table: string, key: readonly string[]): AsyncIterable<object[]> {
  const columns = sql.join(key.map((column) => sql.ref(column)));
  for (let where = sql``; ;) {
    const query = sql<
      Record<string, unknown>
    >`select * from ${sql.table(table)} ${where} order by ${columns} limit ${ROWS_AT_ONCE}`;
    const { rows } = await query.execute(db);
    yield rows;
    if (rows.length < ROWS_AT_ONCE) return;
    where = sql`where (${columns}) > (${sql.join(key.map((column) => rows.at(-1)![column]))})`;
  }
}

async function withScratch<T>({ media }: Storage, work: (dir: string) => Promise<T>): Promise<T> {
  await mkdir(media.root, { recursive: true });
  // Inside the media folder, so that restored files move into place on one file system.
  const dir = await mkdtemp(join(media.root, 'scratch-'));
  return work(dir).finally(() => rm(dir, { recursive: true, force: true }));
}

/** Writes one moment of the database, as JSON lines, and its media into a `.tar.gz`. */
export function backup(storage: Storage, file: string): Promise<void> {
  return withScratch(storage, async (dir) => {
    const { media } = storage;
    const manifest: Manifest = { format: FORMAT, schema: SCHEMA_VERSION, rows: {}, files: [] };
    await storage.database.snapshot(async (db) => {
      for (const [table, key] of TABLES) {
        if (!key) continue;
        manifest.rows[table] = 0;
        await pipeline(
          async function* () {
            for await (const rows of readTable(db, table, key)) {
              manifest.rows[table]! += rows.length;
              yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
            }
          },
          createWriteStream(join(dir, `${table}.jsonl`)),
        );
      }
      const uploads = db.selectFrom('uploads as u').innerJoin('companies as c', 'c.company', 'u.company');
      const files = await uploads.select(['c.id', 'u.key']).distinct().execute();
      manifest.files = files
        .map(({ id, key }) => media.pathOf(id, key))
        .filter(existsSync)
        .map((path) => relative(media.root, path));
    });
    await writeFile(join(dir, 'manifest.json'), JSON.stringify(manifest));
    await symlink(media.root, join(dir, 'media'), 'junction');
    const tables = Object.keys(manifest.rows).map((table) => `${table}.jsonl`);
    const entries = ['manifest.json', ...tables, ...manifest.files.map((path) => join('media', path))];
    const partial = `${file}.partial`;
    const archive = tar.create({ cwd: dir, gzip: { level: 1 }, portable: true, strict: true }, entries);
    await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  });
}

async function unpack(file: string, dir: string): Promise<Manifest> {
  if (!existsSync(file)) throw new Failure(404, 'not_found', `There is no file ${file}`);
  const manifest = await tar
    .extract({ file, cwd: dir, strict: true })
    .then(async (): Promise<Manifest> => JSON.parse(await readFile(join(dir, 'manifest.json'), 'utf8')))
    .catch((error: NodeJS.ErrnoException) => (error.code === 'ENOSPC' ? Promise.reject(error) : undefined));
  if (
    manifest?.format !== FORMAT ||
    !manifest.files.every((path) => !path.includes('..') && existsSync(join(dir, 'media', path)))
  ) {
    throw new Failure(400, 'invalid', `${file} is not a whole backup of Forestry Time Timber`);
  }
  if (manifest.schema > SCHEMA_VERSION) throw new Failure(400, 'invalid', 'The backup is from a newer release');
  return manifest;
}

async function loadTable(db: Db, table: keyof Tables, file: string): Promise<number> {
  let count = 0;
  const rows: Tables[keyof Tables][] = [];
  const flush = async (): Promise<unknown> => rows.length > 0 && db.insertInto(table).values(rows.splice(0)).execute();
  for await (const line of createInterface(createReadStream(file))) {
    count++;
    if (rows.push(JSON.parse(line)) === ROWS_AT_ONCE) await flush();
  }
  await flush();
  return count;
}

/** Replaces the store with a backup, ends all sign-ins, and starts a new epoch so that devices offer what it lacks. */
export function restore(storage: Storage, file: string, force: boolean): Promise<void> {
  return withScratch(storage, async (dir) => {
    if (!force && (await storage.db.selectFrom('companies').select('id').executeTakeFirst())) {
      throw new Failure(409, 'not_empty', 'The store is not empty. Use --force to replace all that it holds.');
    }
    const manifest = await unpack(file, dir);
    for (const path of manifest.files) {
      const target = join(storage.media.root, path);
      await mkdir(dirname(target), { recursive: true });
      await rename(join(dir, 'media', path), target);
    }
    await storage.db.transaction().execute(async (db) => {
      for (const [table] of TABLES) {
        await db.deleteFrom(table).execute();
        const expected = manifest.rows[table];
        if (expected !== undefined && (await loadTable(db, table, join(dir, `${table}.jsonl`))) !== expected) {
          throw new Failure(400, 'invalid', `The backup lacks rows of ${table}`);
        }
      }
      for (const { company, epoch, past_epochs, version } of await db.selectFrom('companies').selectAll().execute()) {
        const past = JSON.stringify({ ...JSON.parse(past_epochs), [epoch]: version });
        const renewed = { epoch: newEpoch(), past_epochs: past, restored_version: version };
        await db.updateTable('companies').set(renewed).where('company', '=', company).execute();
      }
    });
  });
}
