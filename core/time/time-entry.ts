import { z } from 'zod';
import { isMidMonth, monthIn, toInstant } from '../calendar/zone';
import { sumHundredths } from '../numbers/decimal';
import { projectTotalId } from '../projects/project-total';
import { MANAGERS, only } from '../records/audience';
import { defineEntity, uses, type Change, type EffectContext, type RuleContext } from '../records/entity';
import { id, instant, latitude, longitude, text } from '../records/fields';
import type { RecordWith } from '../records/types';
import { hourlyRate } from './cost-centre';
import { monthIdOf, permitInMonths } from './month';
import { checkLength, costOf, findOverlap, MAX_ENTRY_MS, runningSpan, workedMs, type Span } from './span';

const fields = {
  userId: id.nullish(),
  projectId: id,
  costCentreId: id,
  start: instant,
  end: instant.nullish(),
  /** The timer was stopped, but nobody has said yet when the work really ended. */
  overrun: z.boolean().nullish(),
  rate: hourlyRate.nullish(),
  /** The cost centre's rate at the time of recording. It differs from `rate` if someone changed that. */
  standardRate: hourlyRate.nullish(),
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  source: z.enum(['timer', 'qr', 'manual']).default('manual'),
  note: text.nullish(),
};

type Derived = {
  userId: string;
  monthId: string;
  rate: number;
  standardRate: number;
  /** The user's id, for as long as the timer runs. */
  runningFor?: string;
  /** Who last changed the entry, if that was not its owner. */
  recordedBy?: string;
};

export type TimeEntry = RecordWith<typeof fields, Derived>;
declare module '../records/types' {
  interface Records {
    timeEntry: TimeEntry;
  }
}

/** The months in which an entry that overlaps this one could start. */
function nearbyMonthIds(userId: string, start: string, timeZone: string): string[] {
  if (isMidMonth(start)) return [monthIdOf(userId, monthIn(start, timeZone))];
  const ms = Date.parse(start);
  const instants = [toInstant(ms - MAX_ENTRY_MS), toInstant(ms + MAX_ENTRY_MS)];
  return [...new Set(instants.map((near) => monthIdOf(userId, monthIn(near, timeZone))))];
}

async function neighboursOf({ userId, start }: TimeEntry, context: RuleContext): Promise<readonly TimeEntry[]> {
  const [first, second] = nearbyMonthIds(userId, start, context.timeZone);
  const entries = await context.find('timeEntry', 'monthId', first!);
  return second ? entries.concat(await context.find('timeEntry', 'monthId', second)) : entries;
}

/** How a running entry ends when something else starts at `end`. If that is no valid entry, no time is invented. */
async function endingAt(
  entry: TimeEntry,
  end: string,
  context: RuleContext,
): Promise<{ end: string } | { overrun: true }> {
  const span = { id: entry.id, start: entry.start, end };
  return (checkLength(span) ?? findOverlap(span, await neighboursOf(entry, context))) ? { overrun: true } : { end };
}

async function otherTimers(entry: TimeEntry, context: RuleContext): Promise<TimeEntry[]> {
  return (await context.find('timeEntry', 'runningFor', entry.userId)).filter(({ id }) => id !== entry.id);
}

/** The first timer that was started after this one. On another device it may have been stopped again by now. */
async function nextTimerStart({ before, after }: Change<TimeEntry>, context: RuleContext): Promise<string | undefined> {
  const now = toInstant(context.now);
  const stopped = (before ? [] : await neighboursOf(after, context)).filter(
    ({ source, start }) => source !== 'manual' && start <= now,
  );
  const starts = [...stopped, ...(await otherTimers(after, context))].map(({ start }) => start);
  return starts.filter((start) => start > after.start).sort()[0];
}

async function deriveRate({ before, after, given }: Change<TimeEntry>, context: RuleContext): Promise<void> {
  const centre = await context.get('costCentre', after.costCentreId);
  if (!centre) return;
  const moved = before?.costCentreId !== after.costCentreId;
  const claimed = given.standardRate;
  if (typeof claimed === 'number' && centre.pastRates?.includes(claimed)) after.standardRate = claimed;
  else after.standardRate = moved || claimed === centre.rate ? centre.rate : before.standardRate;
  after.rate = (moved ? given.rate : after.rate) ?? after.standardRate;
}

async function addToTotal(entry: TimeEntry | undefined, sign: 1 | -1, context: EffectContext): Promise<void> {
  if (!entry?.end || entry.deleted) return;
  const id = projectTotalId(entry.projectId);
  const total = await context.get('projectTotal', id);
  await context.put('projectTotal', id, {
    projectId: entry.projectId,
    workedMs: (total?.workedMs ?? 0) + sign * workedMs(entry),
    cost: sumHundredths([total?.cost ?? 0, sign * costOf(entry)]),
  });
}

const isRunning = (entry: TimeEntry): boolean => !entry.end && !entry.overrun && !entry.deleted;

export const timeEntry = defineEntity('timeEntry', {
  fields,
  together: [
    ['start', 'end', 'overrun'],
    ['costCentreId', 'rate', 'standardRate'],
    ['lat', 'lon'],
  ],
  fixed: ['userId'],
  refs: { userId: uses('user'), projectId: uses('project'), costCentreId: uses('costCentre') },
  lookups: ['monthId', 'runningFor'],
  indexes: [['version']],
  essential: true,
  readers: (entry) => only(entry.userId, MANAGERS),

  prefetch({ userId, projectId, start }, { actor, timeZone }) {
    if (!start || !projectId) return [];
    const [first, second = first] = nearbyMonthIds(userId ?? actor.id, start, timeZone);
    return [
      ['projectTotal', 'id', projectTotalId(projectId)],
      ['month', 'id', first!],
      ['month', 'id', second!],
      ['timeEntry', 'monthId', first!],
      ['timeEntry', 'monthId', second!],
    ];
  },

  async derive(change, context) {
    const { after } = change;
    after.userId ??= context.actor.id;
    after.end ??= null;
    after.monthId = monthIdOf(after.userId, monthIn(after.start, context.timeZone));
    if (context.actor.id !== after.userId && !change.offer) after.recordedBy = context.actor.id;
    await deriveRate(change, context);
    if (isRunning(after)) {
      const next = await nextTimerStart(change, context);
      if (next) Object.assign(after, await endingAt(after, next, context));
    }
    if (after.end && after.overrun) after.overrun = false;
    after.runningFor = isRunning(after) ? after.userId : undefined;
  },

  permit(change, context) {
    const { before, after } = change;
    const monthIds = before && before.monthId !== after.monthId ? [before.monthId, after.monthId] : [after.monthId];
    return permitInMonths('timeEntry', change, monthIds, context);
  },

  async check({ before, after }, context) {
    const untouched = before && !before.deleted && before.start === after.start && before.end === after.end;
    if (after.deleted || untouched) return checkLength(after);
    // Only the device knows that a timer is still running now. The server waits for it to be finished.
    const soFar = (entry: TimeEntry): Span =>
      entry.runningFor && context.side === 'device' ? runningSpan(entry, context.now) : entry;
    if (!soFar(after).end) return undefined;
    const timers = context.side === 'device' ? (await otherTimers(after, context)).map(soFar) : [];
    return (
      checkLength(after) ?? findOverlap(soFar(after), await neighboursOf(after, context)) ?? findOverlap(after, timers)
    );
  },

  async effects({ before, after }, context) {
    await addToTotal(before, -1, context);
    await addToTotal(after, 1, context);
    if (!after.runningFor) return;
    for (const earlier of await otherTimers(after, context)) {
      const ended = { ...earlier, ...(await endingAt(earlier, after.start, context)), runningFor: undefined };
      await context.put('timeEntry', earlier.id, ended);
      await addToTotal(ended, 1, context);
    }
  },
});
