import { once } from 'node:events';
import { connect } from 'node:net';
import { entityOf } from '@forestry/core/records/registry';
import { LIMITS } from '@forestry/core/wire/limits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Turns } from '../accounts/turns';
import { ExtractionQueue } from '../extraction/queue';
import { seedCompany } from '../testing/company';
import { create, multipart, outcome, testServer, update } from '../testing/test-server';

test("a long request is applied in turns, so another company's gets in between", async () => {
  const { as, storage, worker } = await testServer();
  const other = await seedCompany(storage, 'other.ch');
  const order = [];
  let stranger;
  const slow = vi.spyOn(entityOf('task'), 'derive').mockImplementation(({ after }) => {
    order.push(after.title);
    stranger ??= as(other.worker).send(create('task', { title: 'other' }));
    if (after.title === 'own') Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 60);
  });
  onTestFinished(() => slow.mockRestore());
  const results = await as(worker).push(Array.from({ length: 40 }, () => create('task', { title: 'own' })));
  await stranger;
  expect(results.filter(({ status }) => status === 'ok')).toHaveLength(40);
  expect(order.indexOf('other')).toBeLessThan(30);
});

test('1,000 ticks of a repeat that never comes round make no next occurrence', async () => {
  const { as, worker } = await testServer();
  const repeat = 'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30';
  const tasks = Array.from({ length: 1000 }, () => create('task', { title: 'Never', repeat }));
  await as(worker).push(tasks);
  await as(worker).push(tasks.map(({ recordId }) => update('task', recordId, { done: true })));
  expect((await as(worker).all('task')).map(({ done }) => done)).toEqual(Array(1000).fill(true));
});

test('waiting sign-ins take turns by company', async () => {
  const turns = new Turns(1);
  const order = [];
  await Promise.all([...'aaaabc'].map((company) => turns.run(company, async () => order.push(company))));
  expect(order.join('')).toBe('aabcaa');
});

test('files are read in turns by company', async () => {
  const { as, storage, manager, company } = await testServer();
  const other = await seedCompany(storage, 'other.ch');
  for (const [user, text] of [
    [manager, 'a'],
    [manager, 'b'],
    [manager, 'c'],
    [other.manager, 'd'],
  ]) {
    await as(user).send(create('document', { title: text, fileKey: await as(user).upload(text) }));
  }
  const queue = new ExtractionQueue(storage);
  await queue.addChanged();
  const taken = [];
  for (let n = 0; n < 4; n++) taken.push((await queue.take('text')).company);
  expect(taken).toEqual([company, other.company, company, company]);
});

test('one user has at most 2 GB of files that no record names, begun uploads included', async () => {
  const { as, storage, worker, colleague } = await testServer();
  const client = as(worker);
  const fileKey = await client.upload('a large file');
  const size = LIMITS.unnamedFileBytes - 1000;
  await storage.db.updateTable('uploads').set({ size }).execute();
  const begin = (letter, length) => {
    const metadata = `sha256 ${btoa(letter.repeat(64))}`;
    const headers = { 'tus-resumable': '1.0.0', 'upload-length': String(length), 'upload-metadata': metadata };
    return client.call('POST', '/media/uploads', { headers });
  };
  const send = async (user) => as(user).call('POST', '/media', await multipart('x'.repeat(600)));
  expect((await begin('a', 600)).statusCode).toBe(201);
  expect([outcome(await begin('b', 600)), outcome(await send(worker))]).toEqual(Array(2).fill([413, 'too_many_files']));
  expect([(await send(worker)).json().message, (await send(colleague)).statusCode]).toEqual([
    expect.stringContaining('2 GB'),
    200,
  ]);
  await client.send(create('document', { title: 'Plan', fileKey }));
  expect((await send(worker)).statusCode).toBe(200);
});

test('a silent connection does not keep a stopping server, and is dropped within a minute anyway', async () => {
  const { app } = await testServer();
  const { port } = new URL(await app.listen({ port: 0, host: '127.0.0.1' }));
  const socket = connect(Number(port), '127.0.0.1').on('error', () => undefined);
  await once(socket, 'connect');
  socket.resume().write('POST /outbox HTTP/1.1\r\n');
  expect(Math.max(app.server.timeout, app.server.keepAliveTimeout)).toBeLessThan(60_000);
  app.server.timeout = 0;
  await Promise.all([app.close(), once(socket, 'close')]);
});
