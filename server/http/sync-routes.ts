import { toInstant } from '@forestry/core/calendar/zone';
import { LIMITS } from '@forestry/core/wire/limits';
import { outboxEnvelope, pullRequest, type OutboxReply, type PullRequest } from '@forestry/core/wire/messages';
import { encodePage } from '@forestry/core/wire/page';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { authenticate } from '../accounts/sessions';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import { pull, type Pulled } from '../sync/pull';
import { push } from '../sync/write';
import { read, tokenOf } from './request';

export function syncRoutes(app: FastifyInstance, storage: Storage): void {
  const waits = new Set<() => void>();
  app.addHook('preClose', async () => waits.forEach((end) => end()));

  /** Pulls again on each change of the company, until there is something for this user or the time is up. */
  async function pullWhenChanged(request: FastifyRequest, reply: FastifyReply, query: PullRequest): Promise<Pulled> {
    let changed = false;
    let over = false;
    let wake = (): void => undefined;
    const end = (): void => ((over = true), wake());
    const unwatch = storage.wakeUps.watch(request.session.company, () => ((changed = true), wake()));
    const timer = setTimeout(end, Math.min(query.wait, LIMITS.waitSeconds) * 1000);
    waits.add(end);
    reply.raw.once('close', end);
    try {
      for (let { since } = query; ; changed = false) {
        const page = await pull(storage, await authenticate(storage, tokenOf(request)), { ...query, since });
        if (page.head.count > 0 || page.head.more || over) return page;
        since = page.head.next;
        if (!changed) await new Promise<void>((resolve) => (wake = resolve));
      }
    } finally {
      unwatch();
      clearTimeout(timer);
      waits.delete(end);
    }
  }

  app.get('/sync', async (request, reply) => {
    const query = read(pullRequest, request.query);
    const { head, bodies } = await (query.wait > 0
      ? pullWhenChanged(request, reply, query)
      : pull(storage, request.session, query));
    return reply.type('application/json').send(encodePage(head, bodies));
  });

  app.post('/outbox', { bodyLimit: LIMITS.outboxBytes }, async (request): Promise<OutboxReply> => {
    const envelope = read(outboxEnvelope, request.body);
    if (envelope.items.length > LIMITS.outboxItems) {
      throw new Failure(413, 'too_many_items', `One request holds at most ${LIMITS.outboxItems} items`);
    }
    const results = await push(storage, request.session, envelope, request.arrivedAt);
    return { results, serverTime: toInstant(storage.now()) };
  });
}
