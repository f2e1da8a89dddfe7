import { existsSync, mkdtempSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@forestry/core/calendar/zone';
import { expect, test } from 'vitest';
import { readFiles } from '../testing/read-files';
import { textPdf } from '../testing/sample-files';
import { create, remove, testServer, update } from '../testing/test-server';
import { writeCompany } from '../sync/write';
import { serverActor } from '../sync/caller';
import { cleanUp } from './clean-up';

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
      await cleanUp(storage);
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
  expect(await client.all('documentText')).toEqual([]);
  expect(JSON.stringify(await client.pull())).not.toMatch(/Vertrag|Paper/);
  expect((await client.call('GET', `/media/${second}`)).statusCode).toBe(404);
});

test('a file stays while a live document or an open conflict names it', async () => {
  const { storage, company, companyId, manager, client, file, leftAfter } = await office();
  const [shared, , contested] = [await file('same'), await file('same'), await file('contested')];
  const photo = create('photo', { ownerId: contested.id, remoteKey: await client.upload('photo') });
  const [loser, stray] = [await client.upload('lost an edit'), await client.upload('in no record')];
  await client.push([photo, remove('photo', photo.recordId), remove('document', shared.id)]);
  const side = (values) => ({ values, userId: manager.id, at: new Date().toISOString() });
  const clash = { kind: 'edit', kept: side({}), lost: side({ fileKey: loser }) };
  await writeCompany(storage, { company, actor: serverActor(companyId) }, (ledger) =>
    ledger.run(() => ledger.keep({ entity: 'document', id: contested.id }, clash)),
  );
  const keys = [shared.key, contested.key, loser, photo.payload.remoteKey, stray];
  expect(await leftAfter(31, ...keys)).toEqual([true, true, true, false, false]);

  await client.push([remove('conflict', (await client.all('conflict'))[0].id)]);
  expect(await leftAfter(0, ...keys)).toEqual([true, true, false, false, false]);
  await leftAfter(31);
  expect((await client.pull()).records.conflict).toMatchObject([{ erased: true }]);
});

test('the scratch folder of a backup that was killed is removed after a day', async () => {
  const { storage, leftAfter } = await office();
  const scratch = mkdtempSync(join(storage.media.root, 'scratch-'));
  await leftAfter(0.5);
  expect(existsSync(scratch)).toBe(true);
  await leftAfter(1);
  expect(existsSync(scratch)).toBe(false);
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
