import { plusDays } from '@forestry/core/calendar/dates';
import type { Input } from '@forestry/core/records/types';
import { createItem } from '@forestry/core/wire/create-item';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

const FELLING = ['Signale aufstellen', 'Rettungspunkt besprechen', 'Rückzugswege prüfen', 'Funk testen'];
const DEPOT = ['Verbandskasten', 'Feuerlöscher', 'Seile und Ketten', 'Ölbindemittel'];

function withSteps(task: Input<'task'>, steps: readonly string[] = [], ticked = 0): OutboxItem[] {
  const item = createItem('task', task);
  const checklist = steps.map((title, index) =>
    createItem('checklistItem', { taskId: item.recordId, title, position: index + 1, done: index < ticked }),
  );
  return [item, ...checklist];
}

export function sampleTasks({ today, managerId, workerId, projects }: Sample): OutboxItem[] {
  const [harvest, tending, road] = projects.map(({ recordId }) => recordId);
  const due = (days: number, assigneeId = workerId): Input<'task'> => ({ dueDate: plusDays(today, days), assigneeId });
  const securing = withSteps(
    { title: 'Holzschlag absichern', projectId: harvest, priority: 'high', ...due(0) },
    FELLING,
    2,
  );
  return [
    ...securing,
    createItem('taskComment', { taskId: securing[0]!.recordId, text: 'Der Wanderweg ist ab der Brücke gesperrt.' }),
    ...withSteps({ title: 'Querrinnen ausräumen', projectId: road, ...due(-2) }),
    ...withSteps({
      title: 'Verbissschutz anbringen',
      projectId: tending,
      notes: 'Nur Weisstanne und Ahorn.',
      ...due(3),
    }),
    ...withSteps({ title: 'Werkhofkontrolle', repeat: 'FREQ=MONTHLY', dueTime: '07:30', ...due(1) }, DEPOT),
    ...withSteps({
      title: 'Seilwinde schmieren',
      repeat: 'FREQ=DAILY;INTERVAL=30',
      repeatFromCompletion: true,
      ...due(6),
    }),
    ...withSteps({ title: 'Abfuhr mit der Sägerei abmachen', projectId: harvest, ...due(0, managerId) }),
    ...withSteps({ title: 'Kies bestellen', projectId: road }),
    ...withSteps({
      title: 'Bäume anzeichnen',
      projectId: harvest,
      done: true,
      doneBy: managerId,
      ...due(-9, managerId),
    }),
    createItem('taskTemplate', {
      name: 'Holzschlag',
      tasks: [
        { title: 'Bäume anzeichnen', offsetDays: 0 },
        { title: 'Holzschlag absichern', offsetDays: 7, priority: 'high', checklist: FELLING },
        { title: 'Polter einmessen', offsetDays: 21 },
        { title: 'Wege instand stellen', offsetDays: 28 },
      ],
    }),
  ];
}
