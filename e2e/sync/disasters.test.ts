import { rmSync } from 'node:fs';
import { addUser, setSubscription } from '@forestry/server/accounts/accounts';
import { exportUnsent } from '@forestry/sync/actions/export-unsent';
import { migrate, MIGRATIONS } from '@forestry/sync/local/schema';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { bytesOf, firm, refusals, unsent } from '../support/firm';
import { onlyFor } from '../support/link';

const DAY = 86_400_000;

test('21. unsent work survives a 401, an inactive subscription and sign-out', async () => {
  const { server, phone, office, stem, settle } = await firm();
  await phone.create('stem', stem);
  await setSubscription(server.storage, server.companyId, false);
  await expect(phone.sync.syncOnce()).rejects.toThrow();
  expect(phone.status.current.connection).toBe('inactive');
  await phone.device.api.signOut();
  await setSubscription(server.storage, server.companyId, true);
  await expect(phone.sync.syncOnce()).rejects.toThrow();
  expect([phone.status.current.connection, await unsent(phone)]).toEqual(['unauthorized', 1]);

  const back = await phone.reopen();
  await back.signInAgain();
  await settle();
  expect([await unsent(back), await office.count('stem')]).toEqual([0, 1]);
});

test('22. being offline never locks anyone out', async () => {
  const { phone, stem, later } = await firm();
  for (let i = 0; i < 2; i++) {
    later(89 * DAY);
    await phone.sync.syncOnce();
  }
  later(91 * DAY);
  await phone.create('stem', stem);
  expect(phone.status.current.connection).toBe('online');
  await expect(phone.sync.syncOnce()).rejects.toMatchObject({ kind: 'unauthorized' });
  expect(await phone.count('stem')).toBe(1);
});

describe('23. an upgrade keeps everything', () => {
  test('a migration keeps a full outbox, and one that fails changes nothing', async () => {
    const { phone, office, stem, settle } = await firm();
    await phone.write(async (writer) => {
      for (let i = 0; i < 500; i++) await writer.create('stem', stem);
    });
    const { database } = phone.device;
    await expect(migrate(database, [...MIGRATIONS, ['DELETE FROM outbox', 'NONSENSE']])).rejects.toThrow();
    await migrate(database, [...MIGRATIONS, ['ALTER TABLE outbox ADD COLUMN note TEXT']]);
    await expect(migrate(database)).rejects.toThrow('newer release');
    await settle();
    expect(await office.count('stem')).toBe(500);
  });

  test('an older app keeps fields and entities that it does not know', async () => {
    const { phone, office, sawmill, settle } = await firm();
    await office.update('address', sawmill, { town: 'Trub' });
    await settle(office);
    phone.link.meddle = onlyFor('/sync', async (_request, deliver) => {
      const { data } = await deliver();
      return {
        status: 200,
        data: data.replace('"town"', '"fax":"1","town"').replace(/}}$/, ',"drone":[{"id":"d","version":1}]\n}}'),
      };
    });
    await phone.sync.pull();
    await phone.update('address', sawmill, { street: 'Dorf 1' });
    expect([await phone.get('address', sawmill), await phone.count('drone')]).toMatchObject([
      { fax: '1', street: 'Dorf 1' },
      1,
    ]);
  });
});

describe('24. a server restored from a backup gets its missing changes back from the devices', () => {
  test.for([['worker'], ['manager']])('when the %s returns first', async ([first]) => {
    const { server, phone, tablet, office, entry, stack, stem, sawmill, settle, backUp, later } = await firm();
    const doomed = await phone.create('stem', stem);
    await settle();
    const restore = await backUp();
    later();
    const project = await office.create('project', { name: 'Bäregg' });
    await office.update('address', sawmill, { town: 'Trub' });
    await settle();
    const worked = await phone.create('timeEntry', { ...entry('08:00', '12:00'), projectId: project.id });
    const { id } = await phone.create('logStack', stack);
    await phone.update('logStack', id, { status: 'measured' });
    const remoteKey = await phone.files.add(bytesOf('photo'));
    await phone.create('photo', { ownerId: id, remoteKey });
    await phone.remove('stem', doomed.id);
    await phone.update('month', worked.monthId, { state: 'submitted' });
    await settle();
    await office.update('month', worked.monthId, { state: 'approved' });
    await settle();
    const original = await office.get('logStack', id);
    await phone.update('address', sawmill, { town: 'Eggiwil' });

    later();
    rmSync(server.storage.media.root, { recursive: true });
    await restore();
    await settle(first === 'worker' ? phone : office);
    if (first === 'worker') {
      expect(await refusals(phone)).toContain('forbidden');
      expect(await phone.get('project', project.id)).toMatchObject({ name: 'Bäregg', syncState: 'conflict' });
      expect(await server.as(server.manager).get('project', project.id)).toBeUndefined();
    }
    await settle();

    const client = server.as(server.manager);
    const { updatedAt, createdBy, photoIds } = original;
    expect(await client.get('logStack', id)).toMatchObject({ status: 'measured', updatedAt, createdBy, photoIds });
    expect(await client.get('month', worked.monthId)).toMatchObject({ state: 'approved' });
    expect(await client.get('address', sawmill)).toMatchObject({ town: 'Eggiwil' });
    expect(await phone.list('projectTotal')).toMatchObject([{ projectId: project.id, cost: 340 }]);
    expect([await client.all('stem'), await client.all('conflict')]).toEqual([[], []]);
    expect((await client.call('GET', `/media/${remoteKey}`)).body).toBe('photo');
    for (const device of [phone, tablet, office]) expect(await unsent(device)).toBe(0);
  });

  test('a record that was acknowledged but never pulled comes back, and so does a new person', async () => {
    const { server, phone, office, stem, settle, backUp } = await firm();
    const restore = await backUp();
    const userId = await addUser(server.storage, server.companyId, {
      name: 'Käthi',
      email: 'kaethi@example.ch',
      role: 'worker',
    });
    await settle();
    await phone.create('stem', stem);
    await phone.sync.push();
    await restore();
    await settle(phone, office);
    const client = server.as(server.manager);
    expect([await client.all('stem'), await client.get('user', userId)]).toMatchObject([
      [{ volumeM3: 0.63 }],
      { email: 'kaethi@example.ch' },
    ]);
    expect(await unsent(phone)).toBe(0);
  });
});

test('the unsent changes export as a file that a server takes', async () => {
  const { server, phone, stack } = await firm();
  const remoteKey = await phone.files.add(bytesOf('photo'));
  await phone.create('photo', { ownerId: (await phone.create('logStack', stack)).id, remoteKey });
  const pieces = [];
  await exportUnsent(phone, (piece) => pieces.push(piece));
  const files = unzipSync(Buffer.concat(pieces));

  const client = server.as(server.worker);
  await client.upload(files[`files/${remoteKey}`]);
  expect(await client.push(JSON.parse(strFromU8(files['changes.json'])).items)).toMatchObject([
    { status: 'ok' },
    { status: 'ok' },
  ]);
});
