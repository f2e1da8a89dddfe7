import { Readable } from 'node:stream';
import type { Document } from '@forestry/core/documents/document';
import { documentTextId, type DocumentText } from '@forestry/core/documents/document-text';
import { receiveFile } from '../media/receive';
import type { Storage } from '../storage/storage';
import { serverActor, type Caller } from '../sync/caller';
import { writeCompany } from '../sync/write';
import { formatOf } from './format';
import { LEASE_MS, READER_EDITION, type ExtractionQueue, type Job, type Pass } from './queue';
import { readInChild, type ReadOptions } from './read-in-child';

type Found = Pick<DocumentText, 'text' | 'thumbnailKey' | 'pages' | 'size'>;

/** A file whose reading has been cut short this often, as by a crash, is given up. */
const MAX_ATTEMPTS = 3;

const callerOf = ({ company, companyId }: Job): Caller => ({ company, actor: serverActor(companyId) });

const isCurrent = (document: Document | undefined, job: Job): boolean =>
  !!document && !document.deleted && document.fileKey === job.key;

async function findRecord<R>(
  { db }: Storage,
  where: { company: number; entity: string; id?: string; key2?: string },
): Promise<R | undefined> {
  const query = db
    .selectFrom('records')
    .select('body')
    .where((filter) => filter.and(where));
  const row = await query.limit(1).executeTakeFirst();
  return row && JSON.parse(row.body);
}

/** What the file holds, or the pass that must read it. */
async function examine(storage: Storage, job: Job, options: ReadOptions): Promise<Found | Pass> {
  const { company, key, pass } = job;
  const twin = await findRecord<DocumentText>(storage, { company, entity: 'documentText', key2: key });
  if (twin?.state === 'read') return twin;

  const path = storage.media.pathOf(job.companyId, key);
  const size = (await storage.media.sizeOf(job.companyId, key)) ?? 0;
  const format = size > 0 && job.attempts <= MAX_ATTEMPTS && (await formatOf(path));
  if (!format) return { text: '', size };
  if (format === 'image' && pass === 'text') return 'ocr';

  const { text, pages, thumbnail, needsOcr } = await readInChild({ path, format, pass }, options);
  if (options.signal?.aborted) return pass;
  if (needsOcr) return 'ocr';
  const stored = thumbnail && (await receiveFile(storage, callerOf(job), Readable.from([thumbnail])));
  return { text, pages, size, thumbnailKey: stored?.key };
}

function save(storage: Storage, queue: ExtractionQueue, job: Job, found: Found | undefined): Promise<void> {
  const { document_id: documentId, key: fileKey } = job;
  return writeCompany(storage, callerOf(job), async (ledger, transaction) => {
    const current = isCurrent(await ledger.run(() => ledger.get('document', documentId)), job);
    if (current && !found) return;
    await queue.remove(job, transaction);
    if (!current || !found) return;
    const { text, thumbnailKey, pages, size } = found;
    const values = {
      documentId,
      fileKey,
      text,
      thumbnailKey,
      pages,
      size,
      edition: READER_EDITION,
      superseded: undefined,
    };
    const state = text ? 'read' : 'unreadable';
    await ledger.run(() => ledger.put('documentText', documentTextId(documentId), { ...values, state }));
  });
}

/** Reads the next file that is waiting for that pass. Returns whether there was one. */
export async function extractNext(
  storage: Storage,
  queue: ExtractionQueue,
  pass: Pass,
  options: ReadOptions = {},
): Promise<boolean> {
  const job = await queue.take(pass);
  if (!job) return false;
  const document = await findRecord<Document>(storage, {
    company: job.company,
    entity: 'document',
    id: job.document_id,
  });
  // If renewing fails, another server may read the file too, and find the same.
  const renewal = setInterval(() => void queue.renew(job).catch(() => undefined), LEASE_MS / 3);
  try {
    const found = isCurrent(document, job) ? await examine(storage, job, options) : undefined;
    await (typeof found === 'string' ? queue.handBack(job, found) : save(storage, queue, job, found));
  } finally {
    clearInterval(renewal);
  }
  return true;
}
