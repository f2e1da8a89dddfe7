import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { plusDays } from '../calendar/dates';
import { dateIn } from '../calendar/zone';
import { dueGroupOf, quickDates } from './due';
import { planReminders } from './reminders';
import { firstDue, nextDue } from './repeat';
import { choiceOf, isRescheduled, ruleFor } from './repeat-choice';
import { FREQUENCIES, isRule, WEEKDAYS } from './rule';

const ZURICH = 'Europe/Zurich';
const SEEDED = { seed: 5, numRuns: 60 };
const anyDate = fc.nat(3000).map((days) => plusDays('2024-01-01', days));

/** The dates that follow when each occurrence is finished on its day. */
function series(repeat, dueDate, most = 4, more = {}) {
  const dates = [];
  let task = { repeat, dueDate, ...more };
  for (let next; dates.length < most && (next = nextDue(task, task.dueDate, ZURICH));) {
    dates.push(next.date);
    task = { ...task, ...next, dueDate: next.date };
  }
  return dates;
}

describe.each([
  [ZURICH, -60],
  ['America/Los_Angeles', 480],
  ['Pacific/Kiritimati', -840],
])('on a device in %s', (zone, offset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', zone);
    expect(new Date('2027-01-15').getTimezoneOffset()).toBe(offset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test('a due date is overdue from the next day of the company', () => {
    const at = (instant) => dueGroupOf({ dueDate: '2027-06-14' }, dateIn(instant, ZURICH));
    const instants = ['2027-06-13T21:59Z', '2027-06-13T22:00Z', '2027-06-14T21:59Z', '2027-06-14T22:00Z'];
    expect(instants.map(at)).toEqual(['upcoming', 'today', 'today', 'overdue']);
  });

  test('a monthly task takes the last day of a short month, and goes back to its own day', () => {
    expect(series('FREQ=MONTHLY', '2027-01-30', 3)).toEqual(['2027-02-28', '2027-03-30', '2027-04-30']);
    expect(series('FREQ=MONTHLY', '2027-12-31')).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
    expect(series('FREQ=YEARLY', '2028-02-29')).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
  });

  test('a weekly task stays at 07:00 after the clock change', () => {
    const dates = ['2027-03-22', ...series('FREQ=WEEKLY', '2027-03-22', 1)];
    const tasks = dates.map((dueDate) => ({ id: dueDate, title: 'Check', dueDate, dueTime: '07:00' }));
    expect(planReminders(tasks, 0, ZURICH).map(({ at }) => at)).toEqual([
      '2027-03-22T06:00:00.000Z',
      '2027-03-29T05:00:00.000Z',
    ]);
  });

  test('a daily task done on 27 March is next due on the 28th, however late it was', () => {
    for (const dueDate of ['2027-03-27', '2027-03-20', '2018-04-17', null])
      expect(nextDue({ repeat: 'FREQ=DAILY', dueDate }, '2027-03-27', ZURICH).date).toBe('2027-03-28');
  });

  test('30 days after completion on 10 May is 9 June, whether that was early or late', () => {
    for (const dueDate of ['2027-05-01', '2027-07-01']) {
      const task = { repeat: 'FREQ=DAILY;INTERVAL=30', repeatFromCompletion: true, dueDate };
      expect(nextDue(task, '2027-05-10', ZURICH).date).toBe('2027-06-09');
    }
  });

  test('next week is its Monday', () => {
    const nextWeek = (today) => Object.fromEntries(quickDates(today)).nextWeek;
    expect(['2027-03-22', '2027-03-28'].map(nextWeek)).toEqual(['2027-03-29', '2027-03-29']);
  });
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,FR', '2027-01-04', ['2027-01-08', '2027-01-18', '2027-01-22', '2027-02-01']],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-29', ['2027-02-26', '2027-03-26', '2027-04-30', '2027-05-28']],
  ['FREQ=DAILY;COUNT=3', '2027-01-04', ['2027-01-05', '2027-01-06']],
  ['FREQ=DAILY;UNTIL=20270106', '2027-01-04', ['2027-01-05', '2027-01-06']],
  ['FREQ=DAILY;UNTIL=20270106T130000Z', '2027-01-04', ['2027-01-05', '2027-01-06']],
  ['FREQ=DAILY;UNTIL=20270106T125959Z', '2027-01-04', ['2027-01-05']],
  ['FREQ=DAILY;BYHOUR=8,20;COUNT=2', '2027-01-04', ['2027-01-05']],
  ['FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30', '2027-01-04', []],
])('%s at 14:00 from %s', (rule, start, dates) => {
  expect(series(rule, start, 4, { dueTime: '14:00' })).toEqual(dates);
});

test('a weekly task keeps its weekday in every year up to 2099', () => {
  for (let year = 2020; year < 2099; year++) {
    const start = `${year}-02-20`;
    expect(series('FREQ=WEEKLY;BYDAY=MO', start, 3).map((date) => new Date(date).getUTCDay())).toEqual([1, 1, 1]);
    expect(series('FREQ=DAILY;INTERVAL=999', start, 1)).toEqual([plusDays(start, 999)].filter((date) => date < '2100'));
  }
});

test('a task that was due in the year 27 goes on from its tick', () => {
  expect(nextDue({ repeat: 'FREQ=WEEKLY', dueDate: '0027-01-01' }, '2027-03-01', ZURICH).date).toBe('2027-03-08');
});

test('a rule that cannot be followed is refused', () => {
  const bad = [
    '',
    'weekly',
    'FREQ=HOURLY',
    'INTERVAL=2',
    'FREQ=DAILY;INTERVAL=0',
    'FREQ=WEEKLY;BYDAY=XX',
    'FREQ=DAILY;',
  ];
  expect(bad.filter(isRule)).toEqual([]);
});

test('the form keeps what it cannot show of an imported rule', () => {
  const rule = 'FREQ=MONTHLY;UNTIL=20271231T225959Z;INTERVAL=1;BYDAY=-1FR';
  const choice = choiceOf(rule, ZURICH);
  expect([choice.until, ruleFor(choice, rule, ZURICH)]).toEqual(['2027-12-31', rule]);
  expect(ruleFor({ ...choice, frequency: 'DAILY' }, rule, ZURICH)).toBe('FREQ=DAILY;UNTIL=20271231');
});

test('any choice gives a rule that reads back, and a next date after both the due date and the tick', () => {
  const choices = fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    interval: fc.integer({ min: 1, max: 12 }),
    weekdays: fc.subarray([...WEEKDAYS]),
  });
  const property = fc.property(choices, anyDate, anyDate, (chosen, dueDate, doneOn) => {
    const choice = {
      ...chosen,
      weekdays: chosen.frequency === 'WEEKLY' ? chosen.weekdays : [],
      until: null,
      count: null,
    };
    const repeat = ruleFor(choice, null, ZURICH);
    expect([isRule(repeat), choiceOf(repeat, ZURICH)]).toEqual([true, choice]);
    const { date } = nextDue({ repeat, dueDate }, doneOn, ZURICH);
    expect(date > dueDate && date > doneOn).toBe(true);
  });
  fc.assert(property, SEEDED);
});

test('reminders are the next 64 instants, each with all of its tasks', () => {
  const tasks = Array.from({ length: 200 }, (_, n) => ({
    id: `${n}`,
    title: 'Check',
    dueDate: plusDays('2027-01-01', n >> 1),
  }));
  const planned = planReminders(
    [{ id: 'undated', title: 'Some day' }, ...tasks.reverse()],
    Date.parse('2027-01-02T06:00Z'),
    ZURICH,
  );
  expect(planned).toHaveLength(64);
  expect(planned[0]).toMatchObject({ at: '2027-01-03T06:00:00.000Z', tasks: [{ id: '5' }, { id: '4' }] });
});

test.each([
  ['FREQ=WEEKLY;BYDAY=FR', '2027-01-06', '2027-01-08'],
  ['FREQ=WEEKLY;BYDAY=FR', '2027-01-08', '2027-01-08'],
  ['FREQ=WEEKLY;INTERVAL=4;BYDAY=FR', '2027-01-09', '2027-01-15'],
  ['FREQ=MONTHLY;BYDAY=-1FR', '2027-01-06', '2027-01-29'],
  ['FREQ=MONTHLY', '2027-01-31', '2027-01-31'],
])('%s, made on %s, is first due on %s', (rule, madeOn, date) => {
  expect(firstDue(rule, madeOn)).toBe(date);
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=3;BYDAY=TH', '2027-01-11', '2027-02-04'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TH', '2027-01-10', '2027-01-21'],
  ['FREQ=WEEKLY;BYDAY=TH', '2027-01-05', '2027-01-14'],
  ['FREQ=MONTHLY;INTERVAL=3;BYMONTHDAY=7', '2027-02-02', '2027-05-07'],
])('%s from completion, due on 7 January and done on %s, is next due on %s', (repeat, doneOn, date) => {
  expect(nextDue({ repeat, repeatFromCompletion: true, dueDate: '2027-01-07' }, doneOn, ZURICH).date).toBe(date);
});

test('a new end keeps the schedule, and a new date or rhythm starts it anew', () => {
  const before = { dueDate: '2027-02-28', repeat: 'FREQ=MONTHLY' };
  const edits = [
    { repeat: 'FREQ=MONTHLY;UNTIL=20271231' },
    { repeat: 'FREQ=MONTHLY;COUNT=4' },
    { repeat: 'FREQ=WEEKLY' },
    { dueDate: '2027-02-27' },
  ];
  expect(edits.map((edit) => isRescheduled(before, { ...before, ...edit }))).toEqual([false, false, true, true]);
});
