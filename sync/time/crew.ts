import { isManager } from '@forestry/core/records/permissions';
import { FORBIDDEN, RuleError } from '@forestry/core/records/problem';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { Engine } from '../engine';
import type { Reader, Writer } from '../records';
import { startFor, stopFor, type Work } from './timer';

const LAST_CREW = 'last:crew';

export const rememberCrew = (writer: Writer, userIds: readonly string[]): Promise<void> =>
  writer.keep(LAST_CREW, userIds);

/** Those of the last crew who are still with the firm. */
export async function readLastCrew(read: Reader): Promise<string[]> {
  const ids = (await read.kept<string[]>(LAST_CREW)) ?? [];
  const people = await read.pluck('user', ['id'], { where: { id: { in: ids }, active: true } });
  return people.map(({ id }) => id);
}

/** A timer is written regardless of the rules, so the role is checked here. */
function asManager<T>(engine: Engine, work: (writer: Writer) => Promise<T>): Promise<T> {
  return engine.write(async (writer) => {
    if (!isManager(writer.context.actor)) throw new RuleError([FORBIDDEN]);
    return work(writer);
  });
}

/** Starts a timer for each person at one instant, which ends any that they have running. */
export function startCrew(engine: Engine, userIds: readonly string[], work: Work): Promise<void> {
  return asManager(engine, async (writer) => {
    for (const userId of userIds) await startFor(writer, userId, work);
    await rememberCrew(writer, userIds);
  });
}

export function stopCrew(engine: Engine, userIds: readonly string[]): Promise<TimeEntry[]> {
  return asManager(engine, async (writer) => {
    const stopped: TimeEntry[] = [];
    for (const userId of userIds) stopped.push(...(await stopFor(writer, userId)));
    return stopped;
  });
}

export type CrewTimer = Pick<TimeEntry, 'userId' | 'start' | 'recordedBy'> & { name: string };

/** Everyone's running timers, by name. */
export async function readCrewTimers(read: Reader): Promise<CrewTimer[]> {
  const people = await read.pluck('user', ['id', 'name']);
  const where = { runningFor: { in: people.map(({ id }) => id) } };
  const timers = await read.pluck('timeEntry', ['userId', 'start', 'recordedBy'], { where });
  return people
    .flatMap(({ id, name }) => {
      const timer = timers.find(({ userId }) => userId === id);
      return timer ? [{ ...timer, name }] : [];
    })
    .sort((a, b) => a.name.localeCompare(b.name));
}
