import { expect, test } from 'vitest';
import { isUnusualSection, isUnusualStem } from './doubts';
import { currentNames } from './listed-name';
import { diameterClassOf, saleOf } from './sale';
import { looseVolume, stackedVolume } from './volume';

const stem = { species: 'Spruce', lengthM: 5, diametersCm: [41.9, 42.6] };
const barkPercent = [{ species: 'Spruce', percent: 12 }];

test.each([
  [{}, 0.7, '4'],
  [{ roundDown: true }, 0.66, '4'],
  [{ roundDown: true, barkPercent }, 0.58, '3b'],
  [{ barkPercent: [{ species: 'Oak', percent: 15 }] }, 0.7, '4'],
])('by the terms %j, 5 m with 41.9 and 42.6 cm is %f m³ in class %s', (terms, saleVolumeM3, diameterClass) => {
  expect(saleOf(stem, terms, currentNames([]))).toEqual({ saleVolumeM3, diameterClass });
});

test('a renamed species keeps its bark', () => {
  const names = currentNames([{ name: 'Rottanne', formerNames: ['Spruce'] }]);
  expect(saleOf({ ...stem, species: 'Rottanne' }, { roundDown: true, barkPercent }, names).saleVolumeM3).toBe(0.58);
});

test('diameter classes go in steps of 5 cm up to 40, and of 10 cm up to 80', () => {
  const classes = [9.9, 10, 15, 24.9, 25, 30, 39.9, 40, 50, 79.9, 80, 120].map(diameterClassOf);
  expect(classes.join(' ')).toBe('0 1a 1b 2a 2b 3a 3b 4 5 7 8 8');
});

test('a section has its Rm, and 1 m³ is 2.8 Srm', () => {
  expect([stackedVolume(4, 3, [1, 1.2, 1.1]), looseVolume(1)]).toEqual([13.2, 2.8]);
});

test('a wrong unit is unusual, and ordinary wood is not', () => {
  expect([isUnusualSection([400, 750], [1.2], 252_000), isUnusualStem(5, [0.4])]).toEqual([true, true]);
  expect([isUnusualSection([40, 4], [2.5], 280), isUnusualStem(21, [40])]).toEqual([false, false]);
});
