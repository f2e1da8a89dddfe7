import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../api/api';
import { Pace } from './pace';

const KB = 1024;

/** Sends `total` bytes over a link that is up and down in turn. Returns the time that it was up for, and the bytes wasted. */
async function carry({ bytesAMs, roundTripMs, upMs, downMs = 20_000, total, first = 64 * KB }) {
  let [now, wasted, upTime] = [0, 0, 0];
  const pace = new Pace({ now: () => now }, { first, least: KB, most: 4096 * KB, shortestMs: 2400 });
  async function transfer(bytes) {
    // No two spells in a row are equally long.
    const spell = Math.floor(now / (upMs + downMs));
    const leftMs = upMs + 500 * ((spell % 5) - 2) - (now % (upMs + downMs));
    const needsMs = roundTripMs + bytes / bytesAMs;
    const tookMs = Math.max(0, Math.min(needsMs, leftMs));
    now += tookMs;
    upTime += tookMs;
    if (needsMs <= leftMs) return bytes;
    wasted += Math.min(bytes, tookMs * bytesAMs);
    throw new ApiError('network');
  }
  for (let left = total; left > 0;) {
    const bytes = Math.min(left, pace.size);
    left -= await pace
      .time(
        () => transfer(bytes),
        (sent) => sent,
      )
      .catch(() => ((now += 750), 0));
  }
  return { slowness: upTime / (total / bytesAMs), wasted: wasted / total };
}

test('on a steady link little time goes to waiting, whatever its speed and delay', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 2, max: 400 }),
      fc.integer({ min: 20, max: 1000 }),
      async (bytesAMs, roundTripMs) => {
        const { slowness } = await carry({ bytesAMs, roundTripMs, upMs: 1e9, total: bytesAMs * 600_000 });
        expect(slowness).toBeLessThan(1.2);
      },
    ),
    { seed: 25 },
  ));

test('with gaps it takes under twice the time, and under a quarter is wasted, even after a fast link', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 5, max: 200 }),
      fc.integer({ min: 10_000, max: 60_000 }),
      fc.constantFrom(64 * KB, 4096 * KB),
      async (bytesAMs, upMs, first) => {
        const { slowness, wasted } = await carry({
          bytesAMs,
          roundTripMs: 600,
          upMs,
          first,
          total: bytesAMs * upMs * 40,
        });
        expect(slowness).toBeLessThan(2);
        expect(wasted).toBeLessThan(0.25);
      },
    ),
    { seed: 25 },
  ));
