import { toInstant } from '@forestry/core/calendar/zone';
import type { Input } from '@forestry/core/records/types';
import { readQrPayload } from '@forestry/core/time/qr-code';
import { hasOverrun } from '@forestry/core/time/span';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { Engine } from '../engine';
import { readLastChoices, rememberChoices } from '../forms/last-choices';
import type { Reader } from '../local/reader';
import type { Writer } from '../local/writer';

export type Work = Pick<Input<'timeEntry'>, 'source' | 'lat' | 'lon' | 'note'> & {
  projectId: string;
  costCentreId: string;
};

/** A timer always stops. If the time since its start is no valid entry, it gets no end, and its owner is asked. */
async function stopRunning(writer: Writer): Promise<TimeEntry[]> {
  const { actor, now } = writer.context;
  const stopped: TimeEntry[] = [];
  for (const { id, start } of await writer.read.list('timeEntry', { where: { runningFor: actor.id } })) {
    const end = toInstant(now);
    const ending = end <= start || hasOverrun(start, now) ? { overrun: true } : { end };
    stopped.push(await writer.update('timeEntry', id, ending, { regardless: true }));
  }
  return stopped;
}

/** Ends the running timer at the instant that the new one starts. It starts even in a locked month. */
export function startTimer(engine: Engine, work: Work): Promise<TimeEntry> {
  return engine.write(async (writer) => {
    await stopRunning(writer);
    const { projectId, costCentreId } = work;
    for (const chooser of ['timer', 'timeEntry'] as const)
      await rememberChoices(writer, chooser, { projectId, costCentreId });
    const entry = { ...work, source: work.source ?? 'timer', start: toInstant(writer.context.now) };
    return writer.create('timeEntry', entry, { regardless: true });
  });
}

/** The project and the cost centre of this device's last timer, each only if it can still be booked on. */
export const readLastWork = (read: Reader): Promise<Partial<Work>> =>
  readLastChoices(read, 'timer', ['projectId', 'costCentreId']);

/** Returns the entry that was running, if any. */
export async function stopTimer(engine: Engine): Promise<TimeEntry | undefined> {
  return (await engine.write(stopRunning))[0];
}

/** Starts the timer on the work that a scanned text names. Nothing starts if that cannot be booked on. */
export async function startScanned(engine: Engine, text: string): Promise<TimeEntry | undefined> {
  const work = readQrPayload(text);
  if (!work) return undefined;
  const project = await engine.get('project', work.projectId);
  const centre = await engine.get('costCentre', work.costCentreId);
  const bookable = project?.status === 'active' && !project.deleted && centre?.active && !centre.deleted;
  return bookable ? startTimer(engine, { ...work, source: 'qr' }) : undefined;
}

/** A position can come long after the start, when the entry may be gone again. */
export function addPosition(engine: Engine, id: string, { lat, lon }: { lat: number; lon: number }): Promise<void> {
  return engine.write(async (writer) => {
    const entry = await writer.get('timeEntry', id);
    if (entry && !entry.deleted) await writer.update('timeEntry', id, { lat, lon }, { regardless: true });
  });
}
