import { dateIn, timeIn } from '../../calendar/zone';
import { partsOf, ruleOf } from '../../tasks/rule';
import type { Priority, Task } from '../../tasks/task';
import { textLine, toContentLines } from '../content-lines-export';
import { toCsv } from '../csv-export';
import type { TaskField } from './columns';
import type { Step } from './draft';

/** What iCalendar has no property for. */
export const OWN = {
  assignee: 'X-FORESTRY-ASSIGNEE',
  project: 'X-FORESTRY-PROJECT',
  fromCompletion: 'X-FORESTRY-FROM-COMPLETION',
  repeatStart: 'X-FORESTRY-REPEAT-START',
} as const;

/** A task with the names of what it links to, and its checklist in order. */
export type ExportedTask = Omit<Task, 'rank'> & { assignee?: string; project?: string; steps: readonly Step[] };

/** The headings and values in the user's language. The import must know them. */
export type TaskWords = Record<TaskField | Priority | 'yes', string>;

const PRIORITY_NUMBERS = { high: '1', normal: '5', low: '9' } as const;

const compact = (text: string): string => text.replace(/[-:]|\.\d+/g, '');
const status = (done: boolean): string => `STATUS:${done ? 'COMPLETED' : 'NEEDS-ACTION'}`;

function scheduleLines({ dueDate, dueTime, repeat, done, repeatFromCompletion, repeatStart }: ExportedTask): string[] {
  // A time without a zone stays the same on the clock all year, as a task's does.
  const due = dueDate && (dueTime ? `:${compact(`${dueDate}T${dueTime}`)}00` : `;VALUE=DATE:${compact(dueDate)}`);
  const lines = due ? [`DUE${due}`] : [];
  // A finished occurrence is history. Its series goes on in the next one.
  if (!repeat || done) return lines;
  const parts = partsOf(repeat);
  if (dueDate && dueTime && parts.UNTIL && !parts.UNTIL.includes('T')) parts.UNTIL += 'T235959';
  return [
    ...(due ? [`DTSTART${due}`] : []),
    ...lines,
    `RRULE:${ruleOf(parts)}`,
    ...textLine(OWN.fromCompletion, repeatFromCompletion ? 'TRUE' : ''),
    ...textLine(OWN.repeatStart, repeatStart && compact(repeatStart)),
  ];
}

function todoLines(task: ExportedTask): string[] {
  const todo = (uid: string, title: string, lines: readonly string[]): string[] => [
    'BEGIN:VTODO',
    ...textLine('UID', uid),
    `DTSTAMP:${compact(task.updatedAt)}`,
    ...textLine('SUMMARY', title),
    ...lines,
    'END:VTODO',
  ];
  return [
    ...todo(task.id, task.title, [
      ...textLine('DESCRIPTION', task.notes),
      ...scheduleLines(task),
      status(task.done),
      ...textLine('COMPLETED', task.done && task.doneAt ? compact(task.doneAt) : ''),
      ...textLine('PRIORITY', task.priority && PRIORITY_NUMBERS[task.priority]),
      ...textLine(OWN.assignee, task.assignee),
      ...textLine(OWN.project, task.project),
    ]),
    ...task.steps.flatMap(({ title, done }, position) =>
      todo(`${task.id}-${position}`, title, [status(done), ...textLine('RELATED-TO', task.id)]),
    ),
  ];
}

/** Checklist items are subtasks. */
export function toICalendar(tasks: readonly ExportedTask[]): string {
  const head = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Forestry Time Timber//Tasks//EN'];
  return toContentLines([...head, ...tasks.flatMap(todoLines), 'END:VCALENDAR']);
}

const swissDate = (date: string): string => date.split('-').reverse().join('.');

export function tasksToCsv(tasks: readonly ExportedTask[], words: TaskWords, timeZone: string): string {
  const cells: Record<TaskField, (task: ExportedTask) => string | null | undefined> = {
    title: ({ title }) => title,
    dueDate: ({ dueDate }) => dueDate && swissDate(dueDate),
    dueTime: ({ dueTime }) => dueTime,
    done: ({ done }) => (done ? words.yes : ''),
    doneAt: ({ doneAt }) => doneAt && `${swissDate(dateIn(doneAt, timeZone))} ${timeIn(doneAt, timeZone)}`,
    priority: ({ priority }) => priority && words[priority],
    assignee: ({ assignee }) => assignee,
    project: ({ project }) => project,
    notes: ({ notes }) => notes,
    checklist: ({ steps }) => steps.map(({ title, done }) => `[${done ? 'x' : ' '}] ${title}`).join('\n'),
    repeat: ({ repeat }) => repeat,
    repeatFromCompletion: ({ repeatFromCompletion }) => (repeatFromCompletion ? words.yes : ''),
  };
  const fields = Object.keys(cells) as TaskField[];
  return toCsv([
    fields.map((field) => words[field]),
    ...tasks.map((task) => fields.map((field) => cells[field](task))),
  ]);
}
