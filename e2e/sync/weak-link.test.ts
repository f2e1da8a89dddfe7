import { randomBytes } from 'node:crypto';
import { STALL_MS } from '@forestry/sync/api/watchdog';
import { describe, expect, test, vi } from 'vitest';
import { firm, unsent } from '../support/firm';
import { heldTimers } from '../support/held-timers';
import { answer, noSignal, onlyFor } from '../support/link';

/** A link that breaks in any request or reply of more than that many bytes. */
function narrow(device, mostBytes) {
  device.link.meddle = async (request, deliver) => {
    if (request.payload?.length > mostBytes) return noSignal();
    const reply = await deliver();
    return reply.data.length > mostBytes ? noSignal() : reply;
  };
}

async function untilThrough(work) {
  for (let tries = 1; tries < 500; tries++)
    if (
      await work().then(
        () => true,
        () => false,
      )
    )
      return tries;
  throw new Error('Nothing gets through');
}

const many = (device, count, entity, values) =>
  device.write(async (writer) => {
    for (let n = 0; n < count; n++) await writer.create(entity, values);
  });

describe('25. any link that carries something makes progress', () => {
  test('requests, pages and pieces shrink until they pass, both ways', async () => {
    const { server, device, phone, stem, entry } = await firm();
    const plan = randomBytes(200_000);
    const fileKey = await phone.files.add(plan);
    await phone.create('document', { title: 'Plan', fileKey });
    await many(phone, 300, 'stem', stem);
    await phone.create('timeEntry', entry('08:00', '12:00'));
    narrow(phone, 20_000);
    await untilThrough(() => phone.sync.syncOnce());

    const fresh = await device(server.manager);
    narrow(fresh, 20_000);
    await untilThrough(() => fresh.sync.syncOnce());
    await untilThrough(() => fresh.files.fetch(fileKey));
    expect([await unsent(phone), await fresh.count('stem'), await fresh.count('timeEntry')]).toEqual([0, 300, 1]);
    expect(plan.equals(await fresh.fileStore.read(fileKey))).toBe(true);
  });

  test('the outbox travels packed', async () => {
    const { phone, stem } = await firm();
    await many(phone, 200, 'stem', stem);
    await phone.sync.push();
    const { payload, config } = phone.link.requests.find(({ path }) => path === '/outbox');
    expect(config.data.byteLength).toBeLessThan(payload.length / 3);
  });

  test('what arrived of a piece that was cut is not sent again', async () => {
    const { phone } = await firm();
    await phone.create('document', { title: 'Plan', fileKey: await phone.files.add(randomBytes(100_000)) });
    phone.link.meddle = (request, deliver) =>
      request.method === 'PATCH' ? deliver(request.payload.subarray(0, 30_000)).then(noSignal) : deliver();
    await expect(phone.sync.upload()).rejects.toThrow();
    Object.assign(phone.link, { meddle: undefined, requests: [] });
    await phone.sync.syncOnce();
    const pieces = phone.link.requests.filter(({ method }) => method === 'PATCH');
    expect([pieces.reduce((sum, { payload }) => sum + payload.length, 0), await unsent(phone)]).toEqual([70_000, 0]);
  });

  test('records go before files', async () => {
    const { phone, stem } = await firm();
    await phone.create('document', { title: 'Plan', fileKey: await phone.files.add(randomBytes(100_000)) });
    await many(phone, 1000, 'stem', stem);
    phone.link.requests.length = 0;
    await Promise.all([phone.sync.upload(), phone.sync.push()]);
    const order = phone.link.requests.map(({ path }) => (path === '/outbox' ? 'r' : 'f')).join('');
    expect(order).toMatch(/^rr+f+$/);
  });

  test('while things have been moving, a broken link is tried again within a second', async () => {
    const { server, device, stem, later } = await firm();
    const { timers, clock } = heldTimers();
    const phone = await device(server.worker, { clock });
    await phone.create('stem', stem);
    await phone.sync.push();
    await phone.create('stem', stem);
    phone.link.meddle = noSignal;
    phone.sync.start();
    async function longestOfNextRetries() {
      await vi.waitFor(() => expect([...timers].filter(({ ms }) => ms < STALL_MS)).toHaveLength(2));
      const planned = [...timers];
      for (const timer of planned) timer.fire();
      return Math.max(...planned.map(({ ms }) => ms));
    }
    for (let tries = 0; tries < 8; tries++) expect(await longestOfNextRetries()).toBeLessThanOrEqual(1000);
    later(3 * 60_000);
    for (let tries = 0; tries < 2; tries++) await longestOfNextRetries();
    expect(await longestOfNextRetries()).toBeGreaterThan(1000);
  });
});

test('8. a piece that is moving is not cut off, and progress is what the server has', async () => {
  const { server, device } = await firm();
  const { timers, clock } = heldTimers();
  const phone = await device(server.worker, { clock });
  const key = await phone.files.add(randomBytes(100_000));
  await phone.create('document', { title: 'Plan', fileKey: key });
  let arrive;
  phone.link.meddle = (request, deliver) =>
    request.method === 'PATCH'
      ? new Promise(() => (arrive = () => deliver(request.payload.subarray(0, 9))))
      : deliver();
  const upload = phone.sync.upload().catch((error) => error.kind);
  await vi.waitUntil(() => arrive);
  const { config } = phone.link.requests.at(-1);
  config.onUploadProgress({ loaded: 65_536 });
  expect((await phone.files.get(key)).sent).toBe(0);

  await arrive();
  await [...timers][0].fire();
  expect([config.signal.aborted, timers.size]).toEqual([false, 1]);
  await [...timers][0].fire();
  expect(await upload).toBe('network');
});

test.for([
  ['/outbox', 500, 'server_error'],
  ['/media', 500, 'server_error'],
  ['/outbox', 507, 'disk_full'],
])('26. the status is true: when %s answers %i, it names the server', async ([path, status, code]) => {
  const { phone, stem } = await firm();
  await phone.create('stem', stem);
  await phone.create('document', { title: 'Plan', fileKey: await phone.files.add(randomBytes(100)) });
  phone.link.meddle = onlyFor(path, answer(status, JSON.stringify({ code })));
  await expect(phone.sync.syncOnce()).rejects.toThrow();
  await phone.sync.pull();
  expect(phone.status.current).toMatchObject({ connection: 'online', fault: { code } });
  phone.link.meddle = undefined;
  await phone.sync.syncOnce();
  expect([phone.status.current.fault, await unsent(phone)]).toEqual([undefined, 0]);
});
