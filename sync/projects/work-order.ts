import { starterEmergencyNumbers } from '@forestry/core/company/starters';
import { inCallOrder } from '@forestry/core/emergency/emergency-number';
import type { Project } from '@forestry/core/projects/project';
import type { WorkOrder } from '@forestry/core/projects/work-order';
import { readProjectContacts } from '../addresses/links';
import type { Reader } from '../local/reader';
import { listOpen } from '../tasks/queries';

const NO_LIMIT = -1;

/** Each code that would start a timer, once. */
async function readCodes(read: Reader, projectId: string): Promise<WorkOrder['codes']> {
  const codes = await read.list('qrCode', { where: { projectId } });
  const centres = await read.list('costCentre', { orderBy: ['code'] });
  return centres.flatMap((costCentre) => {
    const code = codes.find(({ costCentreId }) => costCentreId === costCentre.id);
    return code && costCentre.active ? [{ payload: code.payload, costCentre }] : [];
  });
}

export async function readWorkOrder(read: Reader, project: Project): Promise<WorkOrder> {
  const where = { projectId: project.id };
  const names = new Map((await read.pluck('user', ['id', 'name'])).map(({ id, name }) => [id, name]));
  const tasks = await listOpen(read, { where }, NO_LIMIT);
  const contacts = await readProjectContacts(read, project.id);
  const numbers = await read.list('emergencyNumber', { orderBy: ['id'] });
  return {
    project,
    tasks: tasks.map(({ title, dueDate, assigneeId }) => ({
      title,
      dueDate,
      assignee: assigneeId && names.get(assigneeId),
    })),
    contacts: contacts.map(({ address: { name, phone }, role, customer }) => ({
      name,
      phone,
      role,
      isCustomer: customer,
    })),
    numbers: numbers.length > 0 ? inCallOrder(numbers) : starterEmergencyNumbers(),
    sites: await read.list('site', { where, orderBy: ['sortName'] }),
    points: await read.pluck('rescuePoint', ['code', 'name', 'lat', 'lon', 'accessNote']),
    codes: await readCodes(read, project.id),
  };
}
