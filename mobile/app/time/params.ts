import { isDate } from '@forestry/core/records/fields';
import { Complaint, problems } from '@/locales/problems';

/** In the browser a screen's parameters are part of its address, which anyone can mistype. */
export const dateParam = (given: string | undefined): string | undefined => (isDate(given) ? given : undefined);

/** A year from a form's field, which is refused there if it is none. */
export function typedYear(typed: unknown, field: string): number {
  if (!dateParam(`${typed}-01-01`)) throw new Complaint(problems.invalid, field);
  return Number(typed);
}
