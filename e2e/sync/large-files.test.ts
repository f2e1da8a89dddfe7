import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { HttpApi } from '@forestry/sync/api/http-api';
import { expect, onTestFinished, test } from 'vitest';
import { bytesOf, firm, refusals, unsent } from '../support/firm';
import { answer, loseReply, noSignal } from '../support/link';

const MB = 2 ** 20;

/** A real socket in front of the server, which breaks each time another `everyBytes` have passed, five times. */
async function flakyLine(app, everyBytes) {
  const { port } = new URL(await app.listen({ port: 0, host: '127.0.0.1' }));
  const line = { bytes: 0, cuts: 0, url: '' };
  const sockets = new Set();
  const proxy = createServer((near) => {
    const far = connect(Number(port), '127.0.0.1');
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from);
      from
        .on('error', () => undefined)
        .on('close', () => to.destroy())
        .pipe(to);
      from.on('data', ({ length }) => {
        line.bytes += length;
        if (line.cuts === 5 || line.bytes < (line.cuts + 1) * everyBytes) return;
        line.cuts++;
        near.destroy();
      });
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void (proxy.close(), sockets.forEach((socket) => socket.destroy())));
  return Object.assign(line, { url: `http://127.0.0.1:${proxy.address().port}` });
}

async function filePlan(device, bytes) {
  const fileKey = await device.files.add(bytes);
  await device.create('document', { title: 'Plan', fileKey });
  return fileKey;
}

const pieces = (device) => device.link.requests.filter(({ method }) => method === 'PATCH');
const bytesSent = (device) => pieces(device).reduce((sum, { payload }) => sum + payload.length, 0);

test('50 MB that are cut five times each way, with a restart each time, arrive whole with under 10 % sent twice', async () => {
  const { server, device } = await firm();
  const line = await flakyLine(server.app, 8.7 * MB);
  const plan = randomBytes(50 * MB);
  async function throughCuts(user, prepare, work) {
    Object.assign(line, { bytes: 0, cuts: 0 });
    let engine = await device(user, { api: new HttpApi({ baseUrl: line.url, token: user.token }) });
    await prepare(engine);
    for (let cut = 0; cut < 5; cut++) {
      await expect(work(engine)).rejects.toMatchObject({ kind: 'network' });
      engine = await engine.reopen();
    }
    await work(engine);
    expect(line.bytes).toBeLessThan(55 * MB);
    return engine;
  }

  let key;
  await throughCuts(
    server.manager,
    async (office) => (key = await filePlan(office, plan)),
    (office) => office.sync.syncOnce(),
  );
  const phone = await throughCuts(
    server.worker,
    (phone) => phone.sync.syncOnce(),
    (phone) => phone.files.fetch(key),
  );
  expect([...phone.fileStore.files.keys()]).toEqual([key]);
  expect(plan.equals(await phone.fileStore.read(key))).toBe(true);
});

test('a lost reply to the last piece sends nothing again, and a hotel’s page loses no progress', async () => {
  const { phone } = await firm();
  await filePlan(phone, randomBytes(6 * MB));
  phone.link.meddle = (request, deliver) => (bytesSent(phone) === 6 * MB ? loseReply(request, deliver) : deliver());
  await expect(phone.sync.upload()).rejects.toMatchObject({ kind: 'network' });
  phone.link.meddle = answer(200, '<html>Welcome</html>');
  await expect(phone.sync.upload()).rejects.toMatchObject({ kind: 'network' });
  phone.link.meddle = undefined;
  await phone.sync.syncOnce();
  expect([bytesSent(phone), await unsent(phone)]).toEqual([6 * MB, 0]);
});

test('a photo taken during a large upload goes before its next piece', async () => {
  const { phone, stack } = await firm();
  await filePlan(phone, randomBytes(6 * MB));
  const { id: ownerId } = await phone.create('logStack', stack);
  phone.link.requests.length = 0;
  phone.link.meddle = async (request, deliver) => {
    if (request === pieces(phone)[1])
      await phone.create('photo', { ownerId, remoteKey: await phone.files.add(bytesOf('photo')) });
    return deliver();
  };
  await phone.sync.upload();
  const order = phone.link.requests.map(({ method, path }) => (path === '/media' ? 'photo' : method));
  expect(order.join(' ')).toMatch(/^HEAD POST PATCH PATCH photo( PATCH)+$/);
});

test('leaving Wi-Fi pauses a large upload, which goes on from there', async () => {
  const { server, device } = await firm();
  let wifiUntil = 2;
  const phone = await device(server.worker, { mayMoveFiles: () => pieces(phone).length < wifiUntil });
  await filePlan(phone, randomBytes(6 * MB));
  await phone.sync.syncOnce();
  expect([pieces(phone).length, await unsent(phone)]).toEqual([2, 1]);
  wifiUntil = Infinity;
  await phone.sync.syncOnce();
  expect([bytesSent(phone), await unsent(phone)]).toEqual([6 * MB, 0]);
});

test('a file that is damaged on the device flags its record, and is not sent for ever', async () => {
  const { phone } = await firm();
  const key = await filePlan(phone, randomBytes(6 * MB));
  phone.fileStore.files.get(key)[0] ^= 1;
  await phone.sync.syncOnce();
  expect(await refusals(phone)).toEqual(['file_refused']);
});

test('a download that is damaged on the way is not kept, and the pieces of a hidden document are removed', async () => {
  const { office, phone, settle } = await firm();
  const key = await filePlan(office, randomBytes(3 * MB));
  await settle();
  phone.link.meddle = async (_request, deliver) => {
    const reply = await deliver();
    if (reply.headers['content-range'].startsWith('bytes 0-')) reply.data[0] ^= 1;
    return reply;
  };
  await expect(phone.files.fetch(key)).rejects.toMatchObject({ code: 'file_corrupt' });
  expect(phone.fileStore.files.size).toBe(0);

  phone.link.meddle = (_request, deliver) => (phone.fileStore.files.size < 2 ? deliver() : noSignal());
  await expect(phone.files.fetch(key)).rejects.toThrow();
  phone.link.meddle = undefined;
  await phone.files.sweep();
  expect(phone.fileStore.files.size).toBe(2);
  await office.update('document', (await office.list('document'))[0].id, { managersOnly: true });
  await settle();
  expect(phone.fileStore.files.size).toBe(0);
});
