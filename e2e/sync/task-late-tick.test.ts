import { deleteTasks } from '@forestry/sync/tasks/commands';
import { finishTasks } from '@forestry/sync/tasks/finish';
import { expect, test } from 'vitest';
import { crewWith, open } from '../support/task-crew';

test.each(['before', 'after'])(
  'a series that was ended %s an offline tick stays ended, or is flagged',
  async (when) => {
    const { office, phone, settle, id, later } = await crewWith({ repeat: 'FREQ=DAILY' });
    if (when === 'after') await finishTasks(phone, [id]);
    later();
    const [next] = (await finishTasks(office, [id])).next;
    await deleteTasks(office, [next.id]);
    await settle(office);
    later();
    if (when === 'before') await finishTasks(phone, [id]);
    await settle();
    expect(await open(office)).toMatchObject(when === 'before' ? [{ id: next.id, syncState: 'conflict' }] : []);
  },
);
