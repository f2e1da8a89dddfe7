import { plusDays } from '../../calendar/dates';
import { EXTRA, IGNORE } from '../tables/table';
import { readMoment } from '../tables/typed-date';
import { keyOf, vocabulary } from '../text';

/** A row's cells, by the `keyOf` their headings. */
export type NamedCells = Partial<Record<string, string>>;

/** What a row of another program's export is. */
export type RowKind = 'task' | 'comment' | 'other';

/** A task program whose export cannot be read by its headings alone. */
export interface Program {
  /** Headings that only its export has together. */
  signs: readonly string[];
  fieldOf(heading: string): string | undefined;
  kindOf(row: NamedCells): RowKind;
  /** The cells that must be put into plain words. */
  reword(row: NamedCells, timeZone: string): NamedCells;
  /** The key by which subtasks name this row, and the key of its own parent. */
  keysOf(row: NamedCells): { own: string; parent?: string };
}

const todoist: Program = {
  signs: ['type', 'content', 'indent'],
  fieldOf: vocabulary({
    dueDate: 'date',
    [EXTRA]: 'deadline',
    [IGNORE]: 'type, indent, author, date_lang, timezone, deadline_lang, is_collapsed',
  }),
  kindOf({ type = '' }) {
    if (['meta', 'section'].includes(keyOf(type))) return 'other';
    return keyOf(type) === 'note' ? 'comment' : 'task';
  },
  reword: ({ priority = '', responsible, date, deadline }) => ({
    priority: { 1: 'high', 2: 'high', 3: 'normal', 4: '' }[priority] ?? priority,
    // A name is followed by its account's number.
    responsible: responsible?.replace(/ \(\d+\)$/, ''),
    ...(!date && { date: deadline, deadline: '' }),
  }),
  keysOf: ({ indent = '1' }) => ({ own: indent, parent: String(Number(indent) - 1) }),
};

/** An all-day task is due at midnight where it was made, so its date is that of the noon after. */
function wholeDay(midnight: string, timeZone: string): string {
  const moment = readMoment(midnight, timeZone);
  if (typeof moment === 'string') return midnight;
  return moment.time && moment.time >= '12:00' ? plusDays(moment.date, 1) : moment.date;
}

const tickTick: Program = {
  signs: ['listname', 'isallday', 'taskid'],
  fieldOf: vocabulary({
    notes: 'content',
    [IGNORE]: `kind, is check list, reminder, created time, order, timezone, is all day, is floating, column order,
      view mode, taskId, parentId`,
  }),
  kindOf: () => 'task',
  reword({ status = '', priority = '', isallday = '', startdate = '', ...row }, timeZone) {
    const due = row[keyOf('due date')] || startdate;
    return {
      // 2 is finished and archived, and -1 is given up.
      status: { 0: 'no', 1: 'yes', 2: 'yes', '-1': 'yes' }[status] ?? status,
      priority: { 0: '', 1: 'low', 3: 'normal', 5: 'high' }[priority] ?? priority,
      [keyOf('due date')]: keyOf(isallday) === keyOf('true') ? wholeDay(due, timeZone) : due,
      startdate: startdate === due ? '' : startdate,
    };
  },
  keysOf: ({ taskid = '', parentid }) => ({ own: taskid, parent: parentid || undefined }),
};

export function programOf(headings: readonly string[]): Program | undefined {
  const keys = new Set(headings.map(keyOf));
  return [todoist, tickTick].find(({ signs }) => signs.every((sign) => keys.has(sign)));
}
