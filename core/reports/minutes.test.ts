import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summableMinutes } from './minutes';

test('whole minutes add up to the rounded total, and none is more than a minute off', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(57_600)), (seconds) => {
      const minutes = summableMinutes(seconds.map((value) => value / 60));
      const sum = (values) => values.reduce((total, value) => total + value, 0);
      expect(sum(minutes)).toBe(Math.round(sum(seconds) / 60));
      minutes.forEach((whole, index) => expect(Math.abs(whole - seconds[index] / 60)).toBeLessThan(1));
    }),
    { seed: 1 },
  );
});

test('a whole number of minutes is left as it is, and so is a shortfall', () => {
  expect(summableMinutes([0.5, 240, -480, 0, 0.5])).toEqual([0, 240, -480, 0, 1]);
});

test('half a minute short rounds as it does on the screens', () => {
  expect(summableMinutes([-247.5])).toEqual([-248]);
});
