import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateIn, instantAt, monthIn, timeIn, toInstant } from '../calendar/zone';
import { checkLength, costOf, findOverlap, workedMs } from './span';

const ZONE = 'Europe/Zurich';
const at = (text) => instantAt(...text.split(' '), ZONE);
const span = (start, end, id = 'a') => ({ id, start: at(start), end: at(end) });

test('a duration is real elapsed time', () => {
  expect(workedMs(span('2026-03-29 01:49', '2026-03-29 03:15')) / 60_000).toBe(26);
  expect(workedMs(span('2026-10-24 22:00', '2026-10-25 06:00')) / 60_000).toBe(540);
});

test('an entry lasts more than nothing and at most 16 hours', () => {
  const codes = ['2026-05-04 06:00', '2026-05-04 22:00', '2026-05-04 22:01'].map(
    (end) => checkLength(span('2026-05-04 06:00', end))?.code,
  );
  expect(codes).toEqual(['end_before_start', undefined, 'time_too_long']);
});

test('entries may touch, and one never overlaps itself', () => {
  const morning = span('2026-05-04 08:00', '2026-05-04 12:00');
  const others = [
    span('2026-05-04 12:00', '2026-05-04 13:00', 'b'),
    morning,
    span('2026-05-04 11:59', '2026-05-04 13:00', 'c'),
  ];
  expect(others.map((other) => findOverlap(other, [morning])?.otherId)).toEqual([undefined, undefined, 'a']);
});

test('cost is rounded half up to the centime', () => {
  expect(costOf({ ...span('2026-05-04 08:00', '2026-05-04 08:05'), rate: 60 })).toBe(5);
  expect(costOf({ ...span('2026-05-04 08:00', '2026-05-04 08:30'), rate: 32.25 })).toBe(16.13);
});

test("days and months are those of the company's zone", () => {
  const agrees = (ms) => {
    const wall = new Date(ms).toLocaleString('sv', { timeZone: ZONE });
    expect([monthIn(toInstant(ms), ZONE), `${dateIn(ms, ZONE)} ${timeIn(ms, ZONE)}`]).toEqual([
      wall.slice(0, 7),
      wall.slice(0, 16),
    ]);
  };
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 200_000 }).map((n) => Date.UTC(2024, 0) + n * 900_000),
      agrees,
    ),
    { seed: 1, numRuns: 2000 },
  );
});
