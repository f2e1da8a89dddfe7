import { toInstant } from '@forestry/core/calendar/zone';
import { recordKey } from '@forestry/core/records/types';
import { LIMITS } from '@forestry/core/wire/limits';
import type { Verdict } from '@forestry/core/wire/messages';
import { ApiError, isRefusedBody } from '../api/api';
import { breathe } from '../clock';
import type { Device } from '../device';
import { readProgress } from '../local/kept';
import { applyVerdicts, type Answered, type Sendable } from './verdicts';

/** Leaves room for the envelope. */
const BATCH_BYTES = LIMITS.outboxBytes - 1000;

type OutboxRow = [
  seq: number,
  id: string,
  entity: string,
  recordId: string,
  needs: string[] | null,
  blocked: number,
  bytes: number,
];

interface Candidate extends Sendable {
  needs: string[] | null;
  /** It was refused, or a file that it names is not on the server yet. */
  blocked: boolean;
}

/** The next items in order, as many as fit one request. */
async function readBatch({ database }: Device, afterSeq: number): Promise<Candidate[]> {
  const [page] = await database.all<{ rows: string; texts: string | null }>(
    `SELECT json_group_array(json_array(seq, id, entity, record_id, json(needs), blocked, bytes)) AS rows,
       group_concat(item, char(10)) AS texts
     FROM (SELECT *, length(CAST(item AS BLOB)) AS bytes, (problem IS NOT NULL AND NOT retry) OR (files IS NOT NULL AND EXISTS (
         SELECT 1 FROM json_each(outbox.files) j CROSS JOIN files f ON f.key = j.value WHERE f.state = 'waiting')) AS blocked
       FROM outbox WHERE seq > ? ORDER BY seq LIMIT ?)`,
    [afterSeq, LIMITS.outboxItems],
  );
  const texts = page!.texts?.split('\n') ?? [];
  const batch: Candidate[] = [];
  let size = 0;
  for (const [seq, id, entity, recordId, needs, blocked, bytes] of JSON.parse(page!.rows) as OutboxRow[]) {
    size += bytes + 1;
    if (size > BATCH_BYTES && batch.length > 0) break;
    batch.push({ seq, id, entity, recordId, needs, blocked: !!blocked, text: texts[batch.length]! });
  }
  return batch;
}

/** One pass over the outbox. It remembers the records that are stuck, so that what depends on them waits. */
class Pass {
  private readonly stuck = new Set<string>();

  constructor(
    private readonly device: Device,
    private readonly envelope: { deviceId: string; epoch?: string },
    private readonly signal?: AbortSignal,
  ) {}

  /** Sends what is free to go. If the server refuses the request as a whole, sends it in halves. */
  async send(candidates: readonly Candidate[]): Promise<Answered[]> {
    const batch = candidates.filter((candidate) => this.isFree(candidate));
    if (batch.length === 0) return [];
    try {
      return this.note(batch, await this.request(batch));
    } catch (error) {
      if (!isRefusedBody(error)) throw await this.countAttempt(batch, error);
      const code = error.status === 413 ? 'too_large' : 'invalid';
      if (batch.length === 1) return this.note(batch, [{ id: batch[0]!.id, status: 'rejected', code }]);
      const half = batch.length >> 1;
      await this.store(await this.send(batch.slice(0, half)));
      return this.send(batch.slice(half));
    }
  }

  store(answered: readonly Answered[]): Promise<void> {
    return applyVerdicts(this.device, answered, this.envelope.epoch);
  }

  private isFree({ entity, recordId, needs, blocked }: Candidate): boolean {
    const { stuck } = this;
    if (!blocked && stuck.size === 0) return true;
    const key = recordKey(entity, recordId);
    if (blocked || needs?.some((need) => stuck.has(need))) stuck.add(key);
    return !stuck.has(key);
  }

  /** Only a reply that names every item, in order, counts as one. */
  private async request(batch: readonly Candidate[]): Promise<Verdict[]> {
    const { api, clock, status } = this.device;
    const request = { ...this.envelope, sentAt: toInstant(clock.now()), items: batch.map(({ text }) => text) };
    const { results } = await api.push(request, { signal: this.signal });
    const answers = ({ id }: Candidate, index: number): boolean =>
      results?.[index]?.id === id && ['ok', 'conflict', 'rejected'].includes(results[index].status);
    if (!batch.every(answers)) throw new ApiError('network');
    status.set({ connection: 'online' });
    return results;
  }

  private note(batch: readonly Candidate[], verdicts: readonly Verdict[]): Answered[] {
    return batch.map((item, index) => {
      const verdict = verdicts[index]!;
      if (verdict.status === 'rejected') this.stuck.add(recordKey(item.entity, item.recordId));
      return { item, verdict };
    });
  }

  private async countAttempt(batch: readonly Candidate[], error: unknown): Promise<unknown> {
    await this.device.database.write(async (transaction) => {
      const seqs = JSON.stringify(batch.map(({ seq }) => seq));
      await transaction.run('UPDATE outbox SET attempts = attempts + 1 WHERE seq IN (SELECT value FROM json_each(?))', [
        seqs,
      ]);
      transaction.touch('attempts');
    });
    return error;
  }
}

/** Sends the outbox in order. While the server works on one batch, the last reply is stored and the next batch read. */
export async function push(device: Device, signal?: AbortSignal): Promise<void> {
  const { deviceId, epoch } = (await readProgress(device.database))!;
  const pass = new Pass(device, { deviceId, epoch }, signal);
  let answered: Answered[] = [];
  for (let batch = await readBatch(device, -Number.MAX_SAFE_INTEGER); batch.length > 0;) {
    const meanwhile = async (): Promise<Candidate[]> => {
      await breathe(device.clock);
      await pass.store(answered);
      return readBatch(device, batch.at(-1)!.seq);
    };
    // Both are awaited even if one fails, so that no request outlives its pass and overtakes the next.
    const [sent, read] = await Promise.allSettled([pass.send(batch), meanwhile()]);
    if (sent.status === 'rejected') throw sent.reason;
    if (read.status === 'rejected') throw read.reason;
    [answered, batch] = [sent.value, read.value];
  }
  await pass.store(answered);
}
