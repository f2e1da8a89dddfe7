import { MINUTE_MS } from '../calendar/zone';

/** Whole minutes that add up to the rounded total. Timers count seconds, so rounding each by itself would not. */
export function summableMinutes(exact: readonly number[]): number[] {
  let [sumMs, given] = [0, 0];
  return exact.map((minutes) => {
    sumMs += Math.round(minutes * MINUTE_MS);
    const share = Math.round(sumMs / MINUTE_MS) - given;
    given += share;
    return share;
  });
}
