import { randomBytes } from 'node:crypto';
import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import type { Canton } from '@forestry/core/company/company';
import { starterRecords } from '@forestry/core/company/starters';
import { name as companyName } from '@forestry/core/records/fields';
import type { Input } from '@forestry/core/records/types';
import { createItem } from '@forestry/core/wire/create-item';
import { LIMITS } from '@forestry/core/wire/limits';
import { newPassword, type SignInReply } from '@forestry/core/wire/messages';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { Failure } from '../failure';
import { starterHolidays } from '../holidays';
import type { Storage } from '../storage/storage';
import type { Db, Tables } from '../storage/tables';
import { applyAll, serverActor, writeCompany, writeWithin, type Writer } from '../sync/write';
import { checkGuess, type Guess } from './attempts';
import { hashPassword } from './passwords';
import { endAllSessions, startSession, subscriptionInactive } from './sessions';

export const newEpoch = (): string => randomBytes(6).toString('hex');

export interface NewCompany {
  name: string;
  canton?: Canton;
  sample?: boolean;
}

export async function addCompany(storage: Storage, details: NewCompany): Promise<string> {
  const name = companyName.safeParse(details.name).data;
  if (!name) throw new Failure(400, 'invalid', `A company's name has 1 to ${LIMITS.textLength} characters`);
  const id = newId();
  const starters = [...starterRecords(details.canton), ...(await starterHolidays(details.canton))];
  await storage.db.transaction().execute(async (transaction) => {
    const { company } = await transaction
      .insertInto('companies')
      .values({
        company: sql<number>`(select coalesce(max(company), 0) + 1 from companies)`,
        id,
        time_zone: DEFAULT_TIME_ZONE,
        active: 1,
        version: 0,
        epoch: newEpoch(),
        past_epochs: '{}',
      })
      .returning('company')
      .executeTakeFirstOrThrow();
    await writeWithin(transaction, storage, { company, actor: serverActor(id) }, async (ledger) => {
      await ledger.put('company', id, { ...details, name, timeZone: DEFAULT_TIME_ZONE });
      await applyAll(
        starters.map(([entity, values]) => createItem(entity, values)),
        ledger,
      );
    });
  });
  return id;
}

/** The server itself, as a writer of that company. */
export async function findCompany({ db }: Storage, id: string): Promise<Writer> {
  const row = await db.selectFrom('companies').select('company').where('id', '=', id).executeTakeFirst();
  if (!row) throw new Failure(404, 'not_found', `There is no company with the id ${id}`);
  return { company: row.company, actor: serverActor(id) };
}

export async function setSubscription(storage: Storage, companyId: string, active: boolean): Promise<void> {
  await writeCompany(storage, await findCompany(storage, companyId), (_ledger, transaction) =>
    transaction
      .updateTable('companies')
      .set({ active: Number(active) })
      .where('id', '=', companyId)
      .execute(),
  );
}

async function hashNewPassword(password: string): Promise<string> {
  if (newPassword.safeParse(password).success) return hashPassword(password);
  throw new Failure(400, 'invalid', `A password has ${LIMITS.passwordMinLength} to 1000 characters`);
}

/** Without a password the person cannot sign in until one is set. */
export async function addUser(
  storage: Storage,
  companyId: string,
  user: Input<'user'>,
  password?: string,
): Promise<string> {
  const writer = await findCompany(storage, companyId);
  const hash = password === undefined ? undefined : await hashNewPassword(password);
  const item = createItem('user', user);
  await storage.db.transaction().execute(async (transaction) => {
    await writeWithin(transaction, storage, writer, (ledger) => applyAll([item], ledger));
    if (hash) await storeHash(transaction, writer.company, item.recordId, hash);
  });
  storage.wakeUps.wake(writer.company);
  return item.recordId;
}

async function storeHash(db: Db, company: number, userId: string, hash: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('accounts')
    .set({ password_hash: hash })
    .where((where) => where.and({ company, user_id: userId }))
    .executeTakeFirst();
  if (!numUpdatedRows) throw new Failure(404, 'not_found', 'There is no such user');
}

/** A new password ends all of that person's sign-ins, which is how a lost phone is shut out. */
export async function setPassword(storage: Storage, company: number, userId: string, password: string): Promise<void> {
  const hash = await hashNewPassword(password);
  await storage.db.transaction().execute(async (transaction) => {
    await storeHash(transaction, company, userId, hash);
    await endAllSessions(transaction, company, userId);
  });
}

const plainEmail = (email: string): string => email.trim().toLowerCase();

async function findAccount({ db }: Storage, email: string): Promise<Tables['accounts'] | undefined> {
  if (email.includes('\0')) return undefined;
  return db.selectFrom('accounts').selectAll().where('email', '=', plainEmail(email)).executeTakeFirst();
}

export async function requireAccount(storage: Storage, email: string): Promise<Tables['accounts']> {
  const account = await findAccount(storage, email);
  if (!account) throw new Failure(404, 'not_found', `There is no account for ${email}`);
  return account;
}

export async function signIn(storage: Storage, guess: Guess): Promise<SignInReply> {
  const hash = (await findAccount(storage, guess.account))?.password_hash;
  const right = await checkGuess(storage, { ...guess, account: plainEmail(guess.account) }, hash);
  // The password may have been replaced, or the person deactivated, while the guess waited for its turn.
  const account = right ? await findAccount(storage, guess.account) : undefined;
  if (!account?.active || account.password_hash !== hash) {
    throw new Failure(401, 'invalid_credentials', 'The e-mail or the password is wrong');
  }
  const { company, user_id: id } = account;
  const { active, epoch, body } = await storage.db
    .selectFrom('companies as c')
    .innerJoin('records as r', 'r.company', 'c.company')
    .select(['c.active', 'c.epoch', 'r.body'])
    .where((where) => where.and({ 'c.company': company, 'r.entity': 'user', 'r.id': id }))
    .executeTakeFirstOrThrow();
  if (!active) throw subscriptionInactive();
  const token = await startSession(storage, company, id);
  return { token, user: JSON.parse(body), subscription: { active: true }, epoch };
}
