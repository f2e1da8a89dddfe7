import { date } from '@forestry/core/records/fields';

/** In the browser a screen's parameters are part of its address, which anyone can mistype. */
export const dateParam = (given: string | undefined): string | undefined =>
  date.regex(/^[12]/).safeParse(given).success ? given : undefined;
