import { z } from 'zod';
import { LIMITS } from '../wire/limits';

/** No control characters, no lone surrogates and no `|`: ids are stored in text columns and in lists. */
const ID_PATTERN = /^[^\u0000-\u001f|\ud800-\udfff]+$/u;
/** A browser takes a year typed as 27 for the year 0027. */
const PLAUSIBLE_YEAR = /^(19|2\d)/;
const CANONICAL_INSTANT_LENGTH = '2027-01-01T00:00:00.000Z'.length;

export const isId = (value: unknown): value is string =>
  typeof value === 'string' && value.length <= LIMITS.idLength && ID_PATTERN.test(value);

export const id = z.string().max(LIMITS.idLength).regex(ID_PATTERN);
export const text = z.string().max(LIMITS.textLength);
export const name = text.trim().min(1);
export const date = z.iso.date().regex(PLAUSIBLE_YEAR);
export const isDate = (value: unknown): boolean => date.safeParse(value).success;
export const timeOfDay = z.iso.time({ precision: -1 });
export const yearMonth = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .regex(PLAUSIBLE_YEAR);
export const francs = z.number().min(0).max(1e9);
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const fileKey = z.string().regex(/^[0-9a-f]{64}$/);

/** Kept in UTC with milliseconds, so that instants compare and sort as text. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .regex(PLAUSIBLE_YEAR)
  .overwrite((value) =>
    value.length === CANONICAL_INSTANT_LENGTH && value.endsWith('Z') ? value : new Date(value).toISOString(),
  );

/** Its characters are limited as a whole too, since every verdict and conflict can carry the record. */
export const listOf = <T extends z.ZodType>(item: T): z.ZodArray<T> =>
  z
    .array(item)
    .max(LIMITS.listLength)
    .check(({ value, issues }) => {
      const maximum = LIMITS.listCharacters;
      if (JSON.stringify(value).length > maximum)
        issues.push({ code: 'too_big', origin: 'string', maximum, input: value });
    });
