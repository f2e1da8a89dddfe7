import { gzipSync } from 'node:zlib';
import { ENTITIES } from '@forestry/core/records/registry';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addUser, setSubscription } from '../accounts/accounts';
import { seedCompany } from '../testing/company';
import { create, multipart, remove, testServer, update } from '../testing/test-server';

const PASSWORD = 'a long password';
const statusOf = (reply) => [reply.statusCode, reply.json().code];

describe('accounts', () => {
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
    expect(statusOf(await as(reply).call('GET', '/sync'))).toEqual([401, 'unauthorized']);

    const second = as((await signIn(PASSWORD)).json());
    const reset = (user) =>
      as(user).call('POST', `/users/${id}/password`, { payload: { password: 'another password' } });
    expect(statusOf(await reset(worker))).toEqual([403, 'forbidden']);
    await reset(manager);
    expect((await second.call('GET', '/sync')).statusCode).toBe(401);

    const third = as((await signIn('another password')).json());
    await as(manager).push([update('user', id, { active: false }), update('user', id, { active: true })]);
    await as(manager).send(update('user', id, { active: false }));
    expect([(await third.call('GET', '/sync')).statusCode, (await signIn('another password')).statusCode]).toEqual([
      401, 401,
    ]);
  });

  test('ten failed sign-ins shut that address out for 15 minutes', async () => {
    const { signIn, clock } = await withAccount();
    const replies = [];
    for (let i = 0; i < 11; i++) replies.push((await signIn('wrong')).statusCode);
    expect(replies).toEqual([...Array(10).fill(401), 429]);
    expect([(await signIn(PASSWORD)).statusCode, (await signIn(PASSWORD, '127.0.0.2')).statusCode]).toEqual([429, 200]);
    clock.shiftMs = 15 * 60_000;
    expect((await signIn(PASSWORD)).statusCode).toBe(200);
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
      expect(statusOf(reply)).toEqual([403, 'subscription_inactive']);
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
});

describe('records', () => {
  async function withProject() {
    const server = await testServer();
    const project = create('project', { name: 'Bäregg' });
    await server.as(server.manager).send(project);
    const entry = (start, end) =>
      create('timeEntry', { projectId: project.recordId, costCentreId: server.costCentreId, start, end });
    return { ...server, project, entry };
  }

  test('the server fills in what it knows, and keeps it from colleagues and other companies', async () => {
    const { as, storage, worker, colleague, manager, companyId, project, entry } = await withProject();
    const item = entry('2026-04-01T00:30:00+02:00', '2026-04-01T02:30:00+02:00');
    expect(await as(worker).push([item, item])).toMatchObject([{ status: 'ok' }, { status: 'ok' }]);
    expect(await as(manager).all('timeEntry')).toMatchObject([
      { companyId, userId: worker.id, monthId: `${worker.id}:2026-04`, rate: 85, start: '2026-03-31T22:30:00.000Z' },
    ]);
    expect([await as(colleague).all('timeEntry'), await as(colleague).all('projectTotal')]).toMatchObject([
      [],
      [{ cost: 170 }],
    ]);
    expect(await as(colleague).get('user', worker.id)).not.toHaveProperty('weeklyTargetHours');
    const verdict = await as(colleague).send(update('timeEntry', item.recordId, { note: 'mine' }));
    expect([verdict.code, verdict.record]).toEqual(['forbidden', undefined]);

    const stranger = as((await seedCompany(storage, 'other.ch')).manager);
    expect([await stranger.all('project'), await stranger.send(remove('project', project.recordId))]).toMatchObject([
      [],
      { code: 'not_found' },
    ]);
  });

  test('an entry keeps its rate: 10 h at 80, a rise to 90, then 2 h', async () => {
    const { as, manager, costCentreId, entry } = await withProject();
    await as(manager).push([
      update('costCentre', costCentreId, { rate: 80 }),
      entry('2026-03-02T06:00:00Z', '2026-03-02T16:00:00Z'),
      update('costCentre', costCentreId, { rate: 90 }),
      entry('2026-03-03T06:00:00Z', '2026-03-03T08:00:00Z'),
    ]);
    expect(await as(manager).all('projectTotal')).toMatchObject([{ cost: 980 }]);
  });

  test('a month moves by its steps, and locks its entries', async () => {
    const { as, worker, manager, entry } = await withProject();
    const move = async (user, state) => (await as(user).send(update('month', `${worker.id}:2026-03`, { state }))).code;
    const book = async () => (await as(worker).send(entry('2026-03-02T06:00:00Z', '2026-03-02T16:00:00Z'))).code;
    expect([
      await move(manager, 'approved'),
      await move(worker, 'submitted'),
      await book(),
      await move(worker, 'approved'),
    ]).toEqual(['month_transition', undefined, 'month_locked', 'forbidden']);
    expect([await move(manager, 'approved'), await move(manager, 'returned'), await book()]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  test('`since` takes an instant or a cursor, and `wait` holds the reply until a change', async () => {
    const { as, worker, clock } = await testServer();
    const client = as(worker);
    const { next } = await client.pull();
    const idle = await client.call('GET', `/sync?since=${next}`);
    expect([idle.json().records, idle.body.length < 300]).toEqual([{}, true]);
    clock.shiftMs = 60_000;
    const waiting = client.pull(`${next}&wait=30`);
    await client.send(create('task', { title: 'Sharpen' }));
    expect(Object.keys((await waiting).records)).toEqual(['task']);
    expect(Object.keys((await client.pull(new Date(Date.now() + 30_000).toISOString())).records)).toEqual(['task']);
    expect(statusOf(await client.call('GET', '/sync?since=yesterday'))).toEqual([400, 'invalid_cursor']);
  });
});

describe('limits and bad input', () => {
  test('a request past a limit is refused, and the limit is named', async () => {
    const { as, worker } = await testServer();
    const post = async (payload, headers) =>
      (await as(worker).call('POST', '/outbox', { payload, headers })).json().message;
    const json = { 'content-type': 'application/json' };
    expect(await post({ items: Array(1001).fill({}) })).toContain('1000');
    expect(
      await post(gzipSync(`{"items":[],"x":"${' '.repeat(6e6)}"}`), { ...json, 'content-encoding': 'gzip' }),
    ).toContain('5 MB');
    expect((await as(worker).send(create('task', { title: 'x'.repeat(10_001) }))).message).toContain('10000');
    for (const payload of ['{', '[]', '{"items":1}', '{"items":[],"sentAt":"now"}']) {
      expect(statusOf(await as(worker).call('POST', '/outbox', { payload, headers: json }))).toEqual([
        400,
        'bad_request',
      ]);
    }
  });

  test('long texts make more pages, and not larger ones', async () => {
    const { as, worker } = await testServer();
    const { push, pull } = as(worker);
    for (let i = 0; i < 2; i++)
      await push(Array.from({ length: 300 }, () => create('task', { title: 'x'.repeat(10_000) })));
    const first = await pull();
    const second = await pull(first.next);
    expect(JSON.stringify(first).length).toBeLessThan(4_050_000);
    expect([first.records.task.length + second.records.task.length, second.more]).toEqual([600, false]);
  });

  test('no item, however odd, fails a request', async () => {
    const { as, manager } = await testServer();
    const odd = fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom(
        'a',
        'b\u0000',
        '\ud800',
        '',
        manager.id,
        `${manager.id}:2026-01`,
        '2026-02-30',
        '9999-12-31',
        '2026-01-01T08:00:00Z',
        1e308,
        true,
      ),
    );
    const items = fc.constantFrom(...ENTITIES).chain(({ name, fields }) =>
      fc.record({
        id: fc.option(odd),
        entity: fc.constant(name),
        recordId: odd,
        op: fc.constantFrom('create', 'create', 'update', 'delete'),
        baseVersion: odd,
        seen: odd,
        payload: fc.record(Object.fromEntries(Object.keys(fields).map((field) => [field, odd])), { requiredKeys: [] }),
      }),
    );
    for (let seed = 1; seed <= 5; seed++)
      expect(await as(manager).push(fc.sample(fc.oneof(items, items, odd), { seed, numRuns: 1000 }))).toHaveLength(
        1000,
      );
  });
});

test('a file is for its uploader and for readers of a record that names it, and never a page', async () => {
  const { as, worker, colleague } = await testServer();
  const fileKey = await as(worker).upload('<script>alert(1)</script>');
  const get = (headers) => as(colleague).call('GET', `/media/${fileKey}`, { headers });
  const document = () => create('document', { title: 'Page', fileKey, mime: 'text/html' });
  expect([(await get()).statusCode, (await as(colleague).send(document())).code]).toEqual([404, 'file_missing']);
  await as(worker).send(document());
  expect((await get()).headers).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
  });
  expect(await get({ range: 'bytes=1-6' })).toMatchObject({ statusCode: 206, body: 'script' });
  expect((await get({ range: 'bytes=900-' })).statusCode).toBe(416);
  expect(await as(colleague).upload('<script>alert(1)</script>')).toBe(fileKey);

  const post = async (request) => statusOf(await as(worker).call('POST', '/media', request));
  const { headers, payload } = await multipart('cut short');
  expect(await post({ headers, payload: payload.subarray(0, -45) })).toEqual([400, 'bad_request']);
  expect(await post(await multipart('x', 'other'))).toEqual([400, 'bad_request']);
  expect(await post(await multipart(Buffer.alloc(100 * 2 ** 20 + 1)))).toEqual([413, 'file_too_large']);
});
