import { instantAt, MINUTE_MS, dateIn, timeIn } from '../../calendar/zone';
import ICAL from 'ical.js';
import {
  parameterOf,
  partsIn,
  propertyIn,
  readComponents,
  textOf,
  type Component,
  type Property,
} from '../content-lines';
import { ImportFailure, remarkAt, type Remark } from '../remarks';
import { noteLine, oneLine } from '../text';
import { ruleFor, skipClosed } from './calendar-repeat';
import { momentReader, type CalendarMoment, type MomentReader } from './calendar-time';
import type { Draft } from './draft';
import { OWN } from './task-export';
import { nest } from './subtasks';

interface Context {
  timeZone: string;
  read: MomentReader;
  remarks: Remark[];
}

/** Events and journal entries are read only to be named as skipped. */
const WANTED = { kinds: ['VTODO', 'VEVENT', 'VJOURNAL'], unread: /^(ATTACH|X-(?!FORESTRY-).*)$/ };

const NOTED = { LOCATION: 'Location', URL: 'Website', COMMENT: 'Comment', CONTACT: 'Contact', RESOURCES: 'Resources' };

const textIn = (todo: Component, name: string): string => textOf(propertyIn(todo, name));
const allIn = ({ properties }: Component, name: string): Property[] => properties.filter((it) => it.name === name);
const shown = ({ date, time }: { date: string; time?: string | null }): string => `${date} ${time ?? ''}`.trim();

function isDone(todo: Component): boolean {
  const status = textIn(todo, 'STATUS').toUpperCase();
  if (status) return status === 'COMPLETED' || status === 'CANCELLED';
  return !!textIn(todo, 'COMPLETED') || textIn(todo, 'PERCENT-COMPLETE') === '100';
}

function momentOf(property: Property | undefined, { read }: Context): CalendarMoment | undefined {
  const moment = property && read(property);
  return typeof moment === 'object' ? moment : undefined;
}

/** A to-do may give its start and a duration in place of a due date. */
function afterDuration(start: CalendarMoment, duration: string): CalendarMoment | 'bad_date' {
  if (!/^P(?=.*\d)(\d{1,3}W)?(\d{1,4}D)?(T(\d{1,5}[HMS]){1,3})?$/.test(duration)) return 'bad_date';
  const minutes = ICAL.Duration.fromString(duration).toSeconds() / 60;
  const end = Date.parse(`${start.date}T${start.time ?? '00:00'}Z`) + minutes * MINUTE_MS;
  const date = dateIn(end, 'UTC');
  return { date, time: start.time && timeIn(end, 'UTC'), writtenDate: date };
}

function draftOf(todo: Component, overrides: readonly Component[], context: Context): Draft | undefined {
  const { timeZone, remarks } = context;
  const start = momentOf(propertyIn(todo, 'DTSTART'), context);
  const dated = allIn(todo, 'DUE').find(({ raw }) => raw.trim()) ?? (start && propertyIn(todo, 'DURATION'));
  const due = dated && (dated.name === 'DUE' ? context.read(dated) : afterDuration(start!, textOf(dated)));
  if (typeof due === 'string') {
    return void remarks.push(remarkAt(dated!, due, due === 'bad_date' ? dated!.raw : parameterOf(dated!, 'TZID')));
  }
  const description = textIn(todo, 'DESCRIPTION');
  const completed = momentOf(propertyIn(todo, 'COMPLETED'), context);
  const priority = Number(textIn(todo, 'PRIORITY'));
  const attendee = propertyIn(todo, 'ATTENDEE');
  const done = isDone(todo);
  const draft: Draft = {
    line: todo.line,
    uid: textIn(todo, 'UID') || undefined,
    title: oneLine(textIn(todo, 'SUMMARY') || description.split('\n')[0]!),
    done,
    doneAt: done && completed ? instantAt(completed.date, completed.time ?? '00:00', timeZone) : undefined,
    dueDate: due?.date,
    dueTime: due?.time,
    priority: priority > 5 ? 'low' : priority === 5 ? 'normal' : priority > 0 ? 'high' : undefined,
    assignee:
      textIn(todo, OWN.assignee) ||
      (attendee && (parameterOf(attendee, 'CN') ?? attendee.raw.replace(/^mailto:/i, ''))),
    project: textIn(todo, OWN.project),
    repeatFromCompletion: textIn(todo, OWN.fromCompletion) === 'TRUE' || undefined,
    repeatStart: momentOf(propertyIn(todo, OWN.repeatStart), context)?.date,
    notes: [description],
    extras: [],
    steps: [],
  };
  const note = (label: string, value: string): unknown => value && draft.extras.push(noteLine(label, value));
  if (start && shown(start) !== (due && shown(due))) note('Start', shown(start));
  if (/^cancelled$/i.test(textIn(todo, 'STATUS'))) note('Status', 'Cancelled');
  for (const [name, label] of Object.entries(NOTED)) for (const it of allIn(todo, name)) note(label, textOf(it));
  for (const it of allIn(todo, 'CATEGORIES')) note('Categories', partsIn(it, ',').join(', '));

  const rule = propertyIn(todo, 'RRULE');
  if (!rule) return draft;
  draft.repeat = ruleFor(rule.raw, due ?? start);
  if (!draft.repeat) {
    remarks.push(remarkAt(rule, 'unknown_repeat', rule.raw));
    note('Repeat', rule.raw);
  }
  const closed = [
    ...overrides.filter(isDone).flatMap((override) => allIn(override, 'RECURRENCE-ID')),
    ...allIn(todo, 'EXDATE').flatMap((it) => (it.raw.match(/[^,]{8,}/g) ?? []).map((raw) => ({ ...it, raw }))),
  ].flatMap((property) => momentOf(property, context) ?? []);
  if (draft.repeat) skipClosed(draft, closed, start ?? due, timeZone);
  for (const override of overrides) {
    const own = ['SUMMARY', 'DESCRIPTION'].map((name) => textIn(override, name));
    const changed = own.filter((text) => text && text !== draft.title && text !== description);
    note(momentOf(propertyIn(override, 'RECURRENCE-ID'), context)?.date ?? '', changed.join(', '));
  }
  return draft;
}

const parentUid = (todo: Component): string =>
  textOf(allIn(todo, 'RELATED-TO').find((it) => /^parent$/i.test(parameterOf(it, 'RELTYPE') ?? 'parent')));

/** The to-dos of one or more calendars. */
export function readCalendar(text: string, timeZone: string, remarks: Remark[]): Draft[] {
  const components = readComponents(text, WANTED, remarks);
  const todos = components.filter(({ name }) => name === 'VTODO');
  if (todos.length === 0 && !remarks.some(({ code }) => code === 'too_long')) throw new ImportFailure('not_tasks');
  for (const other of components) {
    if (other.name !== 'VTODO') remarks.push(remarkAt(other, 'not_a_task', propertyIn(other, 'SUMMARY')?.raw));
  }

  const overrides = new Map<string, Component[]>();
  for (const todo of todos)
    if (propertyIn(todo, 'RRULE') && textIn(todo, 'UID')) overrides.set(textIn(todo, 'UID'), []);
  const mains = todos.filter(
    (todo) => !(propertyIn(todo, 'RECURRENCE-ID') && overrides.get(textIn(todo, 'UID'))?.push(todo)),
  );
  const context = { timeZone, remarks, read: momentReader(text, timeZone) };
  const drafts = new Map<Draft, string>();
  for (const todo of mains) {
    const own = propertyIn(todo, 'RRULE') && overrides.get(textIn(todo, 'UID'))?.splice(0);
    const draft = draftOf(todo, own ?? [], context);
    if (draft) drafts.set(draft, parentUid(todo));
  }
  return nest(drafts);
}
