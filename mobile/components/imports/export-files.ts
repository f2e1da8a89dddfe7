import { toVCard } from '@forestry/core/imports/vcard-export';
import type { Address } from '@forestry/core/addresses/address';
import type { Step } from '@forestry/core/imports/tasks/draft';
import type { ExportedTask } from '@forestry/core/imports/tasks/task-export';
import type { Task } from '@forestry/core/tasks/task';
import type { Reader } from '@forestry/sync/records';
import { columnNames } from '@/locales/imports';
import type { Translate } from '@forestry/core/locales/phrase';

export type ExportFormat = 'own' | 'csv';
export type ExportFile = [extension: string, mimeType: string, text: string];

type Words = Record<keyof typeof columnNames, string>;
const wordsIn = (t: Translate): Words =>
  Object.fromEntries(Object.entries(columnNames).map(([key, phrase]) => [key, t(phrase)])) as Words;

export async function addressFile(addresses: Address[], format: ExportFormat, t: Translate): Promise<ExportFile> {
  if (format === 'own') {
    return ['vcf', 'text/vcard', toVCard(addresses)];
  }
  const { addressesToCsv } = await import('@forestry/core/imports/addresses/address-export');
  return ['csv', 'text/csv', addressesToCsv(addresses, wordsIn(t))];
}

async function withNamesAndSteps(read: Reader, tasks: Task[]): Promise<ExportedTask[]> {
  const namesOf = async (entity: 'user' | 'project'): Promise<Map<string | null | undefined, string>> =>
    new Map((await read.pluck(entity, ['id', 'name'])).map(({ id, name }) => [id, name]));
  const [people, projects] = [await namesOf('user'), await namesOf('project')];
  const steps = new Map<string, Step[]>(tasks.map(({ id }) => [id, []]));
  const items = await read.pluck('checklistItem', ['taskId', 'title', 'done'], {
    where: { taskId: { in: [...steps.keys()] } },
    orderBy: ['position', 'id'],
  });
  for (const item of items) steps.get(item.taskId)!.push(item);
  return tasks.map((task) => ({
    ...task,
    assignee: people.get(task.assigneeId),
    finisher: people.get(task.doneBy),
    project: projects.get(task.projectId),
    steps: steps.get(task.id)!,
  }));
}

export async function taskFile(
  tasks: Task[],
  format: ExportFormat,
  { t, read, timeZone }: { t: Translate; read: Reader; timeZone: string },
): Promise<ExportFile> {
  const { tasksToCsv, toICalendar } = await import('@forestry/core/imports/tasks/task-export');
  const whole = await withNamesAndSteps(read, tasks);
  return format === 'own'
    ? ['ics', 'text/calendar', toICalendar(whole)]
    : ['csv', 'text/csv', tasksToCsv(whole, wordsIn(t), timeZone)];
}
