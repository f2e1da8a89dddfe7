import { yearOf } from '../calendar/dates';
import { getOrInsert } from '../lists/get-or-insert';
import { holidayAllowance, type Employment } from '../people/holiday-allowance';
import { termOn } from '../people/terms';
import type { User } from '../people/user';
import { figuresOfDay, type AbsenceFacts, type DayFigures } from './day';
import { wholeMinutes } from './minutes';
import type { OpeningBalance } from './opening-balance';
import { yearPeriod, type Period } from './periods';
import type { PublicHoliday } from './public-holiday';
import type { Span } from './span';
import type { TimeSettings } from './time-settings';
import { dateOfDay, dayNumberOf, weekdayOf, WorkLog, type WorkingTime } from './working-time';

/** What one person's figures are made from. */
export interface TimeRecords {
  user: Employment & Pick<User, 'minorUntil'>;
  timeZone: string;
  /** Those of the days that are asked about and of the week before, and the person's very first. */
  entries: readonly Omit<Span, 'id'>[];
  absences: readonly AbsenceFacts[];
  holidays: readonly PublicHoliday[];
  openings: readonly Pick<OpeningBalance, 'year' | 'flexitimeMinutes' | 'holidayDays' | 'carriedOver'>[];
  settings?: TimeSettings;
}

interface CountedDay extends DayFigures {
  date: string;
  publicHoliday?: PublicHoliday;
  /** What the day adds to the flexitime balance: nothing yet if it is to come, and today only a surplus. */
  flexitimeMinutes: number;
  /** A past day with a target and neither work nor absence. */
  missing: boolean;
  /** Work on a day before the start date makes no difference. */
  beforeStart: boolean;
}

export type Day = CountedDay & WorkingTime;

export interface Balances {
  flexitimeMinutes: number;
  holidayDaysLeft: number;
}

export const sumOf = <D>(days: readonly D[], figure: (day: D) => number | undefined): number =>
  days.reduce((sum, day) => sum + (figure(day) ?? 0), 0);

/** One person's days and balances, as they stand on `today`. */
export class TimeAccount {
  /** The start date, or without one the day of the first entry or absence. */
  readonly firstDay: string;
  private readonly log: WorkLog;
  private readonly closingByYear = new Map<number, Balances>();
  private readonly holidayByDate = new Map<string, PublicHoliday>();

  constructor(
    private readonly records: TimeRecords,
    readonly today: string,
  ) {
    const { user, timeZone, entries, absences, holidays } = records;
    this.log = new WorkLog(entries, timeZone);
    for (const holiday of holidays) {
      for (const date of holiday.dates) {
        if (!holiday.halfDay || !this.holidayByDate.has(date)) this.holidayByDate.set(date, holiday);
      }
    }
    const recorded = [...this.log.dates(), ...absences.map(({ from }) => from)];
    this.firstDay = user.startDate ?? recorded.reduce((first, date) => (date < first ? date : first), today);
  }

  days(period: Period): Day[] {
    const { user, settings } = this.records;
    return this.countedDays(period).map((day) => {
      const checked = this.log.check(day.date, user.minorUntil);
      return { ...day, ...checked, warnings: settings?.workingTimeChecks === false ? [] : checked.warnings };
    });
  }

  /** Flexitime up to and including `date`, and the holiday that is left of that year, booked days taken off. */
  balances(date = this.today): Balances {
    const year = yearOf(date);
    const days = this.countedDays(yearPeriod(year));
    const opening = this.opening(year);
    const allowance = holidayAllowance(this.records.user, year) + opening.holidayDaysLeft;
    const gained = sumOf(days, (day) => (day.date <= date ? day.flexitimeMinutes : 0));
    return {
      flexitimeMinutes: opening.flexitimeMinutes + gained,
      holidayDaysLeft: Math.round((allowance - sumOf(days, (day) => day.absences.holiday)) * 100) / 100,
    };
  }

  /** What a year hands on to the next, if it is carried over. */
  closing(year: number): Balances {
    return getOrInsert(this.closingByYear, year, () => {
      const last = yearPeriod(year)[1];
      if (last < this.firstDay && !this.storedOpening(year)) return { flexitimeMinutes: 0, holidayDaysLeft: 0 };
      const { flexitimeMinutes, holidayDaysLeft } = this.balances(last);
      return { flexitimeMinutes: wholeMinutes(flexitimeMinutes), holidayDaysLeft };
    });
  }

  opening(year: number): Balances {
    const stored = this.storedOpening(year);
    if (stored?.carriedOver) return this.closing(year - 1);
    return { flexitimeMinutes: stored?.flexitimeMinutes ?? 0, holidayDaysLeft: stored?.holidayDays ?? 0 };
  }

  /** The past years of employment whose following year has no opening balances, latest first. */
  yearsNotCarried(): number[] {
    const years: number[] = [];
    const last = Math.min(yearOf(this.today) - 1, yearOf(this.records.user.leavingDate ?? this.today));
    for (let year = last; year >= yearOf(this.firstDay); year--) {
      if (!this.storedOpening(year + 1)) years.push(year);
    }
    return years;
  }

  private storedOpening(year: number): TimeRecords['openings'][number] | undefined {
    return this.records.openings.find((opening) => opening.year === year);
  }

  private countedDays([from, to]: Period): CountedDay[] {
    const absences = this.records.absences.filter((absence) => absence.from <= to && from <= absence.to);
    const days: CountedDay[] = [];
    for (let day = dayNumberOf(from), last = dayNumberOf(to); day <= last; day++) days.push(this.day(day, absences));
    return days;
  }

  private day(dayNumber: number, absences: readonly AbsenceFacts[]): CountedDay {
    const { user } = this.records;
    const date = dateOfDay(dayNumber);
    const publicHoliday = this.holidayByDate.get(date);
    const workingDays = termOn(user, 'workingDays', date);
    const beforeStart = date < this.firstDay;
    const off = !workingDays.includes(weekdayOf(dayNumber)) || beforeStart || date > (user.leavingDate ?? date);
    const figures = figuresOfDay({
      fullMinutes: (termOn(user, 'weeklyTargetHours', date) * 60) / workingDays.length,
      workingShare: off ? 0 : !publicHoliday ? 1 : publicHoliday.halfDay ? 0.5 : 0,
      workedMinutes: this.log.workedMinutes(date),
      absences: absences.filter(({ from, to }) => from <= date && date <= to),
    });
    if (beforeStart) figures.differenceMinutes = 0;
    const { targetMinutes, workedMinutes, differenceMinutes } = figures;
    const past = date < this.today;
    const counts = past || (date === this.today && differenceMinutes > 0);
    return {
      date,
      ...figures,
      publicHoliday,
      beforeStart,
      flexitimeMinutes: counts ? differenceMinutes : 0,
      missing: past && targetMinutes > 0 && workedMinutes === 0 && Object.keys(figures.absences).length === 0,
    };
  }
}
