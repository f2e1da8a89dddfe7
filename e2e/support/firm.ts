import { join } from 'node:path';
import { startSession } from '@forestry/server/accounts/sessions';
import { backup } from '@forestry/server/storage/backup';
import { restore } from '@forestry/server/storage/restore';
import { scratchDir } from '@forestry/server/testing/scratch';
import { create, testServer } from '@forestry/server/testing/test-server';
import { HttpApi } from '@forestry/sync/api/http-api';
import { systemClock } from '@forestry/sync/clock';
import { Engine } from '@forestry/sync/engine';
import { countOutbox, listOutbox } from '@forestry/sync/local/outbox';
import { memoryFileStore } from '@forestry/sync/node/memory-file-store';
import { sqliteDriver } from '@forestry/sync/node/sqlite-driver';
import { onTestFinished } from 'vitest';
import { linkTo } from './link';
import { snapshot } from './snapshot';

export const unsent = async (device) => (await countOutbox(device.sql)).unsent;
export const refusals = async (device) => (await listOutbox(device.sql, 'flagged')).map(({ problem }) => problem.code);
export const bytesOf = (text) => new TextEncoder().encode(text);

/** The real server, with a project, a wood list and an address, and three real engines that have downloaded them. */
export async function firm(serverOptions = {}) {
  const server = await testServer(serverOptions);
  const project = create('project', { name: 'Rämisgummen' });
  const woodList = create('woodList', { projectId: project.recordId, name: 'Los 1' });
  const sawmill = create('address', { name: 'Sägerei Bärtschi', town: 'Langnau' });
  await server.as(server.manager).push([project, woodList, sawmill]);
  const { epoch } = await server.storage.db.selectFrom('companies').select('epoch').executeTakeFirstOrThrow();
  const devices = [];

  /** A device's engine, with its `link`, `clock.skewMs`, `fileStore` and `driver` attached for the test to meddle with. */
  async function device(user, options = {}) {
    const { file = join(scratchDir(), 'device.db'), fileStore = memoryFileStore(), ...more } = options;
    const link = linkTo(() => server.app);
    const clock = {
      ...systemClock,
      skewMs: 0,
      now: () => Date.now() + server.clock.shiftMs + clock.skewMs,
      ...more.clock,
    };
    const connect = (token) => new HttpApi({ baseUrl: '', token, clock, adapter: link.adapter });
    const driver = sqliteDriver(file);
    const engine = await Engine.open({ user, epoch, driver, api: connect(user.token), fileStore, ...more, clock });
    const signInAgain = async () => {
      user.token = await startSession(server.storage, server.company, user.id);
      engine.device.api = connect(user.token);
    };
    const reopen = async () => {
      devices.splice(devices.indexOf(engine), 1);
      await engine.close();
      return device(user, { ...options, file, fileStore });
    };
    devices.push(Object.assign(engine, { link, clock, fileStore, driver, signInAgain, reopen }));
    onTestFinished(() => engine.close());
    return engine;
  }

  /** Syncs the devices in the given order, or all of them, until nothing moves. */
  async function settle(...which) {
    for (let round = 0; round < 4; round++)
      for (const engine of which.length ? which : devices) await engine.sync.syncOnce();
  }

  /** Takes a backup, or with `snapshot` a plain copy. The returned function puts it back and signs every device in again. */
  async function backUp(way = 'restore') {
    const file = join(scratchDir(), 'backup.tar.gz');
    const putBack =
      way === 'snapshot'
        ? await snapshot(server.storage, scratchDir())
        : await backup(server.storage, file).then(() => () => restore(server.storage, file, true));
    return async () => {
      await putBack();
      for (const engine of devices) await engine.signInAgain();
    };
  }

  const [office, phone, tablet] = [
    await device(server.manager),
    await device(server.worker),
    await device(server.colleague),
  ];
  for (const engine of devices) await engine.sync.syncOnce();
  const work = { projectId: project.recordId, costCentreId: server.costCentreId };
  const timber = { woodListId: woodList.recordId, species: 'Spruce', assortment: 'Sawlog', grade: 'B' };
  return {
    server,
    office,
    phone,
    tablet,
    device,
    settle,
    backUp,
    work,
    sawmill: sawmill.recordId,
    /** Lets time pass on the server and on every device. */
    later: (ms = 60_000) => void (server.clock.shiftMs += ms),
    entry: (from, to, day = '2026-03-10') => ({ ...work, start: `${day}T${from}:00Z`, end: to && `${day}T${to}:00Z` }),
    stack: { ...timber, method: 'section', lengthM: 4, widthM: 3, heightsM: [1, 1.2, 1.1] },
    stem: { ...timber, lengthM: 5, diametersCm: [40] },
  };
}
