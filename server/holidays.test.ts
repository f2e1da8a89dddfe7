import { expect, test } from 'vitest';
import { starterHolidays } from './holidays';

const daysOf = async (canton, year) =>
  (await starterHolidays(canton))
    .flatMap(([, { dates, halfDay }]) =>
      dates.filter((date) => date.startsWith(year)).map((date) => date.slice(5) + (halfDay ? ' half' : '')),
    )
    .sort();

test('without a canton, the list is the national one', async () => {
  expect(await daysOf(undefined, '2026')).toEqual([
    '01-01',
    '04-03',
    '04-06',
    '05-14',
    '05-25',
    '08-01',
    '12-25',
    '12-26',
  ]);
});

test('a canton brings its own days, half ones too', async () => {
  expect(await daysOf('SO', '2026')).toEqual(expect.arrayContaining(['05-01 half', '06-04']));
  expect(await daysOf('GE', '2019')).toEqual(expect.arrayContaining(['09-05', '12-31']));
});
