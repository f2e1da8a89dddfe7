import { entityOf } from '@forestry/core/records/registry';
import { discardChange, sendAgain } from '@forestry/sync/queue/settle';
import { drainMsOf, STALL_MS } from '@forestry/sync/api/watchdog';
import { listOutbox } from '@forestry/sync/local/outbox';
import { LONGEST_RETRY_MS } from '@forestry/sync/network/lane';
import { describe, expect, test, vi } from 'vitest';
import { bytesOf, firm, refusals, unsent } from '../support/firm';
import { heldTimers } from '../support/held-timers';
import { answer, loseReply, noSignal, onlyFor } from '../support/link';

test('5. in order, exactly once', async () => {
  const { phone, office, stack, entry, settle, later } = await firm();
  const { id } = await phone.create('logStack', stack);
  for (const status of ['measured', 'ready']) await phone.update('logStack', id, { status });
  await phone.create('timeEntry', entry('08:00', '10:00'));
  phone.link.meddle = loseReply;
  await expect(phone.sync.push()).rejects.toThrow();
  await settle(office);
  later();
  await office.update('logStack', id, { status: 'measured' });
  await settle(office);
  const before = await office.get('logStack', id);

  phone.link.meddle = undefined;
  await settle();
  expect(await phone.get('logStack', id)).toEqual(before);
  expect(await office.list('projectTotal')).toMatchObject([{ workedMs: 7_200_000, cost: 170 }]);
  expect([await unsent(phone), await office.count('conflict')]).toEqual([0, 0]);
});

describe('6. an item leaves the outbox only on a well-formed reply that names it', () => {
  test.for([
    ["a hotel's page", answer(200, '<html>Welcome</html>')],
    ["a proxy's 403", answer(403, '{"code":"blocked"}')],
    ["a proxy's 400", answer(400, 'Bad Request')],
    ["a proxy's 401", answer(401, 'Log in')],
    ['a 429', answer(429, '{"code":"too_many_attempts"}')],
    ["a proxy's 502", answer(502, 'Bad Gateway')],
    ['a reply to something else', answer(200, '{"results":[{"id":"other","status":"ok"}]}')],
    ['an empty reply', answer(200, '{"results":[]}')],
  ])('%s is a network error', async ([, meddle]) => {
    const { phone, stem } = await firm();
    await phone.create('stem', stem);
    phone.link.meddle = meddle;
    await expect(phone.sync.syncOnce()).rejects.toThrow();
    await expect(phone.sync.pull()).rejects.toThrow();
    expect(await listOutbox(phone.sql, 'waiting')).toMatchObject([{ attempts: 1 }]);
    expect(phone.status.current.connection).toBe('offline');
  });

  test('on a 413 the batch is halved, and an item refused alone is flagged', async () => {
    const { phone, office, stem, settle } = await firm();
    for (let i = 0; i < 9; i++)
      await (i === 3 ? phone.create('address', { name: 'x'.repeat(5000) }) : phone.create('stem', stem));
    phone.link.meddle = (request, deliver) =>
      request.payload?.length > 2000 ? { status: 413, data: 'nginx' } : deliver();
    await settle();
    expect([await office.count('stem'), await refusals(phone)]).toEqual([8, ['too_large']]);
  });

  test('a refused upload flags its record, and can be sent again', async () => {
    const { phone, office, stack, settle } = await firm();
    const { id } = await phone.create('logStack', stack);
    const photo = await phone.create('photo', { ownerId: id, remoteKey: await phone.files.add(bytesOf('photo')) });
    phone.link.meddle = onlyFor('/media', answer(413, ''));
    await settle();
    expect([await refusals(phone), (await phone.get('photo', photo.id)).syncState]).toEqual([
      ['file_refused'],
      'conflict',
    ]);
    phone.link.meddle = undefined;
    await sendAgain(phone, 'photo', photo.id);
    await settle();
    expect((await office.get('logStack', id)).photoIds).toEqual([photo.id]);
  });

  test('batches are split to fit the limits', async () => {
    const { phone, office, stem, settle } = await firm();
    await phone.write(async (writer) => {
      for (let i = 0; i < 1200; i++) await writer.create('stem', stem);
      for (let i = 0; i < 300; i++) await writer.create('address', { name: 'Forêt', street: 'ê'.repeat(10_000) });
    });
    await settle(phone, office);
    const sent = phone.link.requests.filter(({ path }) => path === '/outbox');
    expect(Math.max(...sent.map(({ payload }) => Buffer.byteLength(payload)))).toBeLessThanOrEqual(5 * 2 ** 20);
    expect(Math.max(...sent.map(({ payload }) => JSON.parse(payload).items.length))).toBeLessThanOrEqual(1000);
    expect(sent.flatMap(({ payload }) => JSON.parse(payload).items)).toHaveLength(1500);
    expect([await office.count('stem'), await office.count('address')]).toEqual([1200, 301]);
  });
});

describe('7. one bad item stops nothing else', () => {
  test('it keeps its input, is flagged with the reason, and goes through once fixed', async () => {
    const { phone, office, server, entry, stem, settle } = await firm();
    await office.create('timeEntry', { ...entry('08:00', '12:00'), userId: server.worker.id });
    await settle(office);
    const { id } = await phone.create('timeEntry', entry('11:00', '14:00'));
    await phone.update('timeEntry', id, { note: 'Thinning' });
    await phone.create('stem', stem);
    await settle();
    expect([await office.count('stem'), await refusals(phone)]).toEqual([1, ['time_overlap']]);
    expect(await phone.get('timeEntry', id)).toMatchObject({ note: 'Thinning', syncState: 'conflict' });

    await phone.update('timeEntry', id, { start: '2026-03-10T12:00:00Z' });
    await settle();
    expect(await office.get('timeEntry', id)).toMatchObject({ start: '2026-03-10T12:00:00.000Z', note: 'Thinning' });
    expect(await unsent(phone)).toBe(0);
  });

  test('a rule that throws flags its item, leaves nothing of it, and the item can be sent again', async () => {
    const { phone, office, stack, stem, settle } = await firm();
    const { id } = await phone.create('logStack', stack);
    const photo = await phone.create('photo', { ownerId: id, remoteKey: await phone.files.add(bytesOf('p')) });
    await phone.sync.upload();
    await phone.create('stem', stem);
    const broken = vi.spyOn(entityOf('photo'), 'effects').mockImplementation(() => undefined.oops);
    await settle().finally(() => broken.mockRestore());
    expect([await refusals(phone), await office.count('stem'), await office.count('photo')]).toEqual([
      ['rule_failed'],
      1,
      0,
    ]);
    await sendAgain(phone, 'photo', photo.id);
    await settle();
    expect((await office.get('logStack', id)).photoIds).toEqual([photo.id]);
  });

  test("a month's submission waits with its refused entry, and follows when that is discarded", async () => {
    const { phone, office, server, entry, settle } = await firm();
    const monthId = `${server.worker.id}:2026-03`;
    await office.create('timeEntry', { ...entry('08:00', '12:00'), userId: server.worker.id });
    await settle(office);
    const { id } = await phone.create('timeEntry', entry('11:00', '14:00'));
    await phone.update('month', monthId, { state: 'submitted' });
    await settle();
    expect(await office.get('month', monthId)).toBeUndefined();
    expect(await phone.get('month', monthId)).toMatchObject({ state: 'submitted', syncState: 'pending' });

    await discardChange(phone, 'timeEntry', id);
    await settle();
    expect([await phone.get('timeEntry', id), (await office.get('month', monthId)).state]).toEqual([
      undefined,
      'submitted',
    ]);
  });

  test("discarding a refused edit shows the server's record again", async () => {
    const { phone, office, server, entry, settle } = await firm();
    const { id } = await phone.create('timeEntry', { ...entry('08:00', '12:00'), note: 'Felling' });
    await settle();
    await office.update('month', `${server.worker.id}:2026-03`, { state: 'submitted' });
    await settle(office);
    await phone.update('timeEntry', id, { note: 'Too late' });
    await settle();
    expect([await refusals(phone), (await phone.get('timeEntry', id)).note]).toEqual([['month_locked'], 'Too late']);
    await discardChange(phone, 'timeEntry', id);
    expect(await phone.get('timeEntry', id)).toMatchObject({ note: 'Felling', syncState: 'synced' });
  });
});

describe('8. a file is uploaded before the record that refers to it', () => {
  test('and holds up no other record', async () => {
    const { phone, office, stack, stem, settle } = await firm();
    const remoteKey = await phone.files.add(bytesOf('photo'));
    await phone.create('photo', { ownerId: (await phone.create('logStack', stack)).id, remoteKey });
    await phone.create('stem', stem);
    phone.link.meddle = onlyFor('/media', noSignal);
    await expect(phone.sync.syncOnce()).rejects.toThrow();
    await settle(office);
    expect([await office.count('stem'), await office.count('logStack'), await office.count('photo')]).toEqual([
      1, 1, 0,
    ]);

    phone.link.meddle = undefined;
    await settle();
    await office.files.fetch(remoteKey);
    expect(await office.fileStore.read(remoteKey)).toEqual(bytesOf('photo'));
  });

  test('once, even if a background task syncs beside the open app', async () => {
    const { phone, stack } = await firm();
    const remoteKey = await phone.files.add(bytesOf('photo'));
    await phone.create('photo', { ownerId: (await phone.create('logStack', stack)).id, remoteKey });
    await Promise.all([phone.sync.upload(), phone.sync.upload()]);
    expect(phone.link.requests.filter(({ path }) => path === '/media')).toHaveLength(1);
  });

  test('an upload times out when it stalls, never on its total time', async () => {
    const { device, server, stack } = await firm();
    const { timers, clock } = heldTimers();
    const phone = await device(server.worker, { clock });
    await phone.create('photo', {
      ownerId: (await phone.create('logStack', stack)).id,
      remoteKey: await phone.files.add(bytesOf('p')),
    });
    phone.link.meddle = () => new Promise(() => undefined);
    const upload = phone.sync.upload();
    await vi.waitFor(() => expect(phone.link.requests).toHaveLength(1));
    const [first] = timers;
    phone.link.requests[0].config.onUploadProgress({ loaded: 1 });
    expect([timers.has(first), [...timers].map(({ ms }) => ms)]).toEqual([false, [STALL_MS + drainMsOf(1)]]);
    [...timers][0].fire();
    await expect(upload).rejects.toMatchObject({ kind: 'network' });
  });

  test('the Wi-Fi setting keeps files back, and only files', async () => {
    const { device, server, office, stack, settle } = await firm();
    let onWifi = false;
    const phone = await device(server.worker, { mayMoveFiles: () => onWifi });
    await phone.create('photo', {
      ownerId: (await phone.create('logStack', stack)).id,
      remoteKey: await phone.files.add(bytesOf('p')),
    });
    await settle();
    expect([await office.count('logStack'), await office.count('photo')]).toEqual([1, 0]);
    onWifi = true;
    await settle();
    expect(await office.count('photo')).toBe(1);
  });
});

test('9. a non-empty outbox always has a request under way or a retry planned', async () => {
  const { device, server, office, stem } = await firm();
  const { timers, clock } = heldTimers();
  const phone = await device(server.worker, { clock });
  phone.link.meddle = (request) => (request.path === '/sync' ? new Promise(() => undefined) : noSignal());
  phone.sync.start();
  office.sync.start();
  await vi.waitFor(() => expect(timers.size).toBe(1));
  const [hangingPull] = timers;
  await phone.create('stem', stem);

  const delays = [];
  for (let attempts = 1; attempts <= 9; attempts++) {
    const retry = await vi.waitFor(async () => {
      expect([(await listOutbox(phone.sql, 'all'))[0].attempts, timers.size]).toEqual([attempts, 2]);
      return [...timers].find((timer) => timer !== hangingPull);
    }, 10_000);
    delays.push(retry.ms);
    if (attempts < 9) retry.fire();
  }
  expect(delays[0]).toBeLessThanOrEqual(1000);
  expect(delays.slice(0, 6)).toEqual(delays.slice(0, 6).sort((a, b) => a - b));
  expect(new Set(delays.slice(6)).size).toBe(3);
  expect(Math.max(...delays)).toBeLessThanOrEqual(LONGEST_RETRY_MS);

  phone.link.meddle = undefined;
  phone.sync.nudge();
  await vi.waitFor(async () => expect([await unsent(phone), await office.count('stem')]).toEqual([0, 1]), 10_000);
});
