import { MINUTE_MS } from '@forestry/core/calendar/zone';
import { PASSING_PROBLEMS } from '@forestry/core/records/problem';
import type { Page } from '@forestry/core/wire/page';
import { breathe } from '../clock';
import type { Device } from '../device';
import type { Files } from '../files/files';
import type { Transaction } from '../local/database';
import { readProgress, writeProgress, type Progress } from '../local/kept';
import { rebaseReceived } from '../local/overlay';
import { storeReceived } from '../local/rows';

export interface PullOptions {
  /** The server holds the first reply for up to this many seconds, until something changes. */
  wait?: number;
  signal?: AbortSignal;
}

/** Fetches pages until the device has everything. The next page is on its way while one is stored. */
export async function pull(device: Device, files: Files, { wait = 0, signal }: PullOptions = {}): Promise<void> {
  const { api, clock, status } = device;
  let progress = (await readProgress(device.database))!;
  const { epoch } = progress;
  let coming: Promise<Page> | undefined = api.pull({ since: progress.cursor, epoch, wait }, { signal });
  let hidesRecords = false;
  while (coming) {
    const page: Page = await coming;
    status.set({ connection: 'online' });
    if (page.count < 100) status.set({ clockErrorMs: clock.now() - Date.parse(page.serverTime) });
    coming = page.more ? api.pull({ since: page.next, epoch, wait: 0 }, { signal }) : undefined;
    // If storing fails, nobody is left to await this.
    coming?.catch(() => undefined);
    if (coming) await breathe(clock);

    const next = progressAfter(progress, page, clock.now());
    const idle = page.next === progress.cursor && next.lastSyncAt! - (progress.lastSyncAt ?? 0) < MINUTE_MS;
    if (!idle && !(await store(device, page, progress, next))) return;
    status.set({ download: next.download, lastSyncAt: next.lastSyncAt });
    hidesRecords ||= page.lists.some(([, json]) => json.includes('"hidden":true'));
    progress = next;
  }
  if (hidesRecords) await files.sweep();
}

function progressAfter(progress: Progress, page: Page, now: number): Progress {
  const { download } = progress;
  const moved = { ...progress, cursor: page.next, upTo: Math.max(progress.upTo, page.upTo) };
  if (!page.more) return { ...moved, download: undefined, lastSyncAt: now };
  if (!download) return moved;
  const done = download.done + page.count;
  return {
    ...moved,
    download: { done, total: page.total ?? download.total, essentialsPending: !!page.essentialsPending },
  };
}

/** A page and its cursor commit together. Returns false, storing nothing, if a restore or another pull came between. */
function store(device: Device, page: Page, from: Progress, to: Progress): Promise<boolean> {
  return device.database.write(async (transaction) => {
    const current = (await readProgress(transaction))!;
    if (current.epoch !== from.epoch || current.cursor !== from.cursor) return false;
    for (const [entity, json] of page.lists) await storeReceived(transaction, entity, json);
    if (page.count > 0) {
      await rebaseReceived(device, transaction);
      await retryPassing(transaction);
    }
    await writeProgress(transaction, to);
    return true;
  });
}

/** What others have sent may be what a refused offer, or an item with a missing reference, was waiting for. */
async function retryPassing(transaction: Transaction): Promise<void> {
  const retried = await transaction.all(
    `UPDATE outbox SET retry = 1 WHERE problem IS NOT NULL
       AND (item ->> 'offer' OR problem ->> 'code' IN (SELECT value FROM json_each(?))) RETURNING seq`,
    [JSON.stringify(PASSING_PROBLEMS)],
  );
  if (retried.length > 0) transaction.touch('outbox');
}
