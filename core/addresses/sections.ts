import { foldName } from '../search/fold';

/** The letter that a name is listed under. Ä goes with A, and whatever starts with no Latin letter with #. */
export function sectionOf(name: string): string {
  const first = foldName(name).charAt(0);
  return /[a-z]/.test(first) ? first.toUpperCase() : '#';
}
