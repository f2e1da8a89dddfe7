import { dateIn, MINUTE_MS } from '../calendar/zone';
import { exactSum } from '../numbers/decimal';
import { summableMinutes } from './minutes';
import type { Report, Table } from './report';
import { ABSENCE_KINDS } from '../time/day';
import { workedMs } from '../time/span';
import type { Day } from '../time/time-account';
import type { TimeEntry } from '../time/time-entry';
import type { Timesheet } from '../time/timesheet';
import type { MonthState } from '../time/month';
import type { Wording } from '../locales/wording';
import { common } from '../locales/common';
import { reports } from '../locales/reports';
import { time } from '../locales/time';
import { months } from '../locales/time-months';
import { office } from '../locales/time-office';
import { days, duration } from './amounts';
import { workNames, type Named } from './work-names';

export interface PayrollMonth {
  name: string;
  state: MonthState;
  timesheet: Timesheet;
  entries: TimeEntry[];
  /** How many entries have no end yet, or were refused by the server. They are not listed. */
  unsettled: number;
}

const DAY_FIGURES = [
  ['targetMinutes', time.target],
  ['workedMinutes', time.actual],
  ['absentMinutes', time.absent],
  ['flexitimeMinutes', time.flexitimeChange],
] as const;

function balancesTable({ t, format }: Wording, { closing, yearMonth }: Timesheet): Table {
  return {
    heading: t(reports.balances),
    columns: ['', t(reports.balance)],
    textColumns: 1,
    rows: [
      [t(reports.closingFlexitime), duration(format, closing.flexitimeMinutes, true)],
      [t(reports.holidayLeft, { year: yearMonth.slice(0, 4) }), days(format, closing.holidayDaysLeft)],
    ],
  };
}

function absencesTable({ t, format }: Wording, { total: { absences } }: Timesheet): Table {
  return {
    heading: t(time.absences),
    columns: [t(time.absence), t(reports.days)],
    textColumns: 1,
    rows: ABSENCE_KINDS.map((kind) => [t(time[kind]), days(format, absences[kind] ?? 0)]),
    total: [t(common.total), days(format, exactSum(Object.values(absences)))],
  };
}

function daysTable({ t, format }: Wording, sheet: Timesheet): Table {
  const remarkOf = ({ publicHoliday, absences }: Day): string =>
    [
      ...(publicHoliday ? [office.publicHoliday] : []),
      ...ABSENCE_KINDS.filter((kind) => absences[kind]).map((kind) => time[kind]),
    ]
      .map((remark) => t(remark))
      .join(', ');
  const figures = DAY_FIGURES.map(([figure]) => {
    const minutes = summableMinutes(sheet.days.map((day) => day[figure]));
    return [...minutes, exactSum(minutes)].map((value) => duration(format, value, figure === 'flexitimeMinutes'));
  });
  return {
    heading: t(reports.days),
    columns: [t(common.date), t(common.note), ...DAY_FIGURES.map(([, label]) => t(label))],
    textColumns: 2,
    rows: sheet.days.map((day, row) => [
      format.date(day.date),
      remarkOf(day),
      ...figures.map((column) => column[row]!),
    ]),
    total: [t(common.total), '', ...figures.map((column) => column.at(-1)!)],
  };
}

function entriesTable({ t, format }: Wording, entries: readonly TimeEntry[], named: Named): Table {
  const { project, centre } = workNames(t, named);
  const minutes = summableMinutes(entries.map((entry) => workedMs(entry) / MINUTE_MS));
  return {
    heading: t(time.entries),
    columns: [t(common.date), t(common.time), project.label, centre.label, t(common.note), t(reports.hours)],
    textColumns: 5,
    rows: entries.map((entry, row) => [
      format.date(dateIn(entry.start, format.timeZone)),
      `${format.time(entry.start)}–${format.time(entry.end!)}`,
      project.name(entry),
      centre.name(entry),
      entry.note ?? '',
      duration(format, minutes[row]!),
    ]),
    total: [t(common.total), '', '', '', '', duration(format, exactSum(minutes))],
  };
}

/** One person's month, for payroll. */
export function monthSheet(wording: Wording, month: PayrollMonth, named: Named): Report<Table> {
  const { t, format } = wording;
  const { name, state, timesheet, entries, unsettled } = month;
  return {
    title: `${t(reports.monthSheet)} ${name}, ${format.date(timesheet.yearMonth, 'month')}`,
    lines: [`${t(common.status)}: ${t(months[state])}`, ...(unsettled ? [t(reports.unsettled, { n: unsettled })] : [])],
    blocks: [
      balancesTable(wording, timesheet),
      absencesTable(wording, timesheet),
      daysTable(wording, timesheet),
      entriesTable(wording, entries, named),
    ],
  };
}
