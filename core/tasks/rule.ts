export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];
export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export const MAX_INTERVAL = 999;
export const MAX_COUNT = 9999;

/** An RRULE's parts by name, as they are written. */
export type RuleParts = Partial<Record<string, string>>;

const DAY = `(${WEEKDAYS.join('|')})`;
const list = (item: string): RegExp => new RegExp(`^(${item})(,(${item}))*$`);
const WEEK_NUMBER = '[+-]?([1-9]|[1-4]\\d|5[0-3])';
const DAY_NUMBER = '[+-]?([1-9]\\d?|[12]\\d\\d|3[0-5]\\d|36[0-6])';

/** Tasks repeat by the day, so the parts for hours and less are allowed but have no effect. */
const PARTS = new Map<string, RegExp>([
  ['FREQ', new RegExp(`^(${FREQUENCIES.join('|')})$`)],
  ['INTERVAL', /^[1-9]\d{0,2}$/],
  ['COUNT', /^[1-9]\d{0,3}$/],
  ['UNTIL', /^\d{4}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])(T\d{6}Z?)?$/],
  ['WKST', new RegExp(`^${DAY}$`)],
  ['BYDAY', list(`(${WEEK_NUMBER})?${DAY}`)],
  ['BYMONTHDAY', list('[+-]?([1-9]|[12]\\d|3[01])')],
  ['BYMONTH', list('[1-9]|1[0-2]')],
  ['BYWEEKNO', list(WEEK_NUMBER)],
  ['BYYEARDAY', list(DAY_NUMBER)],
  ['BYSETPOS', list(DAY_NUMBER)],
  ['BYHOUR', list('\\d\\d?')],
  ['BYMINUTE', list('\\d\\d?')],
  ['BYSECOND', list('\\d\\d?')],
]);

export const partsOf = (rule: string): RuleParts => Object.fromEntries(rule.split(';').map((part) => part.split('=')));

export const ruleOf = (parts: RuleParts): string =>
  Object.entries(parts)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(';');

/** Whether the rule says on which days it falls. Any other takes the day from its start. */
export const namesDays = ({ BYDAY, BYMONTHDAY, BYYEARDAY, BYWEEKNO }: RuleParts): boolean =>
  !!(BYDAY || BYMONTHDAY || BYYEARDAY || BYWEEKNO);

/** The rule with that many more times, or fewer. One with no number of times stays as it is. */
export function withMoreTimes(rule: string, more: number): string {
  const parts = partsOf(rule);
  return parts.COUNT ? ruleOf({ ...parts, COUNT: String(Math.min(Number(parts.COUNT) + more, MAX_COUNT)) }) : rule;
}

/** Whether it is an RRULE that repeats daily or less often. */
export function isRule(rule: string): boolean {
  const parts = partsOf(rule);
  return 'FREQ' in parts && Object.entries(parts).every(([name, value]) => PARTS.get(name)?.test(value ?? ''));
}
