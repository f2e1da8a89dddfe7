import { finishTasks } from '@forestry/sync/tasks/finish';
import { describe, expect, test } from 'vitest';
import { firm, unsent } from '../support/firm';
import { loseReply } from '../support/link';

/** In which order A's tick, and B's tick and Undo, are made, and in which they arrive. */
const ORDERS = ['ABU', 'BAU', 'BUA'].flatMap((made) => ['ABU', 'BAU', 'BUA'].map((arriving) => [made, arriving]));

/** Sends a device's next `count` items. Their reply is lost, so the device learns nothing. */
async function arriveUnheard(device, count) {
  device.link.meddle = ({ payload }) => {
    const envelope = JSON.parse(payload);
    return loseReply(undefined, () => device.sendAs({ ...envelope, items: envelope.items.slice(0, count) }));
  };
  await expect(device.sync.push()).rejects.toThrow();
  device.link.meddle = undefined;
}

async function play(world, [made, arriving], acts) {
  const { server, phone: a, office: b, settle, later } = world;
  b.sendAs = (payload) => server.as(server.manager).call('POST', '/outbox', { payload });
  let itemsOfTick;
  for (const step of made) {
    later();
    await acts[step]();
    if (step === 'B') itemsOfTick = await unsent(b);
  }
  for (const step of arriving) await (step === 'B' ? arriveUnheard(b, itemsOfTick) : { A: a, U: b }[step].sync.push());
  await settle();
}

describe("27. taking back one's own edit takes back only that", () => {
  test.for(ORDERS)('a repeating task stays finished, with its next occurrence: made %s, arriving %s', async (order) => {
    const world = await firm();
    const { server, phone, office, tablet, settle } = world;
    const { id } = await tablet.create('task', { title: 'Oil the saw', dueDate: '2030-01-07', repeat: 'FREQ=WEEKLY' });
    await settle();
    let undo;
    await play(world, order, {
      A: () => finishTasks(phone, [id]),
      B: async () => ({ undo } = await finishTasks(office, [id])),
      U: () => undo(),
    });
    for (const device of [phone, office]) {
      expect(await device.list('task', { orderBy: ['dueDate'] })).toMatchObject([
        { done: true, doneBy: server.worker.id, syncState: 'synced' },
        { done: false, dueDate: '2030-01-14', syncState: 'synced' },
      ]);
    }
  });

  test.for(ORDERS)('a checklist step stays ticked: made %s, arriving %s', async (order) => {
    const world = await firm();
    const { phone, office, tablet, settle } = world;
    const taskId = (await tablet.create('task', { title: 'Service' })).id;
    const { id } = await tablet.create('checklistItem', { taskId, title: 'Chain' });
    await settle();
    const set = (device, done) => () => device.update('checklistItem', id, { done });
    await play(world, order, { A: set(phone, true), B: set(office, true), U: set(office, false) });
    expect(await office.get('checklistItem', id)).toMatchObject({ done: true, syncState: 'synced' });

    await set(office, false)();
    await settle();
    expect(await phone.get('checklistItem', id)).toMatchObject({ done: false, syncState: 'synced' });
  });

  test.for(ORDERS)('a record stays deleted: made %s, arriving %s', async (order) => {
    const world = await firm();
    const { phone, office, settle } = world;
    const { id } = await phone.create('address', { name: 'Gone' });
    await settle();
    const [A, B] = [phone, office].map((device) => () => device.remove('address', id));
    await play(world, order, { A, B, U: () => office.restore('address', id) });
    expect([(await office.get('address', id)).deleted, await office.count('conflict')]).toEqual([true, 0]);
  });

  test.for(ORDERS)("a colleague's other value is in force or flagged: made %s, arriving %s", async (order) => {
    const world = await firm();
    const { phone, office, sawmill } = world;
    const set = (device, town) => () => device.update('address', sawmill, { town });
    await play(world, order, { A: set(phone, 'Trub'), B: set(office, 'Eggiwil'), U: set(office, 'Langnau') });
    expect(JSON.stringify([await office.get('address', sawmill), await office.list('conflict')])).toContain('Trub');
  });

  test('an Undo after the tick has got through leaves a tick that its author had not seen', async () => {
    const { server, phone, office, settle, later } = await firm();
    const { id } = await office.create('task', { title: 'Oil the saw' });
    await settle();
    await finishTasks(phone, [id]);
    await settle(phone);
    later();
    const { undo } = await finishTasks(office, [id]);
    await settle(office);
    await undo();
    await settle();
    expect(await office.get('task', id)).toMatchObject({ done: true, doneBy: server.worker.id });
  });

  test('when both take their tick back, the task is open', async () => {
    const { phone, office, settle, later } = await firm();
    const { id } = await office.create('task', { title: 'Oil the saw', repeat: 'FREQ=DAILY' });
    await settle();
    const undos = [];
    for (const device of [phone, office]) undos.push((await (later(), finishTasks(device, [id]))).undo);
    await settle();
    for (const undo of undos) await (later(), undo());
    await settle();
    expect(await office.list('task')).toMatchObject([{ done: false, syncState: 'synced' }]);
  });
});
