import { addSteps, readChecklist } from '@forestry/sync/tasks/checklist';
import { postponeTasks } from '@forestry/sync/tasks/commands';
import { finishTasks, reopenTasks } from '@forestry/sync/tasks/finish';
import { listDone } from '@forestry/sync/tasks/queries';
import { applyTemplate, saveTemplate } from '@forestry/sync/tasks/templates';
import { describe, expect, test } from 'vitest';
import { crewWith, open } from '../support/task-crew';

const EDITS = {
  notes: (device, id) => device.update('task', id, { notes: 'Bring the key' }),
  assignee: (device, id, crew) => device.update('task', id, { assigneeId: crew.server.colleague.id }),
  repeat: (device, id) => device.update('task', id, { repeat: 'FREQ=WEEKLY' }),
  date: (device, id) => postponeTasks(device, [id], '2027-04-20'),
  'new step': (device, id) => device.write((writer) => addSteps(writer, id, ['Helmets'])),
  'removed step': async (device, id) => device.remove('checklistItem', (await readChecklist(device, id))[0].id),
};

describe.each(['phone', 'office'])('when the %s reopens the last occurrence and ticks it again', (reopener) => {
  test.each(Object.keys(EDITS))('the next one keeps its edit: %s', async (edit) => {
    const crew = await crewWith({ repeat: 'FREQ=DAILY' });
    const { phone, id } = crew;
    const [next] = (await finishTasks(phone, [id])).next;
    await EDITS[edit](phone, next.id, crew);
    const [{ notes, assigneeId, repeat, dueDate, steps }] = await open(phone);
    if (reopener === 'office') await crew.settle();
    await reopenTasks(crew[reopener], [id]);
    await finishTasks(crew[reopener], [id]);
    await crew.settle();
    const [kept, ...others] = await open(crew.tablet);
    expect([kept, others]).toMatchObject([{ id: next.id, repeat, dueDate, steps }, []]);
    expect([kept.notes ?? null, kept.assigneeId ?? null]).toEqual([notes ?? null, assigneeId ?? null]);
    await crew.expectCalm();
  });
});

test('an edit of the finished occurrence does not keep reopening from taking the next one back', async () => {
  const { phone, id } = await crewWith({ repeat: 'FREQ=DAILY;COUNT=3' });
  await finishTasks(phone, [id]);
  await phone.update('task', id, { notes: 'Not done after all' });
  await reopenTasks(phone, [id]);
  await (await finishTasks(phone, [id])).undo();
  expect(await open(phone)).toMatchObject([{ id }]);
});

test('exceptions are handed on from occurrence to occurrence', async () => {
  const repeatExceptions = [{ date: '2027-04-10' }, { date: '2027-04-17', movedTo: '2027-04-15' }];
  const { phone, office, settle } = await crewWith({ repeat: 'FREQ=WEEKLY', repeatExceptions });
  const dates = [];
  for (const device of [phone, office, phone]) {
    dates.push((await finishTasks(device, [(await open(device))[0].id])).next[0].dueDate);
    await settle();
  }
  expect(dates).toEqual(['2027-04-03', '2027-04-15', '2027-04-24']);
});

test('a finished series of three times is three times in a template', async () => {
  const { office, id, work } = await crewWith({ repeat: 'FREQ=DAILY;COUNT=3' });
  await office.update('task', id, { projectId: work.projectId });
  let taskId;
  for (let tick = 0; tick < 3; tick++) {
    taskId = (await open(office))[0].id;
    await finishTasks(office, [taskId]);
  }
  for (const source of [{ taskId }, { projectId: work.projectId }]) {
    expect((await saveTemplate(office, 'Depot', source)).tasks).toMatchObject([{ repeat: 'FREQ=DAILY;COUNT=3' }]);
  }
});

test.each([0, null])('a template’s "weekly on Friday" begins on a Friday (day %s)', async (offsetDays) => {
  const { office } = await crewWith({});
  const tasks = [{ title: 'Report', repeat: 'FREQ=WEEKLY;BYDAY=FR', offsetDays }];
  await applyTemplate(office, await office.create('taskTemplate', { name: 'Week', tasks }), {
    startDate: '2027-04-07',
  });
  expect((await open(office)).at(-1)).toMatchObject({ title: 'Report', dueDate: '2027-04-09' });
});

test('Done names nobody for a task whose finisher is not known', async () => {
  const { office, server } = await crewWith({});
  await office.create('task', { title: 'Imported', done: true, assigneeId: server.worker.id });
  expect(await listDone(office, {}, 9)).toMatchObject([{ personName: undefined }]);
});
