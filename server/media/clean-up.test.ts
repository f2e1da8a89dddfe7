import { existsSync, readdirSync } from 'node:fs';
import { DAY_MS } from '@forestry/core/calendar/zone';
import { expect, test } from 'vitest';
import { readFiles } from '../testing/read-files';
import { textPdf } from '../testing/sample-files';
import { create, remove, testServer, update } from '../testing/test-server';
import { serverActor, writeCompany } from '../sync/write';
import { cleanUpFiles } from './clean-up';

async function office() {
  const server = await testServer();
  const { storage, clock, companyId } = server;
  const client = server.as(server.manager);
  return {
    ...server,
    client,
    async file(bytes) {
      const item = create('document', { title: 'Paper', fileKey: await client.upload(bytes) });
      await client.push([item]);
      return { id: item.recordId, key: item.payload.fileKey };
    },
    /** Lets the days pass, cleans up, and tells which of the files are left. */
    async leftAfter(days, ...keys) {
      clock.shiftMs += days * DAY_MS;
      await cleanUpFiles(storage);
      return keys.map((key) => existsSync(storage.media.pathOf(companyId, key)));
    },
  };
}

test('a trashed document loses its file, earlier versions, thumbnail and text after 30 days, and not before', async () => {
  const { storage, client, file, leftAfter } = await office();
  const { id, key: first } = await file('first version');
  const second = await client.upload(await textPdf(['Vertrag']));
  await client.push([update('document', id, { fileKey: second })]);
  await readFiles(storage);
  const keys = [first, second, (await client.all('documentText'))[0].thumbnailKey];
  expect(await leftAfter(40, ...keys)).toEqual([true, true, true]);

  await client.push([remove('document', id)]);
  expect(await leftAfter(29, ...keys)).toEqual([true, true, true]);
  expect(await leftAfter(2, ...keys)).toEqual([false, false, false]);
  expect(await client.all('documentText')).toMatchObject([{ text: '' }]);
  expect((await client.call('GET', `/media/${second}`)).statusCode).toBe(404);
});

test('a file stays while a live document, a photo or an open conflict names it', async () => {
  const { storage, company, companyId, manager, client, file, leftAfter } = await office();
  const [shared, , contested, owner] = [
    await file('same'),
    await file('same'),
    await file('contested'),
    await file('owner'),
  ];
  const photo = create('photo', { ownerId: owner.id, remoteKey: await client.upload('photo') });
  const [loser, stray] = [await client.upload('lost an edit'), await client.upload('in no record')];
  await client.push([
    photo,
    remove('photo', photo.recordId),
    remove('document', shared.id),
    remove('document', contested.id),
  ]);
  const side = (values) => ({ values, userId: manager.id, at: new Date().toISOString() });
  await writeCompany(storage, { company, actor: serverActor(companyId) }, (ledger) =>
    ledger.keep(
      { entity: 'document', id: contested.id },
      { kind: 'edit', kept: side({}), lost: side({ fileKey: loser }) },
    ),
  );
  const keys = [shared.key, photo.payload.remoteKey, contested.key, loser, stray];
  expect(await leftAfter(31, ...keys)).toEqual([true, true, true, true, false]);

  await client.push([remove('conflict', (await client.all('conflict'))[0].id)]);
  expect(await leftAfter(0, ...keys)).toEqual([true, true, false, false, false]);
});

test('an upload that was begun and left is removed after a week', async () => {
  const { storage, client, leftAfter } = await office();
  const headers = {
    'tus-resumable': '1.0.0',
    'upload-length': '9',
    'upload-metadata': `sha256 ${btoa('a'.repeat(64))}`,
  };
  await client.call('POST', '/media/uploads', { headers });
  await leftAfter(6);
  expect(readdirSync(storage.media.partialFolders.resumable)).toHaveLength(2);
  await leftAfter(2);
  expect(readdirSync(storage.media.partialFolders.resumable)).toEqual([]);
});
