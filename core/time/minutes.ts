import { readNumber } from '../numbers/typed-number';

/** Rounds a half away from zero, so that a surplus and a shortfall of the same size read the same. */
export const wholeMinutes = (minutes: number): number => Math.sign(minutes) * Math.round(Math.abs(minutes)) + 0;

/** `-1:05` for −65 minutes. */
export function hoursAndMinutes(minutes: number): string {
  const whole = wholeMinutes(minutes);
  const size = Math.abs(whole);
  return `${whole < 0 ? '-' : ''}${Math.floor(size / 60)}:${String(size % 60).padStart(2, '0')}`;
}

/** Reads `-12:30`, or hours as a number such as `12,5`. It is `NaN` for anything else. */
export function readMinutes(typed: string): number {
  const text = typed.trim().replace('−', '-');
  const [, sign, hours, minutes] = /^([+-]?)(\d+):([0-5]\d)$/.exec(text) ?? [];
  if (!hours) return wholeMinutes((readNumber(text) ?? 0) * 60);
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) + 0;
}
