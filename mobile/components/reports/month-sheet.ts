import { dateIn, MINUTE_MS } from '@forestry/core/calendar/zone';
import { exactSum } from '@forestry/core/numbers/decimal';
import { summableMinutes } from '@forestry/core/reports/minutes';
import type { Report, Table } from '@forestry/core/reports/report';
import { ABSENCE_KINDS } from '@forestry/core/time/day';
import { workedMs } from '@forestry/core/time/span';
import type { Day } from '@forestry/core/time/time-account';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { Timesheet } from '@forestry/core/time/timesheet';
import { readPayrollMonth } from '@forestry/sync/actions/report-month';
import type { Reader } from '@forestry/sync/local/reader';
import type { Wording } from '@/components/records/kind';
import { common } from '@/locales/common';
import { reports } from '@/locales/reports';
import { time } from '@/locales/time';
import { months } from '@/locales/time-months';
import { office } from '@/locales/time-office';
import { days, duration } from './amounts';
import { readWorkNames } from './work-names';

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

async function entriesTable(read: Reader, { t, format }: Wording, entries: readonly TimeEntry[]): Promise<Table> {
  const { project, centre } = await readWorkNames(read, t);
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
export async function monthSheet(
  read: Reader,
  wording: Wording,
  { userId, yearMonth, today }: Record<'userId' | 'yearMonth' | 'today', string>,
): Promise<Report<Table>> {
  const { t, format } = wording;
  const { name, state, timesheet, entries, unsettled } = await readPayrollMonth(read, userId, yearMonth, today);
  return {
    title: `${t(reports.monthSheet)} ${name}, ${format.date(yearMonth, 'month')}`,
    lines: [`${t(common.status)}: ${t(months[state])}`, ...(unsettled ? [t(reports.unsettled, { n: unsettled })] : [])],
    blocks: [
      balancesTable(wording, timesheet),
      absencesTable(wording, timesheet),
      daysTable(wording, timesheet),
      await entriesTable(read, wording, entries),
    ],
  };
}
