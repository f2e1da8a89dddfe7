import type { Input } from '@forestry/core/records/types';
import { createItem } from '@forestry/core/wire/create-item';
import { LIMITS } from '@forestry/core/wire/limits';
import { newPassword, type SignInReply } from '@forestry/core/wire/messages';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Db, Tables } from '../storage/tables';
import { applyAll, writeWithin } from '../sync/write';
import { checkGuess, forgetGuesses, type Guess } from './attempts';
import { findCompany } from './companies';
import { hashPassword } from './passwords';
import { endAllSessions, startSession, subscriptionInactive } from './sessions';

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
  const caller = await findCompany(storage, companyId);
  const hash = password === undefined ? undefined : await hashNewPassword(password);
  const item = createItem('user', user);
  await storage.db.transaction().execute(async (transaction) => {
    await writeWithin(transaction, storage, caller, (ledger) => applyAll([item], ledger));
    if (hash) await storeHash(transaction, caller.company, item.recordId, hash);
  });
  storage.wakeUps.wake(caller.company);
  return item.recordId;
}

async function storeHash(db: Db, company: number, userId: string, hash: string): Promise<void> {
  const account = await db
    .updateTable('accounts')
    .set({ password_hash: hash })
    .where((where) => where.and({ company, user_id: userId }))
    .returning('email')
    .executeTakeFirst();
  if (!account) throw new Failure(404, 'not_found', 'There is no such user');
  await forgetGuesses(db, account.email ?? userId);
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
  const guessed = await findAccount(storage, guess.account);
  const right = await checkGuess(storage, { ...guess, account: plainEmail(guess.account) }, guessed);
  // The password may have been replaced, or the person deactivated, while the guess waited for its turn.
  const account = right ? await findAccount(storage, guess.account) : undefined;
  if (!account?.active || account.password_hash !== guessed?.password_hash) {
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
