import { expect, test } from 'vitest';
import { simulate } from './simulate';

/** The seeds are spread over files, since the runner gives each file a process. */
export function testSeeds(first: number, count: number) {
  test.for(Array.from({ length: count }, (_, index) => first + index))('every guarantee holds for seed %i', (seed) =>
    expect(simulate(seed)).resolves.toBeUndefined(),
  );
}
