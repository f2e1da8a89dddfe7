import { expect, test } from 'vitest';
import { directionTo } from './direction';
import { gatherInView } from './gather';
import { tileAt, tilesAround } from './tiles';

const BERN = { lat: 46.9511, lon: 7.4386 };

test('tiles are numbered as on the web, and those of two neighbours are listed once', () => {
  expect(tileAt(BERN, 10)).toEqual({ z: 10, x: 533, y: 360 });
  expect(tilesAround([BERN, { ...BERN, lat: 46.9512 }], 16)).toHaveLength(25);
  expect(tilesAround([BERN], 16, { south: 46, west: 8, north: 47, east: 9 })).toEqual([]);
});

test('a direction allows for the shorter degrees of longitude', () => {
  const towards = (north, east) => directionTo(BERN, { lat: BERN.lat + north, lon: BERN.lon + east });
  expect([towards(0.01, 0.005), towards(0.01, 0.01), towards(-0.01, -0.001), towards(0, -0.01)]).toEqual([
    'north',
    'northEast',
    'south',
    'west',
  ]);
});

test('2,000 points in view make few groups and none is lost, and those far away are left out', () => {
  const points = Array.from({ length: 2000 }, (_, n) => ({ lat: 46.9 + (n % 50) / 1000, lon: 7.4 + n / 40_000 }));
  const groups = gatherInView([...points, { lat: 46, lon: 9 }], { south: 46.9, west: 7.4, north: 46.95, east: 7.45 });
  expect(groups.length).toBeLessThan(100);
  expect(groups.flat()).toHaveLength(2000);
});
