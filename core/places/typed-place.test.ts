import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceM } from './distance';
import { formatLatLon, formatLv95 } from './lv95';
import { readPlace } from './typed-place';

test.each([
  '2 700 000 / 1 100 000',
  '2 700 000 1 100 000',
  "2'700'000, 1'100'000",
  '2’700’000.25, 1’100’000.40',
  'LV95 2700000/1100000',
  'E 2700000 N 1100000',
  '1100000 2700000',
  '700 000 / 100 000',
  '700.000/100.000',
  '700000,100000',
  '46.04413, 8.73050',
  '46,04413 8,73050',
  '(46.04413,8.73050)',
  '46.04413 N, 8.73050 E',
  '8.73050° E 46.04413° N',
  'n 46.04413 o 8.73050',
  `46°02'38.87"N 8°43'49.79"E`,
  '46° 2′ 38.87″ N, 8° 43′ 49.79″ E',
  'N 46 02.648 E 008 43.830',
  "46°02.648' / 8°43.830'",
])('%s is the same place', (typed) => expect(formatLv95(readPlace(typed).point)).toBe('2 700 000 / 1 100 000'));

test.each([
  ['8.73050, 46.04413', 'swapped'],
  ['2 700 000 / 110 000', 'outsideGrid'],
  ['270 000 / 1 100 000', 'outsideGrid'],
  ['3 700 000 / 1 100 000', 'outsideGrid'],
  ['46,88', 'unreadable'],
  ['46.88350 N', 'unreadable'],
  ['2 700 000', 'unreadable'],
  [`46°72'N 8°43'E`, 'unreadable'],
  ['146.1, 8.7', 'unreadable'],
  ['1'.repeat(10_000), 'unreadable'],
])('%s is refused as %s', (typed, problem) => expect(readPlace(typed)).toEqual({ problem }));

test('whatever the app shows reads back to within a metre or two', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: between(45.9, 47.8), lon: between(6, 10.4) }), (point) => {
      for (const shown of [formatLv95(point), formatLatLon(point)])
        expect(distanceM(point, readPlace(shown).point)).toBeLessThan(2);
    }),
    { seed: 95 },
  );
});
