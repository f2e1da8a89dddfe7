import { expect, test } from 'vitest';
import { create, testServer, update } from '../testing/test-server';

test("no task or stack can take a managers-only document's id, and with it its photo", async () => {
  const { as, manager, worker } = await testServer();
  const office = as(manager);
  const wages = create('document', { title: 'Wages', fileKey: await office.upload('wages'), managersOnly: true });
  const photo = create('photo', { ownerId: wages.recordId, remoteKey: await office.upload('photo') });
  await office.push([wages, photo]);
  expect(await as(worker).send(create('task', { title: 'Mine' }, wages.recordId))).toMatchObject({ code: 'invalid' });
  await office.send(update('photo', photo.recordId, { takenAt: '2026-03-02T06:00:00Z' }));
  expect(await as(worker).all('photo')).toEqual([]);
  expect((await as(worker).call('GET', `/media/${photo.payload.remoteKey}`)).statusCode).toBe(404);
});

test('a made-up cursor lists no id that its sender could never read', async () => {
  const { as, manager, worker, colleague } = await testServer();
  const sick = (day) => create('absence', { type: 'sick', from: day, to: day });
  const [before, after] = [sick('2026-03-02'), sick('2026-03-03')];
  await as(worker).send(before);
  for (const role of ['manager', 'worker']) await as(manager).send(update('user', colleague.id, { role }));
  await as(worker).send(after);
  const [epoch, scope, , top] = (await as(colleague).pull()).next.split('_');
  const listed = new Set();
  for (const madeUp of [0, 1, scope, top]) {
    for (const stage of [0, 1, 2, 3]) {
      const { records } = await as(colleague).pull(`${epoch}_${madeUp}_${stage}_0_${top}`);
      for (const record of records.absence ?? []) listed.add(`${record.id} ${record.type}`);
    }
  }
  expect([...listed]).toEqual([`${before.recordId} undefined`]);
});

test("a colleague's record does not tell when their terms changed", async () => {
  const { as, manager, worker, colleague, clock } = await testServer();
  const before = await as(colleague).get('user', worker.id);
  clock.shiftMs = 60_000;
  await as(manager).send(update('user', worker.id, { weeklyTargetHours: 20, leavingDate: '2030-01-31' }));
  const unversioned = (record) => ({ ...record, version: 0, seal: '' });
  expect(unversioned(await as(colleague).get('user', worker.id))).toEqual(unversioned(before));
});
