import { dateIn, DAY_MS, MINUTE_MS, toInstant } from '../calendar/zone';
import { termOn, type Terms } from '../people/terms';
import type { User } from '../people/user';
import { figuresOfDay, type AbsenceFacts, type DayFigures } from './day';
import type { OpeningBalance } from './opening-balance';
import { yearPeriod, type Period } from './periods';
import { yearOf } from '../calendar/dates';
import type { PublicHoliday } from './public-holiday';
import { workedMs, type Span } from './span';

const WORKING_DAYS_A_WEEK = 5;

/** What one person's figures are made from. */
export interface TimeRecords {
  user: Terms & Pick<User, 'startDate' | 'leavingDate'>;
  timeZone: string;
  /** Those of the years that are asked about, and the person's very first. */
  entries: readonly Omit<Span, 'id'>[];
  absences: readonly AbsenceFacts[];
  holidays: readonly PublicHoliday[];
  openings: readonly Pick<OpeningBalance, 'year' | 'flexitimeMinutes' | 'holidayDays'>[];
}

export interface Day extends DayFigures {
  date: string;
  publicHoliday?: PublicHoliday;
  /** What the day adds to the flexitime balance: nothing yet if it is to come, and today only a surplus. */
  flexitimeMinutes: number;
  /** A past day with a target and neither work nor absence. */
  missing: boolean;
}

export interface Balances {
  flexitimeMinutes: number;
  holidayDaysLeft: number;
}

export const sumOf = (days: readonly Day[], figure: (day: Day) => number | undefined): number =>
  days.reduce((sum, day) => sum + (figure(day) ?? 0), 0);

/** One person's days and balances, as they stand on `today`. */
export class TimeAccount {
  /** The start date, or without one the day of the first entry or absence. */
  readonly firstDay: string;
  private readonly workedMsByDate = new Map<string, number>();
  private readonly holidayByDate = new Map<string, PublicHoliday>();

  constructor(
    private readonly records: TimeRecords,
    readonly today: string,
  ) {
    const { user, timeZone, entries, absences, holidays } = records;
    for (const entry of entries) {
      const date = dateIn(entry.start, timeZone);
      this.workedMsByDate.set(date, (this.workedMsByDate.get(date) ?? 0) + workedMs(entry));
    }
    for (const holiday of holidays) {
      for (const date of holiday.dates) {
        if (!holiday.halfDay || !this.holidayByDate.has(date)) this.holidayByDate.set(date, holiday);
      }
    }
    const recorded = [...this.workedMsByDate.keys(), ...absences.map(({ from }) => from)];
    this.firstDay = user.startDate ?? recorded.reduce((first, date) => (date < first ? date : first), today);
  }

  days([from, to]: Period): Day[] {
    const absences = this.records.absences.filter((absence) => absence.from <= to && from <= absence.to);
    const days: Day[] = [];
    for (let ms = Date.parse(from), last = Date.parse(to); ms <= last; ms += DAY_MS) days.push(this.day(ms, absences));
    return days;
  }

  /** Flexitime up to and including `date`, and the holiday that is left of that year, booked days taken off. */
  balances(date = this.today): Balances {
    const year = yearPeriod(yearOf(date));
    const days = this.days(year);
    const opening = this.openingOf(yearOf(date));
    const allowance = termOn(this.records.user, 'holidayDaysPerYear', year[1]) + (opening?.holidayDays ?? 0);
    const gained = sumOf(days, (day) => (day.date <= date ? day.flexitimeMinutes : 0));
    return {
      flexitimeMinutes: (opening?.flexitimeMinutes ?? 0) + gained,
      holidayDaysLeft: Math.round((allowance - sumOf(days, (day) => day.absences.holiday)) * 100) / 100,
    };
  }

  /** Whether last year left balances, and this year has no opening ones yet. */
  awaitsCarryOver(): boolean {
    const year = yearOf(this.today);
    const [first, last] = yearPeriod(year - 1);
    return this.firstDay <= last && first <= (this.records.user.leavingDate ?? last) && !this.openingOf(year);
  }

  private openingOf(year: number): TimeRecords['openings'][number] | undefined {
    return this.records.openings.find((opening) => opening.year === year);
  }

  private day(ms: number, absences: readonly AbsenceFacts[]): Day {
    const { user } = this.records;
    const date = toInstant(ms).slice(0, 10);
    const publicHoliday = this.holidayByDate.get(date);
    const weekend = new Date(ms).getUTCDay() % 6 === 0;
    const off = weekend || date < this.firstDay || date > (user.leavingDate ?? date);
    const figures = figuresOfDay({
      fullMinutes: (termOn(user, 'weeklyTargetHours', date) * 60) / WORKING_DAYS_A_WEEK,
      workingShare: off ? 0 : !publicHoliday ? 1 : publicHoliday.halfDay ? 0.5 : 0,
      workedMinutes: (this.workedMsByDate.get(date) ?? 0) / MINUTE_MS,
      absences: absences.filter(({ from, to }) => from <= date && date <= to),
    });
    const { targetMinutes, workedMinutes, differenceMinutes } = figures;
    const past = date < this.today;
    const counts = date >= this.firstDay && (past || (date === this.today && differenceMinutes > 0));
    return {
      date,
      ...figures,
      publicHoliday,
      flexitimeMinutes: counts ? differenceMinutes : 0,
      missing: past && targetMinutes > 0 && workedMinutes === 0 && Object.keys(figures.absences).length === 0,
    };
  }
}
