import { randomInt } from 'node:crypto';
import type { Db } from '../storage/tables';

const SECOND_US = 1_000_000;
const LONGEST_LEAP_US = 10_000;

/**
 * A version is a microsecond of the server's clock. If that clock has been set back, versions leap on by chance
 * amounts, since counting on by one would issue the very versions again that a restore has lost.
 */
export function firstVersionAfter(last: number, now: number): number {
  const clockIsBehind = last - now * 1000 > SECOND_US;
  return clockIsBehind ? last + randomInt(1, LONGEST_LEAP_US) : Math.max(now * 1000, last + 1);
}

/** The highest version in the company's history that is no higher than this one. */
export async function lastIssuedUpTo(db: Db, company: number, version: number): Promise<number> {
  const commits = db.selectFrom('commits').selectAll().where('company', '=', company).limit(1);
  const next = await commits.where('last_version', '>=', version).orderBy('last_version').executeTakeFirst();
  if (next && next.first_version <= version) return version;
  const last = await commits.where('last_version', '<', version).orderBy('last_version', 'desc').executeTakeFirst();
  return last?.last_version ?? 0;
}
