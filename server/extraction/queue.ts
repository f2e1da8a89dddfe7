import { setImmediate } from 'node:timers/promises';
import type { Document } from '@forestry/core/documents/document';
import type { DocumentText } from '@forestry/core/documents/document-text';
import { sql, type RawBuilder } from 'kysely';
import type { Storage } from '../storage/storage';
import type { Db, Tables } from '../storage/tables';

export type Job = Tables['extractions'] & { companyId: string };
export type Pass = Job['pass'];

/** A server that has not renewed its hold on a job for this long is taken to be gone. */
export const LEASE_MS = 30_000;
/** Raise it when the server learns to read more kinds of file. */
export const READER_EDITION = 1;
const DOCUMENTS_AT_ONCE = 200;
/** A record with no text is smaller than this, so the long ones need not be loaded. */
const EMPTY_RESULT_BYTES = 2000;

interface DocumentRow {
  version: number;
  body: string;
  read_key: string | null;
  short_result: string | null;
}

function deservesAnotherTry({ short_result }: DocumentRow): boolean {
  if (!short_result) return false;
  const { state, edition }: DocumentText = JSON.parse(short_result);
  return state === 'unreadable' && (edition ?? 0) < READER_EDITION;
}

const rowOf = ({ company, document_id, key }: Job): RawBuilder<boolean> =>
  sql`company = ${company} and document_id = ${document_id} and key = ${key}`;

/** The documents whose file has not been read. It follows from the records, so nothing is lost by a crash or a restore. */
export class ExtractionQueue {
  /** For each company, the version up to which this server has looked for new files. */
  private readonly seen = new Map<number, number>();

  /** For each pass, the company whose job this server took last. */
  private readonly lastServed = new Map<Pass, number>();

  constructor(private readonly storage: Storage) {}

  async addChanged(): Promise<void> {
    const companies = await this.storage.db.selectFrom('companies').select(['company', 'version']).execute();
    for (const { company, version } of companies) {
      for (let after = this.seen.get(company) ?? 0; after < version; this.seen.set(company, after)) {
        after = await this.addBetween(company, after, version);
        await setImmediate();
      }
    }
  }

  /** Takes the next company's oldest job. No other server gets it while the lease is renewed. */
  async take(pass: Pass): Promise<Job | undefined> {
    const { db, now } = this.storage;
    for (;;) {
      const job = await db
        .selectFrom('extractions as e')
        .selectAll('e')
        .select(sql<string>`(select id from companies c where c.company = e.company)`.as('companyId'))
        .where('pass', '=', pass)
        .where('due_at', '<=', now())
        .orderBy(sql`company <= ${this.lastServed.get(pass) ?? 0}`)
        .orderBy('company')
        .orderBy('due_at')
        .limit(1)
        .executeTakeFirst();
      if (!job) return undefined;
      this.lastServed.set(pass, job.company);
      const lease = { attempts: job.attempts + 1, due_at: now() + LEASE_MS };
      const taken = db.updateTable('extractions').set(lease).where(rowOf(job)).where('due_at', '=', job.due_at);
      if ((await taken.executeTakeFirst()).numUpdatedRows > 0) return { ...job, ...lease };
    }
  }

  async renew(job: Job): Promise<void> {
    await this.change(job, { due_at: this.storage.now() + LEASE_MS });
  }

  /** Puts a job back for that pass, without counting this try. */
  async handBack(job: Job, pass: Pass): Promise<void> {
    await this.change(job, { pass, attempts: job.attempts - 1, due_at: this.storage.now() });
  }

  async remove(job: Job, db: Db): Promise<void> {
    await db.deleteFrom('extractions').where(rowOf(job)).execute();
  }

  private change(job: Job, values: Partial<Tables['extractions']>): Promise<unknown> {
    return this.storage.db.updateTable('extractions').set(values).where(rowOf(job)).execute();
  }

  /** Returns the version up to which it has looked. */
  private async addBetween(company: number, after: number, top: number): Promise<number> {
    const { db, now } = this.storage;
    const { rows } = await sql<DocumentRow>`
      select d.version, d.body, (
        select t.key2 from records t where t.company = d.company and t.entity = 'documentText' and t.key1 = d.id
      ) as read_key, (
        select t.body from records t where t.company = d.company and t.entity = 'documentText' and t.key1 = d.id
          and octet_length(t.body) < ${EMPTY_RESULT_BYTES}
      ) as short_result
      from records d
      where d.company = ${company} and d.version > ${after} and d.version <= ${top}
        and d.entity = 'document' and d.deleted = 0
      order by d.version limit ${DOCUMENTS_AT_ONCE}`.execute(db);
    const jobs = rows.flatMap((row): Tables['extractions'][] => {
      const { id, fileKey }: Document = JSON.parse(row.body);
      const job = { company, document_id: id, key: fileKey, attempts: 0, due_at: now() };
      const isRead = fileKey === row.read_key && !deservesAnotherTry(row);
      return isRead ? [] : [{ ...job, pass: 'text' }];
    });
    if (jobs.length > 0) {
      await db
        .insertInto('extractions')
        .values(jobs)
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
    return rows.length < DOCUMENTS_AT_ONCE ? top : rows.at(-1)!.version;
  }
}
