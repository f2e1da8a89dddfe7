import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@forestry/core/calendar/zone';
import type { Actor } from '@forestry/core/records/types';
import { LIMITS } from '@forestry/core/wire/limits';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Db, Tables } from '../storage/tables';

/** Who is calling, and the state of their company at that moment. */
export interface Session extends Pick<Tables['companies'], 'company' | 'version' | 'epoch' | 'past_epochs'> {
  actor: Actor;
  scope: number;
}

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

export const subscriptionInactive = (): Failure =>
  new Failure(403, 'subscription_inactive', "The company's subscription is not active");

export async function startSession({ db, now }: Storage, company: number, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: sha256(token), company, user_id: userId, used_at: now() })
    .execute();
  return token;
}

export async function authenticate({ db, now }: Storage, token: string): Promise<Session> {
  const hash = sha256(token);
  const row = await db
    .selectFrom('sessions as s')
    .innerJoin('accounts as a', (join) =>
      join.onRef('a.company', '=', 's.company').onRef('a.user_id', '=', 's.user_id'),
    )
    .innerJoin('companies as c', 'c.company', 's.company')
    .select(['s.user_id', 's.used_at', 'a.role', 'a.scope'])
    .select(['c.company', 'c.id', 'c.active', 'c.version', 'c.epoch', 'c.past_epochs'])
    .where('s.token_hash', '=', hash)
    .where('a.active', '=', 1)
    .executeTakeFirst();
  const idleMs = row ? now() - row.used_at : Infinity;
  if (!row || idleMs > LIMITS.sessionIdleDays * DAY_MS) throw new Failure(401, 'unauthorized', 'Sign in first');
  if (!row.active) throw subscriptionInactive();
  if (idleMs > HOUR_MS)
    await db.updateTable('sessions').set({ used_at: now() }).where('token_hash', '=', hash).execute();
  return { ...row, actor: { id: row.user_id, companyId: row.id, role: row.role } };
}

export async function endSession({ db }: Storage, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', sha256(token)).execute();
}

export async function endAllSessions(db: Db, company: number, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('company', '=', company).where('user_id', '=', userId).execute();
}
