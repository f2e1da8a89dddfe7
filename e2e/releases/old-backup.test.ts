import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchDir } from '@forestry/server/testing/scratch';
import { HttpApi } from '@forestry/sync/api/http-api';
import { Engine } from '@forestry/sync/engine';
import { memoryFileStore } from '@forestry/sync/node/memory-file-store';
import { sqliteDriver } from '@forestry/sync/node/sqlite-driver';
import * as tar from 'tar';
import { expect, onTestFinished, test } from 'vitest';
import { refusals, unsent } from '../support/firm';
import { runCli, serve } from '../support/server-process';

test('after a step back to a backup of 0.1.0, what cannot be verified stays flagged until its author returns', async () => {
  const dir = scratchDir();
  await tar.extract({ file: join(import.meta.dirname, '0.1.0.tar.gz'), cwd: dir });
  const { password } = JSON.parse(readFileSync(join(dir, 'facts.json'), 'utf8'));
  const place = { dataDir: join(dir, 'restored') };
  let server;
  onTestFinished(() => server.stop());
  async function restore() {
    await server?.stop();
    expect((await runCli(place, ['restore', join(dir, 'backup.tar.gz'), '--force'])).stderr).toBe('');
    await runCli(place, ['user', 'password', 'worker@example.ch', '--password-stdin'], password);
    server = await serve(place);
  }
  async function signIn(name, database = `${name}.db`) {
    const api = new HttpApi({ baseUrl: server.url });
    const { user, epoch } = await api.signIn(`${name}@example.ch`, password);
    const driver = sqliteDriver(join(dir, database));
    const device = await Engine.open({ user, epoch, api, driver, fileStore: memoryFileStore() });
    await device.sync.syncOnce();
    return device;
  }

  await restore();
  const office = await signIn('manager');
  const project = await office.create('project', { name: 'Napf' });
  await office.sync.syncOnce();
  let phone = await signIn('worker');
  const task = await phone.create('task', { title: 'Fence' });
  const list = await phone.create('woodList', { name: 'Los 9', projectId: project.id });
  await phone.sync.syncOnce();
  await Promise.all([office.close(), phone.close()]);

  await restore();
  phone = await signIn('worker');
  const fresh = await signIn('manager', 'fresh.db');
  expect([(await fresh.get('task', task.id))?.title, await fresh.get('project', project.id)]).toEqual([
    'Fence',
    undefined,
  ]);
  expect(await refusals(phone)).toContain('forbidden');
  expect(await phone.get('project', project.id)).toMatchObject({ name: 'Napf', syncState: 'conflict' });

  await signIn('manager');
  for (const device of [phone, phone, fresh]) await device.sync.syncOnce();
  expect([await unsent(phone), (await fresh.get('woodList', list.id))?.name]).toEqual([0, 'Los 9']);
});
