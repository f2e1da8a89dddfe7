import { addSteps } from '@forestry/sync/tasks/checklist';
import { listOpen } from '@forestry/sync/tasks/queries';
import { expect } from 'vitest';
import { firm, unsent } from './firm';

export const open = (device) => listOpen(device, {}, 100);
export const titles = (records) => records.map(({ title }) => title);

/** The crew on 27 March 2027, with a task and its two steps on every device. */
export async function crewWith(fields) {
  const crew = await firm();
  const at = (instant) => crew.later(Date.parse(instant) - crew.office.clock.now());
  const devices = [crew.office, crew.phone, crew.tablet];
  const travel = async (instant) => {
    at(instant);
    for (const device of devices) await device.signInAgain();
  };
  await travel('2027-03-27T08:00Z');
  const { id } = await crew.office.create('task', { title: 'Depot check', dueDate: '2027-03-27', ...fields });
  await crew.office.write((writer) => addSteps(writer, id, ['Ropes', ' ', 'First aid']));
  await crew.settle();
  async function expectCalm() {
    for (const device of devices) expect([await device.list('conflict'), await unsent(device)]).toEqual([[], 0]);
  }
  return { ...crew, id, travel, devices, expectCalm };
}
