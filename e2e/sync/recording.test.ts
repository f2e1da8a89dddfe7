import { DiskFullError } from '@forestry/sync/errors';
import { expect, test } from 'vitest';
import { bytesOf, firm, refusals, unsent } from '../support/firm';
import { noSignal } from '../support/link';

test('1. saved means durable', async () => {
  const { phone, stem } = await firm();
  const saved = await Promise.all(Array.from({ length: 20 }, () => phone.create('stem', stem)));
  const failing = phone.write(async (writer) => {
    await writer.create('stem', stem);
    await writer.read.count('stem');
    throw new Error('killed half way');
  });
  await expect(failing).rejects.toThrow('killed half way');

  const restarted = await phone.reopen();
  expect((await restarted.list('stem', { orderBy: ['id'] })).map(({ id }) => id)).toEqual(saved.map(({ id }) => id));
  expect(await unsent(restarted)).toBe(20);
});

test("2. a file is in the app's own folder before its record commits, and stays until it is uploaded", async () => {
  const { phone, stack, later } = await firm();
  phone.link.meddle = noSignal;
  const remoteKey = await phone.files.add(bytesOf('photo'));
  const abandoned = await phone.files.add(bytesOf('never saved'));
  const drafted = await phone.files.add(bytesOf('in a half-filled form'));
  expect([...phone.fileStore.files.keys()]).toContain(remoteKey);
  await phone.keep('draft:stack', { photos: [drafted] });
  await phone.create('photo', { ownerId: (await phone.create('logStack', stack)).id, remoteKey });

  later(400 * 86_400_000);
  await phone.files.sweep();
  expect([...phone.fileStore.files.keys()]).toEqual([remoteKey, drafted]);
  expect(await phone.files.get(abandoned)).toBeUndefined();
});

test('3. a full disk fails the save with a clear message', async () => {
  const { phone } = await firm();
  const { handle } = phone.driver;
  handle.pragma(`max_page_count = ${handle.pragma('page_count', { simple: true })}`);
  const long = { name: 'Sägerei', street: 'x'.repeat(10_000), town: 'y'.repeat(10_000) };
  await expect(phone.create('address', long)).rejects.toThrow(DiskFullError);
  expect([await phone.count('address'), await unsent(phone)]).toEqual([1, 0]);

  phone.fileStore.write = () => Promise.reject(new Error('ENOSPC: no space left on device'));
  await expect(phone.files.add(bytesOf('photo'))).rejects.toThrow(DiskFullError);
  handle.pragma('max_page_count = 100000');
  await phone.create('address', long);
  expect(await unsent(phone)).toBe(1);
});

test('4. what the form accepts, the server accepts', async () => {
  const { phone, server, entry, stack, stem, settle } = await firm();
  await phone.create('timeEntry', entry('08:00', '12:00'));
  await phone.create('timeEntry', entry('12:00', '13:00'));
  await phone.create('logStack', stack);
  await settle();
  expect([await unsent(phone), await refusals(phone)]).toEqual([0, []]);

  for (const [entity, payload, code] of [
    ['timeEntry', entry('11:00', '12:30'), 'time_overlap'],
    ['timeEntry', entry('15:00', '14:00'), 'end_before_start'],
    ['timeEntry', { ...entry('14:00', '15:00'), userId: server.colleague.id }, 'forbidden'],
    ['logStack', { ...stack, status: 'delivered' }, 'status_step'],
    ['logStack', { ...stack, method: 'estimate', volumeM3: 501 }, 'out_of_range'],
    ['stem', { ...stem, diametersCm: [] }, 'required'],
    ['project', { name: 'Mine' }, 'forbidden'],
  ]) {
    await expect(phone.create(entity, payload)).rejects.toMatchObject({ problem: { code } });
    const verdict = await server.as(server.worker).send({ entity, recordId: 'x', op: 'create', payload });
    expect(verdict).toMatchObject({ status: 'rejected', code });
  }
});
