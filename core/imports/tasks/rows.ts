import { instantAt } from '../../calendar/zone';
import { isRule } from '../../tasks/rule';
import { checkCount, remarkAt, type Remark, type RemarkCode } from '../remarks';
import type { Sheet } from '../subject';
import { isFiller } from '../tables/filler';
import { EXTRA, type Row } from '../tables/table';
import { provenOrder, readMoment, readTime, type DateOrder } from '../tables/typed-date';
import { noteLine, oneLine, vocabulary } from '../text';
import type { Draft, Step } from './draft';

const answerOf = vocabulary({
  yes: `x, 1, 100, yes, y, true, done, completed, complete, finished, closed, ok, ja, j, wahr, erledigt, fertig,
    abgeschlossen, oui, vrai, fait, faite, terminé, terminée, achevé, achevée, sì, vero, fatto, fatta, completato,
    completata, ✓, ✔, ✔️, ☑, ✅, ☒`,
  no: `0, no, n, false, open, to do, not started, needs action, nein, falsch, offen, pendent, nicht begonnen,
    nicht erledigt, non, faux, ouvert, ouverte, à faire, non commencée, falso, aperto, aperta, da fare, ☐`,
});
const priorityOf = vocabulary({
  high: 'high, urgent, hoch, dringend, haute, élevée, urgente, alta',
  normal: 'normal, medium, mittel, normale, moyenne, media',
  low: 'low, niedrig, tief, gering, basse, faible, bassa',
});
const ruleNamed = vocabulary({
  'FREQ=DAILY': 'daily, täglich, quotidien, chaque jour, giornaliero, ogni giorno',
  'FREQ=WEEKLY': 'weekly, wöchentlich, hebdomadaire, chaque semaine, settimanale, ogni settimana',
  'FREQ=MONTHLY': 'monthly, monatlich, mensuel, chaque mois, mensile, ogni mese',
  'FREQ=MONTHLY;INTERVAL=3': 'quarterly, vierteljährlich, trimestriel, trimestrale',
  'FREQ=MONTHLY;INTERVAL=6': 'half-yearly, halbjährlich, semestriel, semestrale',
  'FREQ=YEARLY': 'yearly, annually, jährlich, annuel, chaque année, annuale, ogni anno',
});

/** What people and Outlook write for "no date". */
const NO_VALUE = /^([-–—]|none|keine?|ohne|aucune?|nessuna?)$/i;

const UNSET = Object.fromEntries(
  ['dueDate', 'dueTime', 'doneAt', 'priority', 'repeat', 'repeatFromCompletion'].map((field) => [field, undefined]),
);

function stepOf(line: string): Step {
  const [, tick, title] = /^(?:[-*•] )?(?:\[([ x]?)\] ?)?(.*)$/is.exec(line.trim())!;
  return { title: oneLine(title!), done: tick?.toLowerCase() === 'x' };
}

interface Context extends Sheet {
  timeZone: string;
  dateOrder: DateOrder | undefined;
  remarks: Remark[];
}

/** Returns why the row is left out, if it is. */
function take(draft: Draft, cell: string, index: number, context: Context): RemarkCode | undefined {
  const { field, heading } = context.columns[index]!;
  const { timeZone, dateOrder, remarks } = context;
  const note = (): undefined => void draft.extras.push(noteLine(heading, cell));
  if (field === 'title') draft.title = oneLine(`${draft.title} ${cell}`);
  else if (field === 'notes') draft.notes.push(cell);
  else if (field === 'checklist') for (const line of cell.match(/.+/g) ?? []) draft.steps.push(stepOf(line));
  else if (field === EXTRA) return isFiller(heading, cell) ? undefined : note();
  else if (NO_VALUE.test(cell) || isFiller('', cell)) return undefined;
  else if (field === 'assignee' || field === 'project') draft[field] = oneLine(cell);
  else if (field === 'dueDate') {
    const moment = readMoment(cell, timeZone, dateOrder);
    if (typeof moment === 'string') return moment;
    draft.dueDate = moment.date;
    draft.dueTime ??= moment.time;
  } else if (field === 'dueTime') {
    draft.dueTime = readTime(cell);
    if (!draft.dueTime) return 'bad_time';
  } else if (field === 'done' && answerOf(cell)) draft.done ||= answerOf(cell) === 'yes';
  else if (field === 'done' || field === 'doneAt') {
    const moment = readMoment(cell, timeZone, dateOrder);
    if (typeof moment === 'string') return field === 'done' && moment === 'bad_date' ? note() : moment;
    draft.done = true;
    draft.doneAt = instantAt(moment.date, moment.time ?? '00:00', timeZone);
  } else if (field === 'priority') return (draft.priority = priorityOf(cell)) ? undefined : note();
  else if (field === 'repeatFromCompletion') draft.repeatFromCompletion = answerOf(cell) === 'yes' || undefined;
  else if (field === 'repeat' && answerOf(cell) !== 'no') {
    const rule = ruleNamed(cell) ?? cell.toUpperCase().replace(/^RRULE:/, '');
    if (isRule(rule)) return void (draft.repeat = rule);
    remarks.push(remarkAt(draft, 'unknown_repeat', cell));
    note();
  }
  return undefined;
}

function draftOf({ cells, ...place }: Row, context: Context): Draft[] {
  // Every field has its place from the start, so that the order of the columns does not change a task's id.
  const draft: Draft = { ...place, title: '', done: false, ...UNSET, notes: [], extras: [], steps: [] };
  for (const [index, cell] of cells.entries()) {
    const code = cell && take(draft, cell, index, context);
    if (code) return (context.remarks.push(remarkAt(place, code, cell)), []);
  }
  return [draft];
}

/** A row whose date cannot be read is left out whole, so that the mended file can be imported again. */
export function readTaskRows(sheet: Sheet, timeZone: string, order: DateOrder | undefined, remarks: Remark[]): Draft[] {
  const dated = sheet.columns.flatMap(({ field }, index) => (/^(dueDate|done)/.test(field) ? index : []));
  const dateOrder = order ?? provenOrder(sheet.rows.flatMap(({ cells }) => dated.map((index) => cells[index] ?? '')));
  let steps = 0;
  return sheet.rows.flatMap((row) => {
    const drafts = draftOf(row, { ...sheet, timeZone, dateOrder, remarks });
    checkCount((steps += drafts[0]?.steps.length ?? 0));
    return drafts;
  });
}
