import { plusDays, toLocalDate } from '@forestry/core/calendar/dates';
import { DEFAULT_TIME_ZONE, instantAt } from '@forestry/core/calendar/zone';
import type { Actor } from '@forestry/core/records/types';
import type { OutboxItem } from '@forestry/core/wire/messages';
import { createItem } from '../sync/write';
import type { Sample } from './sample';

export const SAMPLE_DAYS = 35;
const EVENINGS = ['16:30', '16:15', '16:45', '17:00', '15:45'];

export function sampleTime({ today, now, projects, costCentreIds }: Sample, actor: Actor): OutboxItem[] {
  const items: OutboxItem[] = [];
  for (let back = SAMPLE_DAYS; back >= 0; back--) {
    const date = plusDays(today, -back);
    if (toLocalDate(date).getDay() % 6 === 0) continue;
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
  return items;
}
