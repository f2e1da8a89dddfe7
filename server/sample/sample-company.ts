import { Readable } from 'node:stream';
import { dateIn, DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import { plusDays } from '@forestry/core/calendar/dates';
import { createItem } from '@forestry/core/wire/create-item';
import { addUser } from '../accounts/accounts';
import { addCompany, findCompany } from '../accounts/companies';
import { generatePassword } from '../accounts/passwords';
import { noteUpload } from '../media/access';
import type { Storage } from '../storage/storage';
import { applyAll, writeCompany } from '../sync/write';
import { sampleAddresses } from './addresses';
import { sampleDocuments, sampleFiles } from './documents';
import { samplePlaces } from './places';
import { sampleTasks } from './tasks';
import type { Sample } from './sample';
import { sampleTimber } from './timber';
import { sampleTime, SAMPLE_DAYS } from './time';

const PEOPLE = [
  { name: 'Sample manager', email: 'manager@example.ch', role: 'manager' },
  { name: 'Sample worker', email: 'worker@example.ch', role: 'worker' },
] as const;

const MANAGED = [samplePlaces, sampleAddresses, sampleTasks, sampleDocuments];

function sampleProjects(today: string): Sample['projects'] {
  const project = (name: string, from: number, to: number, more: object): Sample['projects'][number] =>
    createItem('project', { name, startDate: plusDays(today, from), endDate: plusDays(today, to), ...more });
  return [
    project('Holzschlag Rämisgummen', -35, 25, { outputTarget: 420, outputUnit: 'm3', budget: 38_000 }),
    project('Jungwaldpflege Bäregg', -21, 40, { outputTarget: 160, outputUnit: 'h', budget: 12_500 }),
    project('Waldstrasse Chrümpel', -10, 60, { budget: 9000 }),
  ];
}

/** Makes a company to look at, if the store is empty, and prints its sign-ins. */
export async function offerSample(storage: Storage): Promise<void> {
  if (await storage.db.selectFrom('companies').select('id').executeTakeFirst()) return;
  const today = dateIn(storage.now(), DEFAULT_TIME_ZONE);
  const companyId = await addCompany(storage, { name: 'Sample forestry firm', canton: 'BE', sample: true });
  const userIds: string[] = [];
  console.log('A sample company was made. These sign-ins are shown only once:');
  for (const person of PEOPLE) {
    const password = generatePassword();
    userIds.push(await addUser(storage, companyId, { ...person, startDate: plusDays(today, -SAMPLE_DAYS) }, password));
    console.log(`  ${person.role.padEnd(8)} ${person.email.padEnd(20)} ${password}`);
  }

  const [managerId, workerId] = userIds as [string, string];
  const { company } = await findCompany(storage, companyId);
  const projects = sampleProjects(today);
  const manager = { company, actor: { id: managerId, companyId, role: 'manager' } } as const;
  const fileKeys: string[] = [];
  for (const bytes of await sampleFiles()) {
    const file = await storage.media.store(companyId, Readable.from([bytes]));
    await noteUpload(storage, manager, file);
    fileKeys.push(file.key);
  }
  for (const actor of [manager.actor, { id: workerId, companyId, role: 'worker' }] as const) {
    await writeCompany(storage, { company, actor }, async (ledger) => {
      const costCentres = await ledger.run(() => ledger.find('costCentre', 'companyId', companyId));
      const costCentreIds = [...costCentres].sort((a, b) => a.code.localeCompare(b.code)).map(({ id }) => id);
      const sample: Sample = { today, fileKeys, now: ledger.now, managerId, workerId, projects, costCentreIds };
      const shared =
        actor.role === 'manager' ? [...projects, ...MANAGED.flatMap((part) => part(sample))] : sampleTimber(sample);
      await applyAll([...shared, ...sampleTime(sample, actor)], ledger);
    });
  }
}
