import type { Amount } from './report';
import { wholeMinutes } from '../time/minutes';
import type { Format } from '../locales/format';

/** People read `8:15`. A spreadsheet gets 8.25, which it can add up and multiply. */
export const duration = (format: Format, minutes: number, signed?: boolean): Amount => ({
  text: format.minutes(minutes, signed),
  value: Number((wholeMinutes(minutes) / 60).toFixed(4)),
});

export const hundredths = (format: Format, value: number): Amount => ({ text: format.number(value, 2, 2), value });

export const days = (format: Format, value: number): Amount => ({ text: format.number(value), value });
