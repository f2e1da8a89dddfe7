import { toInstant } from '@forestry/core/calendar/zone';
import { recordKey } from '@forestry/core/records/types';
import type { OutboxReply } from '@forestry/core/wire/messages';
import { ApiError, isRefusedBody } from '../api/api';
import { breathe } from '../clock';
import type { Device } from '../device';
import { readAcknowledged, readProgress, type Progress } from '../local/kept';
import { readBatch, type Candidate } from './next-batch';
import { withdrawRefusalNotes } from './refusal-notes';
import { applyVerdicts, type Answer } from './verdicts';

/** Some items that follow each other in the outbox, with their texts packed for sending. */
interface Batch {
  afterSeq: number;
  /** The size that it was cut to. */
  size: number;
  candidates: readonly Candidate[];
  texts: readonly string[];
}

const textsOf = (candidates: readonly Candidate[]): string[] => candidates.map(({ text }) => text);

/** One pass over the outbox. It remembers the records that are stuck, so that what depends on them waits. */
class Pass {
  private readonly stuck = new Set<string>();

  constructor(
    private readonly device: Device,
    private readonly progress: Progress,
    private acknowledged: number,
    private readonly signal?: AbortSignal,
  ) {}

  async read(afterSeq: number): Promise<Batch> {
    const { database, paces, api } = this.device;
    const { size } = paces.outbox;
    const candidates = await readBatch(database, afterSeq, size);
    const texts = textsOf(candidates);
    if (texts.length > 0 && !candidates.some(({ blocked }) => blocked)) api.prepare(texts);
    return { afterSeq, size, candidates, texts };
  }

  /** Sends what is free to go. If the server refuses the request as a whole, sends it in halves. */
  async send(candidates: readonly Candidate[], texts?: readonly string[]): Promise<Answer | undefined> {
    const items = candidates.filter((candidate) => this.isFree(candidate));
    const [first] = items;
    if (!first) return undefined;
    try {
      return this.note(items, await this.request(items, items.length === texts?.length ? texts : textsOf(items)));
    } catch (error) {
      if (!isRefusedBody(error)) {
        await this.countAttempt(items);
        throw error;
      }
      const code = error.status === 413 ? 'too_large' : 'invalid';
      if (items.length === 1) return this.note(items, { results: [{ id: first.id, status: 'rejected', code }] });
      const half = Math.floor(items.length / 2);
      await this.store(await this.send(items.slice(0, half)));
      return this.send(items.slice(half));
    }
  }

  async store(answer: Answer | undefined): Promise<void> {
    if (answer) await applyVerdicts(this.device, answer, this.progress.epoch);
  }

  private isFree({ entity, recordId, needs, blocked }: Candidate): boolean {
    const { stuck } = this;
    if (!blocked && stuck.size === 0) return true;
    const key = recordKey(entity, recordId);
    if (blocked || needs?.some((need) => stuck.has(need))) stuck.add(key);
    return !stuck.has(key);
  }

  /** Only a reply that names every item, in order, counts as one. */
  private async request(items: readonly Candidate[], texts: readonly string[]): Promise<OutboxReply> {
    const { api, clock, status, paces } = this.device;
    const { deviceId, epoch, upTo } = this.progress;
    const holds = [upTo, this.acknowledged].filter((version) => version > 0);
    const request = { items: texts, deviceId, epoch, holds, sentAt: toInstant(clock.now()) };
    const bytes = items.reduce((sum, item) => sum + item.bytes, 0);
    const reply = await paces.outbox.time(
      () => api.push(request, { signal: this.signal }),
      () => bytes,
      this.signal,
    );
    const { results } = reply;
    const answers = ({ id }: Candidate, index: number): boolean =>
      results?.[index]?.id === id && ['ok', 'conflict', 'rejected'].includes(results[index].status);
    if (!items.every(answers)) throw new ApiError('network');
    this.acknowledged = reply.version ?? this.acknowledged;
    status.set({ connection: 'online' });
    return reply;
  }

  private note(items: readonly Candidate[], reply: Answer['reply']): Answer {
    for (const [index, { entity, recordId }] of items.entries()) {
      if (reply.results[index]?.status === 'rejected') this.stuck.add(recordKey(entity, recordId));
    }
    return { items, reply };
  }

  private countAttempt(items: readonly Candidate[]): Promise<void> {
    return this.device.database.write(async (transaction) => {
      const seqs = JSON.stringify(items.map(({ seq }) => seq));
      await transaction.run('UPDATE outbox SET attempts = attempts + 1 WHERE seq IN (SELECT value FROM json_each(?))', [
        seqs,
      ]);
      transaction.touch('attempts');
    });
  }
}

/** Sends the outbox in order. While the server works on one batch, the last reply is stored and the next batch packed. */
export async function push(device: Device, signal?: AbortSignal): Promise<void> {
  const { database, paces, clock } = device;
  await withdrawRefusalNotes(device);
  const pass = new Pass(device, (await readProgress(database))!, await readAcknowledged(database), signal);
  let answer: Answer | undefined;
  let batch = await pass.read(-Number.MAX_SAFE_INTEGER);
  for (let last = batch.candidates.at(-1); last; last = batch.candidates.at(-1)) {
    const { seq } = last;
    const meanwhile = async (): Promise<Batch> => {
      await breathe(clock);
      await pass.store(answer);
      return pass.read(seq);
    };
    // Both are awaited even if one fails, so that no request outlives its pass and overtakes the next.
    const [sent, read] = await Promise.allSettled([pass.send(batch.candidates, batch.texts), meanwhile()]);
    if (sent.status === 'rejected') throw sent.reason;
    if (read.status === 'rejected') throw read.reason;
    answer = sent.value;
    // The next batch was cut before this one showed how the link is.
    const isTooLarge = read.value.size > 2 * paces.outbox.size;
    batch = isTooLarge ? await pass.read(read.value.afterSeq) : read.value;
  }
  await pass.store(answer);
}
