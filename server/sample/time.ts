import { plusDays, plusMonths, toLocalDate } from '@forestry/core/calendar/dates';
import { DEFAULT_TIME_ZONE, instantAt } from '@forestry/core/calendar/zone';
import type { Actor } from '@forestry/core/records/types';
import { monthIdOf } from '@forestry/core/time/month';
import { createItem } from '@forestry/core/wire/create-item';
import type { OutboxItem } from '@forestry/core/wire/messages';
import { starterHolidays } from '../holidays';
import type { Sample } from './sample';

export const SAMPLE_DAYS = 35;
const EVENINGS = ['16:30', '16:15', '16:45', '17:00', '15:45'];
const HOLIDAYS = new Set((await starterHolidays('BE')).flatMap(([, { dates }]) => dates as string[]));
/** The worker was away for this many days back. */
const AWAY = { from: 12, to: 9 };

export function sampleTime({ today, now, projects, costCentreIds }: Sample, actor: Actor): OutboxItem[] {
  const items: OutboxItem[] = [];
  for (let back = SAMPLE_DAYS; back >= 0; back--) {
    const date = plusDays(today, -back);
    if (toLocalDate(date).getDay() % 6 === 0 || HOLIDAYS.has(date)) continue;
    if (actor.role === 'worker' && back <= AWAY.from && back >= AWAY.to) continue;
    const afternoon = back > 21 ? 0 : (back + (actor.role === 'manager' ? 1 : 0)) % (back > 10 ? 2 : 3);
    for (const [from, to, job] of [
      ['07:00', '12:00', 0],
      ['13:00', EVENINGS[back % EVENINGS.length]!, afternoon],
    ] as const) {
      const [start, end] = [from, to].map((time) => instantAt(date, time, DEFAULT_TIME_ZONE));
      const work = { projectId: projects[job]!.recordId, costCentreId: costCentreIds[job] };
      if (Date.parse(end!) < now) items.push(createItem('timeEntry', { ...work, start, end, source: 'timer' }));
    }
  }
  if (actor.role === 'manager') {
    const codes = projects.map(({ recordId }, job) => ({ projectId: recordId, costCentreId: costCentreIds[job] }));
    return [...items, ...codes.map((code) => createItem('qrCode', code))];
  }
  const away = { type: 'holiday', from: plusDays(today, -AWAY.from), to: plusDays(today, -AWAY.to) };
  const lastMonth = monthIdOf(actor.id, plusMonths(today.slice(0, 7), -1));
  return [...items, createItem('absence', away), createItem('month', { state: 'submitted' }, lastMonth)];
}
