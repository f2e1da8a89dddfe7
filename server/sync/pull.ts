import { toInstant } from '@forestry/core/calendar/zone';
import { tombstoneOf } from '@forestry/core/merge/views';
import { ENTITIES } from '@forestry/core/records/registry';
import { LIMITS } from '@forestry/core/wire/limits';
import type { PullRequest } from '@forestry/core/wire/messages';
import type { PageHead } from '@forestry/core/wire/page';
import { sql, type RawBuilder } from 'kysely';
import type { Session } from '../accounts/sessions';
import type { Storage } from '../storage/storage';
import type { Db } from '../storage/tables';
import { decodeSince, encodeCursor, type Position, type Stage } from './cursor';
import { checkEpoch } from './epoch';
import { addressedTo, readableBy } from './visibility';

/** A page ends early past this size, so that long texts do not make memory grow. */
const PAGE_CHARACTERS = 4_000_000;
const ROWS_PER_READ = 250;
const ESSENTIAL = ENTITIES.filter(({ essential }) => essential).map(({ name }) => sql.lit(name));

export interface Pulled {
  head: PageHead;
  bodies: Map<string, string[]>;
}

function filterOf(stage: Stage, { actor }: Session): RawBuilder<boolean> {
  const sent = sql<boolean>`(outside is not null or ${readableBy(actor)})`;
  const essential = sql<boolean>`(entity in (${sql.join(ESSENTIAL)}) and (outside is not null or ${addressedTo(actor)}))`;
  if (stage === 'recheck') return sql`1 = 1`;
  return stage === 'live' ? sent : stage === 'essentials' ? essential : sql`(${sent} and not ${essential})`;
}

const range = ({ company }: Session, after: number, top: number): RawBuilder<boolean> =>
  sql`company = ${company} and version > ${after} and version <= ${top}`;

async function countRecords(db: Db, session: Session): Promise<number> {
  const { count } = await db
    .selectFrom('records')
    .select((records) => records.fn.countAll<number>().as('count'))
    .where(range(session, 0, session.version))
    // A manager gets nearly everything, and the index alone counts that.
    .$if(session.actor.role !== 'manager', (query) => query.where(filterOf('live', session)))
    .executeTakeFirstOrThrow();
  return count;
}

async function startOf(
  db: Db,
  session: Session,
  { since, epoch }: PullRequest,
): Promise<Position & { total?: number }> {
  const cursor = decodeSince(since);
  const top = session.version;
  if (epoch) checkEpoch(session, epoch);
  if (cursor === 0) {
    const total = await countRecords(db, session);
    return { stage: total > LIMITS.pageRecords ? 'essentials' : 'live', after: 0, top, total };
  }
  if (typeof cursor === 'number') return { stage: 'live', after: Math.min(cursor, top), top };
  if (!epoch) checkEpoch(session, cursor.epoch);
  const restored = cursor.epoch !== session.epoch;
  // A recheck names every record, so it is only for those whose role has changed, or may have before a restore.
  const again = session.scope !== 0 || session.past_epochs !== '{}' ? 'recheck' : 'live';
  if (cursor.scope !== session.scope || (cursor.stage === 'recheck' && (restored || again === 'live')))
    return { stage: again, after: 0, top };
  if (restored) return { stage: 'live', after: 0, top };
  return cursor.stage === 'live' ? { ...cursor, top } : cursor;
}

/**
 * One page of changes. Every version up to the session's was committed before the session was read,
 * and a record that changes meanwhile moves above it. So a later page brings whatever this one lacks.
 */
export async function pull({ db, now }: Storage, session: Session, request: PullRequest): Promise<Pulled> {
  const { stage, top, total, ...start } = await startOf(db, session, request);
  const readable = readableBy(session.actor);
  const unreadable = stage === 'recheck' ? sql`coalesce(outside, '!' || body)` : sql`outside`;
  const bodies = new Map<string, string[]>();
  let { after } = start;
  let count = 0;
  let characters = 0;
  while (after < top && count < LIMITS.pageRecords && characters < PAGE_CHARACTERS) {
    const rows = await db
      .selectFrom('records')
      .select(['entity', 'version', sql<string>`case when ${readable} then body else ${unreadable} end`.as('text')])
      .where(range(session, after, top))
      .where(filterOf(stage, session))
      .orderBy('version')
      .limit(ROWS_PER_READ)
      .execute();
    for (const { entity, version, text } of rows) {
      if (characters >= PAGE_CHARACTERS) break;
      const body = text[0] === '!' ? JSON.stringify(tombstoneOf(JSON.parse(text.slice(1)))) : text;
      (bodies.get(entity) ?? bodies.set(entity, []).get(entity)!).push(body);
      characters += body.length;
      count++;
      after = version;
    }
    if (rows.length < ROWS_PER_READ && after >= (rows.at(-1)?.version ?? 0)) after = top;
  }

  let next: Position = { stage, after, top };
  if (after >= top) next = stage === 'essentials' ? { stage: 'rest', after: 0, top } : { stage: 'live', after, top: 0 };
  const head: PageHead = {
    next: encodeCursor({ ...next, epoch: session.epoch, scope: session.scope }),
    more: next.stage !== 'live' || next.after < session.version,
    serverTime: toInstant(now()),
    upTo: next.stage === 'live' ? next.after : 0,
    count,
    total,
    essentialsPending: next.stage === 'essentials' || undefined,
  };
  return { head, bodies };
}
