import { addUser } from '@forestry/server/accounts/accounts';
import { setSubscription } from '@forestry/server/accounts/companies';
import { testServer } from '@forestry/server/testing/test-server';
import { HttpApi } from '@forestry/sync/api/http-api';
import { MemoryApi } from '@forestry/sync/api/memory-api';
import { MemoryServer } from '@forestry/sync/api/memory-server';
import { Engine } from '@forestry/sync/engine';
import { memoryFileStore } from '@forestry/sync/node/memory-file-store';
import { sqliteDriver } from '@forestry/sync/node/sqlite-driver';
import { describe, expect, test } from 'vitest';
import { bytesOf } from '../support/firm';

const PASSWORD = 'a long password';
const kaethi = { name: 'Käthi', email: 'kaethi@example.ch', role: 'worker' };

async function overHttp() {
  const { app, storage, companyId } = await testServer();
  await addUser(storage, companyId, kaethi, PASSWORD);
  const api = new HttpApi({ baseUrl: await app.listen({ port: 0, host: '127.0.0.1' }) });
  return { api, lapse: () => setSubscription(storage, companyId, false), cut: () => app.close() };
}

async function inMemory() {
  const server = await MemoryServer.start('Forst Trub');
  await server.addUser(kaethi, PASSWORD);
  const api = new MemoryApi(server);
  return { api, lapse: () => (api.switches.inactive = true), cut: () => (api.switches.offline = true) };
}

const push = (api, ...items) =>
  api.push({ items: items.map((item) => JSON.stringify(item)), deviceId: 'phone', sentAt: new Date().toISOString() });
const address = (id, payload) => ({ id: `item-${id}`, entity: 'address', recordId: id, op: 'create', payload });

describe.for([
  ['axios', overHttp],
  ['in-memory', inMemory],
])('the %s Api', ([, open]) => {
  const signedIn = async () => {
    const opened = await open();
    return { ...opened, user: (await opened.api.signIn('Kaethi@example.ch', PASSWORD)).user };
  };

  test('signs in and out, and tells its failures apart', async () => {
    const { api, lapse, cut } = await open();
    await expect(api.signIn(kaethi.email, 'wrong')).rejects.toMatchObject({
      kind: 'refused',
      code: 'invalid_credentials',
    });
    expect(await api.signIn(kaethi.email, PASSWORD)).toMatchObject({ user: kaethi, subscription: { active: true } });
    await api.signOut();
    await expect(api.pull({ since: '0', wait: 0 })).rejects.toMatchObject({ kind: 'unauthorized' });
    await lapse();
    await expect(api.signIn(kaethi.email, PASSWORD)).rejects.toMatchObject({ kind: 'inactive' });
    await cut();
    await expect(api.signIn(kaethi.email, PASSWORD)).rejects.toMatchObject({ kind: 'network' });
  });

  test('answers each item, and a waiting pull brings what was accepted', async () => {
    const { api } = await signedIn();
    const first = await api.pull({ since: '0', wait: 0 });
    expect(JSON.parse(Object.fromEntries(first.lists).emergencyNumber)).toHaveLength(6);
    const waiting = api.pull({ since: first.next, wait: 20 });
    const { results } = await push(api, address('a', { name: 'Sägerei' }), address('b', {}));
    expect(results).toMatchObject([
      { id: 'item-a', status: 'ok' },
      { id: 'item-b', status: 'rejected', code: 'required' },
    ]);
    expect((await waiting).lists.map(([entity, json]) => [entity, JSON.parse(json)])).toMatchObject([
      ['address', [{ name: 'Sägerei' }]],
    ]);
    await expect(push(api, ...Array(1001).fill({}))).rejects.toMatchObject({ kind: 'refused', status: 413 });
  });

  test('carries files', async () => {
    const { api } = await signedIn();
    const files = memoryFileStore(
      new Map([
        ['photo', bytesOf('photo')],
        ['empty', bytesOf('')],
      ]),
    );
    const key = await api.upload(files, 'photo');
    expect([key, (await api.download(key, 0, 99)).bytes]).toEqual([
      await files.digest(bytesOf('photo')),
      bytesOf('photo'),
    ]);
    await expect(api.upload(files, 'empty')).rejects.toMatchObject({ kind: 'refused', code: 'file_empty' });
    await expect(api.download('0'.repeat(64), 0, 99)).rejects.toMatchObject({ kind: 'refused', code: 'not_found' });
  });

  test('carries a file in pieces, from where it has got to', async () => {
    const { api } = await signedIn();
    const key = await memoryFileStore().digest(bytesOf('a plan'));
    expect([await api.openUpload(key, 6), await api.uploadPiece(key, 0, bytesOf('a p'))]).toEqual([0, 3]);
    await expect(api.uploadPiece(key, 0, bytesOf('a p'))).rejects.toMatchObject({ code: 'wrong_offset' });
    expect([await api.openUpload(key, 6), await api.uploadPiece(key, 3, bytesOf('lan'))]).toEqual([3, 6]);
    expect([await api.download(key, 2, 2), await api.missingFiles()]).toEqual([{ bytes: bytesOf('pl'), size: 6 }, []]);
  });

  test("gives a record's history", async () => {
    const { api, user } = await signedIn();
    const sick = { id: 'made', entity: 'absence', recordId: 'a', op: 'create' };
    await push(
      api,
      { ...sick, payload: { type: 'sick', from: '2026-03-02', to: '2026-03-02' } },
      { ...sick, id: 'edited', op: 'update', payload: { to: '2026-03-03' } },
    );
    expect(await api.history('absence', 'a')).toMatchObject([
      { op: 'create', userId: user.id, values: { to: '2026-03-02' } },
      { op: 'update', values: { to: '2026-03-03' } },
    ]);
    await expect(api.history('absence', 'b')).rejects.toMatchObject({ code: 'not_found' });
  });

  test('changes a password and stays signed in', async () => {
    const { api, user } = await signedIn();
    const password = 'another password';
    await expect(api.setPassword(user.id, { password, currentPassword: 'wrong' })).rejects.toMatchObject({
      code: 'wrong_password',
    });
    await api.setPassword(user.id, { password, currentPassword: PASSWORD });
    expect((await api.pull({ since: '0', wait: 0 })).more).toBe(false);
    expect((await api.signIn(kaethi.email, password)).user.id).toBe(user.id);
  });
});

test("the in-memory Api's switches reach the engine", async () => {
  const { api } = await inMemory();
  const { user, epoch } = await api.signIn(kaethi.email, PASSWORD);
  const engine = await Engine.open({ user, epoch, api, driver: sqliteDriver(), fileStore: memoryFileStore() });
  const { id } = await engine.create('address', { name: 'Sägerei' });
  for (const name of ['offline', 'unauthorized', 'inactive']) {
    api.switches[name] = true;
    await expect(engine.sync.syncOnce()).rejects.toThrow();
    expect(engine.status.current.connection).toBe(name);
    api.switches[name] = false;
  }
  api.switches.slowMs = 50;
  const slow = engine.sync.syncOnce();
  expect(await engine.get('address', id)).toMatchObject({ syncState: 'pending' });
  await slow;

  api.switches.conflict = true;
  await engine.update('address', id, { name: 'Mine' });
  await engine.sync.syncOnce();
  expect(await engine.get('address', id)).toMatchObject({ name: 'Sägerei' });
});
