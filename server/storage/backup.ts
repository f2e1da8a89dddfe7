import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { rename, stat, writeFile } from 'node:fs/promises';
import { dirname, join, relative, resolve, sep } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import * as tar from 'tar';
import { Failure } from '../failure';
import { entriesOf, fileOf, FORMAT, ROWS_AT_ONCE, TABLES, type Manifest } from './backup-format';
import { SCHEMA_VERSION } from './migrations';
import { removeOldScratch, withScratch } from './scratch';
import type { Storage } from './storage';
import type { Db } from './tables';

const GZIP = Buffer.of(0x1f, 0x8b);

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

/** An earlier backup may be replaced, and so may an empty file. Any other, such as the database, is a slip. */
async function checkTarget(file: string): Promise<void> {
  if (!existsSync(dirname(file))) throw new Failure(404, 'not_found', `There is no folder ${dirname(file)}`);
  const target = await stat(file).catch(() => undefined);
  if (!target) return;
  if (target.isFile() && (target.size === 0 || GZIP.equals(await buffer(createReadStream(file, { end: 1 }))))) return;
  throw new Failure(409, 'invalid', `${file} exists and is no backup. Choose another name.`);
}

async function saveTable(db: Db, table: string, key: readonly string[], file: string): Promise<number> {
  let count = 0;
  await pipeline(async function* () {
    for await (const rows of readTable(db, table, key)) {
      count += rows.length;
      yield rows.map((row) => `${JSON.stringify(row)}\n`).join('');
    }
  }, createWriteStream(file));
  return count;
}

/** Saves one moment of the tables into `dir`, and returns how many rows each has, and the files that they name. */
function saveTables(storage: Storage, dir: string): Promise<{ rows: Manifest['rows']; paths: string[] }> {
  return storage.database.snapshot(async (db) => {
    const rows: Manifest['rows'] = {};
    for (const [table, key] of TABLES) {
      if (key) rows[table] = await saveTable(db, table, key, join(dir, fileOf(table)));
    }
    const files = await sql<{ id: string; key: string }>`
      select c.id, f.key from (select company, key from uploads union select company, key from file_refs) f
      join companies c on c.company = f.company`.execute(db);
    return { rows, paths: files.rows.map(({ id, key }) => storage.media.pathOf(id, key)) };
  });
}

/** The entries are renamed as they are packed, since a backup disk may not allow a link to the media. */
async function pack(manifest: Manifest, tablesDir: string, mediaRoot: string, target: string): Promise<void> {
  const sourceOf = (name: string): string => resolve(name.startsWith('media') ? dirname(mediaRoot) : tablesDir, name);
  const names = new Map(['manifest.json', ...entriesOf(manifest)].map((name) => [sourceOf(name), name]));
  const onWriteEntry = (entry: tar.WriteEntry): void => {
    entry.path = (names.get(resolve(entry.absolute)) ?? entry.path).replaceAll(sep, '/');
  };
  const options = { gzip: { level: 1 }, portable: true, strict: true, preservePaths: true, onWriteEntry };
  await pipeline(tar.create(options, [...names.keys()]), createWriteStream(target, { mode: 0o600, flush: true }));
}

export interface Written {
  path: string;
  /** How many files the media folder lacks. */
  missing: number;
}

/**
 * Writes the database, as JSON lines, and its media into a `.tar.gz`. It needs no room beside the store, whose disk may
 * be full. A store that has lost all its files must not replace a backup that has them, so it goes beside that one.
 */
export async function backup(storage: Storage, file: string): Promise<Written> {
  const { media } = storage;
  await checkTarget(file);
  await removeOldScratch(dirname(file), storage.now(), 'backup');
  return withScratch(dirname(file), 'backup', async (dir) => {
    const { rows, paths } = await saveTables(storage, dir);
    if (!rows.companies)
      throw new Failure(404, 'not_found', 'The store holds no company. Check --data and DATABASE_URL.');
    const files = paths.filter(existsSync).map((path) => relative(media.root, path));
    const manifest: Manifest = { format: FORMAT, schema: SCHEMA_VERSION, rows, files };
    await writeFile(join(dir, 'manifest.json'), JSON.stringify(manifest));

    const partial = join(dir, 'backup.partial');
    await pack(manifest, dir, media.root, partial);
    const wouldReplaceFiles = files.length === 0 && paths.length > 0 && existsSync(file);
    const path = wouldReplaceFiles ? `${file}.without-media` : file;
    await rename(partial, path);
    return { path, missing: paths.length - files.length };
  });
}
