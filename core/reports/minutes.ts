import { MINUTE_MS } from '../calendar/zone';

/** Whole minutes that add up to the rounded total. Timers count seconds, so rounding each by itself would not. */
export function summableMinutes(exact: readonly number[]): number[] {
  const parts = exact.map((minutes) => Math.round(minutes * MINUTE_MS));
  // Halves go away from zero, as on the screens, and all the same way, so that whole minutes stay as they are.
  const sign = parts.reduce((sum, ms) => sum + ms, 0) < 0 ? -1 : 1;
  let [sumMs, given] = [0, 0];
  return parts.map((ms) => {
    sumMs += ms;
    const share = sign * Math.round((sign * sumMs) / MINUTE_MS) - given + 0;
    given += share;
    return share;
  });
}
