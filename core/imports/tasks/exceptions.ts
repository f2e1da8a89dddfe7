import type { RepeatException } from '../../tasks/task';
import { readMoment } from '../tables/typed-date';

export const swissDate = (date: string): string => date.split('-').reverse().join('.');

/** `29.03.2027, 06.05.2027 > 07.05.2027`: the first date is called off, and the second is moved. */
export const exceptionsText = (exceptions: readonly RepeatException[]): string =>
  exceptions.map(({ date, movedTo }) => swissDate(date) + (movedTo ? ` > ${swissDate(movedTo)}` : '')).join(', ');

/** Reads what `exceptionsText` writes. Any other text gives `undefined`. */
export function readExceptions(text: string, timeZone: string): RepeatException[] | undefined {
  const exceptions: RepeatException[] = [];
  for (const entry of text.split(/[,\n]/)) {
    const [planned, moved] = entry.split('>').map((typed) => readMoment(typed, timeZone));
    if (typeof planned !== 'object' || typeof moved === 'string') return undefined;
    exceptions.push(moved ? { date: planned.date, movedTo: moved.date } : { date: planned.date });
  }
  return exceptions;
}
