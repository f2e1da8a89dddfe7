import { expect, test } from 'vitest';
import { addUser } from '../accounts/accounts';
import { setSubscription } from '../accounts/companies';
import { seedCompany } from '../testing/company';
import { create, outcome, remove, testServer, update } from '../testing/test-server';

const PASSWORD = 'a long password';

async function withAccount() {
  const server = await testServer();
  const id = await addUser(
    server.storage,
    server.companyId,
    { name: 'Käthi', email: 'Kaethi@Example.ch', role: 'worker' },
    PASSWORD,
  );
  const signIn = (password, remoteAddress) =>
    server.app.inject({
      method: 'POST',
      url: '/auth/sign-in',
      remoteAddress,
      payload: { email: 'KAETHI@example.ch', password },
    });
  return { ...server, id, signIn };
}

test('a sign-in ends with sign-out, a new password or a deactivation', async () => {
  const { as, manager, worker, id, signIn } = await withAccount();
  const reply = (await signIn(PASSWORD)).json();
  expect(reply).toMatchObject({
    user: { id, role: 'worker', weeklyTargetHours: 42 },
    subscription: { active: true },
  });
  expect(
    (await as(reply).call('POST', '/auth/sign-out', { headers: { 'content-type': 'application/json' } })).statusCode,
  ).toBe(204);
  expect(outcome(await as(reply).call('GET', '/sync'))).toEqual([401, 'unauthorized']);

  const second = as((await signIn(PASSWORD)).json());
  const reset = (user) => as(user).call('POST', `/users/${id}/password`, { payload: { password: 'another password' } });
  expect(outcome(await reset(worker))).toEqual([403, 'forbidden']);
  await reset(manager);
  expect((await second.call('GET', '/sync')).statusCode).toBe(401);

  const third = as((await signIn('another password')).json());
  await as(manager).push([update('user', id, { active: false }), update('user', id, { active: true })]);
  await as(manager).send(update('user', id, { active: false }));
  expect([(await third.call('GET', '/sync')).statusCode, (await signIn('another password')).statusCode]).toEqual([
    403, 401,
  ]);
});

test('ten failed sign-ins shut that address out for 15 minutes', async () => {
  const { signIn, clock } = await withAccount();
  const statuses = async (password, length) =>
    (await Promise.all(Array.from({ length }, () => signIn(password)))).map(({ statusCode }) => statusCode).sort();
  expect(await statuses(PASSWORD, 12)).toEqual(Array(12).fill(200));
  expect(await statuses('wrong', 10)).toEqual(Array(10).fill(401));
  expect(await statuses('wrong', 20)).toEqual(Array(20).fill(429));
  expect([(await signIn(PASSWORD)).statusCode, (await signIn(PASSWORD, '127.0.0.2')).statusCode]).toEqual([429, 200]);
  clock.shiftMs = 15 * 60_000;
  expect((await signIn(PASSWORD)).statusCode).toBe(200);
});

test('a new password lifts the lock on signing in', async () => {
  const { signIn, as, manager, id } = await withAccount();
  await Promise.all(Array.from({ length: 10 }, () => signIn('wrong')));
  expect((await signIn(PASSWORD)).statusCode).toBe(429);
  await as(manager).call('POST', `/users/${id}/password`, { payload: { password: 'another password' } });
  expect((await signIn('another password')).statusCode).toBe(200);
});

test('an inactive subscription answers 403 to all but sign-out', async () => {
  const { as, storage, companyId, worker, signIn } = await withAccount();
  await setSubscription(storage, companyId, false);
  const { call } = as(worker);
  for (const reply of [
    await signIn(PASSWORD),
    await call('GET', '/sync'),
    await call('POST', '/outbox'),
    await call('POST', '/media'),
  ]) {
    expect(outcome(reply)).toEqual([403, 'subscription_inactive']);
  }
  expect((await call('POST', '/auth/sign-out')).statusCode).toBe(204);
});

test('an e-mail is unique on the server, and a company keeps a manager', async () => {
  const { as, storage, manager } = await testServer();
  const other = await seedCompany(storage, 'other.ch');
  expect(
    await as(manager).push([
      create('user', { name: 'Twin', role: 'worker', email: other.worker.email.toUpperCase() }),
      update('user', manager.id, { role: 'worker' }),
      remove('user', manager.id),
    ]),
  ).toMatchObject([{ code: 'email_taken' }, { code: 'last_manager' }, { code: 'forbidden' }]);
});

test('a manager sets no password in another company', async () => {
  const { as, storage, id, signIn } = await withAccount();
  const { call } = as((await seedCompany(storage, 'other.ch')).manager);
  const reply = await call('POST', `/users/${id}/password`, { payload: { password: 'another password' } });
  expect([outcome(reply), (await signIn(PASSWORD)).statusCode]).toEqual([[404, 'not_found'], 200]);
});
