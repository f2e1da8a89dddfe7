import { foldName } from '../search/fold';
import type { AddressValues } from './address';

/** A person's family name comes first, if it is known and still a part of the name. */
export function sortNameOf({ kind, name, familyName }: AddressValues): string {
  const at = familyName && kind !== 'organisation' ? name.lastIndexOf(familyName) : -1;
  return at > 0 ? `${name.slice(at)} ${name.slice(0, at).trim()}` : name;
}

/** The letter that a name is listed under. Ä goes with A, and whatever starts with no Latin letter with #. */
export function sectionOf(name: string): string {
  const first = foldName(name).charAt(0);
  return /[a-z]/.test(first) ? first.toUpperCase() : '#';
}
