import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, stat, symlink, writeFile } from 'node:fs/promises';
import { dirname, join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import * as tar from 'tar';
import { z } from 'zod';
import { newEpoch } from '../accounts/accounts';
import { Failure } from '../failure';
import { SCHEMA_VERSION } from './migrations';
import type { Storage } from './storage';
import type { Db, Tables } from './tables';

const FORMAT = 'forestry-time-timber backup';
const ROWS_AT_ONCE = 1000;
const GZIP = Buffer.of(0x1f, 0x8b);
/** These say nothing about the archive. */
const MACHINE_ERRORS: unknown[] = ['ENOSPC', 'EDQUOT', 'EACCES', 'EIO'];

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

const manifestSchema = z.object({
  format: z.literal(FORMAT),
  schema: z.int(),
  rows: z.record(z.string(), z.int()).refine((rows) => ['companies', 'accounts', 'records'].every((it) => it in rows)),
  files: z.array(z.string().regex(/^[\w-]+[/\\]\w\w[/\\]\w{64}$/)),
});
type Manifest = z.infer<typeof manifestSchema>;

const fileOf = (table: string): string => `${table}.jsonl`;
const entriesOf = ({ rows, files }: Manifest): string[] => [
  ...Object.keys(rows).map(fileOf),
  ...files.map((path) => join('media', path)),
];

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

async function pack(dir: string, entries: string[], file: string): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  try {
    const archive = tar.create({ cwd: dir, gzip: { level: 1 }, portable: true, strict: true }, entries);
    await pipeline(archive, createWriteStream(partial, { mode: 0o600, flush: true }));
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

/**
 * Writes one moment of the database, as JSON lines, and its media into a `.tar.gz`.
 * Returns how many files the media folder lacks. The wrong store must never replace a good backup.
 */
export function backup(storage: Storage, file: string): Promise<number> {
  return withScratch(storage, async (dir) => {
    const { media } = storage;
    await checkTarget(file);
    const rows: Manifest['rows'] = {};
    const uploads = await storage.database.snapshot(async (db) => {
      for (const [table, key] of TABLES)
        if (key) rows[table] = await saveTable(db, table, key, join(dir, fileOf(table)));
      const all = db.selectFrom('uploads as u').innerJoin('companies as c', 'c.company', 'u.company');
      return all.select(['c.id', 'u.key']).distinct().execute();
    });
    const files = uploads
      .map(({ id, key }) => media.pathOf(id, key))
      .filter(existsSync)
      .map((path) => relative(media.root, path));
    if (!rows.companies)
      throw new Failure(404, 'not_found', 'The store holds no company. Check --data and DATABASE_URL.');
    if (files.length === 0 && uploads.length > 0) {
      throw new Failure(404, 'not_found', `${media.root} holds none of the database's files. Check --data.`);
    }
    const manifest: Manifest = { format: FORMAT, schema: SCHEMA_VERSION, rows, files };
    await writeFile(join(dir, 'manifest.json'), JSON.stringify(manifest));
    await symlink(media.root, join(dir, 'media'), 'junction');
    await pack(dir, ['manifest.json', ...entriesOf(manifest)], file);
    return uploads.length - files.length;
  });
}

const damaged = (file: string): Failure =>
  new Failure(400, 'invalid', `${file} is not a whole backup of Forestry Time Timber`);

async function unpack(file: string, dir: string): Promise<Manifest> {
  if (!existsSync(file)) throw new Failure(404, 'not_found', `There is no file ${file}`);
  let manifest: Manifest;
  try {
    // Without `sync`, tar goes on writing after an error. A link among the media could serve any file of the machine.
    const filter = (_path: string, entry: object): boolean => (entry as tar.ReadEntry).type === 'File';
    tar.extract({ file, cwd: dir, sync: true, strict: true, preserveOwner: false, filter });
    manifest = manifestSchema.parse(JSON.parse(await readFile(join(dir, 'manifest.json'), 'utf8')));
  } catch (error) {
    throw MACHINE_ERRORS.includes((error as NodeJS.ErrnoException).code) ? error : damaged(file);
  }
  if (manifest.schema > SCHEMA_VERSION) throw new Failure(400, 'invalid', 'The backup is from a newer release');
  if (!entriesOf(manifest).every((entry) => existsSync(join(dir, entry)))) throw damaged(file);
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
        if (expected === undefined) continue;
        const loaded = await loadTable(db, table, join(dir, fileOf(table))).catch((error: unknown) => {
          if (!(error instanceof SyntaxError)) throw error;
        });
        if (loaded !== expected) throw damaged(file);
      }
      for (const { company, epoch, past_epochs, version } of await db.selectFrom('companies').selectAll().execute()) {
        const past = JSON.stringify({ ...JSON.parse(past_epochs), [epoch]: version });
        const renewed = { epoch: newEpoch(), past_epochs: past, restored_version: version };
        await db.updateTable('companies').set(renewed).where('company', '=', company).execute();
      }
    });
  });
}
