import { addUser } from '../accounts/accounts';
import { addCompany, findCompany } from '../accounts/companies';
import { startSession } from '../accounts/sessions';
import type { Storage } from '../storage/storage';
import { writeCompany } from '../sync/write';

/** A company with a manager and two workers, each signed in. They have no passwords, since hashing is slow. */
export async function seedCompany(storage: Storage, domain = 'example.ch') {
  const companyId = await addCompany(storage, { name: 'Forst Trub', canton: 'BE' });
  const writer = await findCompany(storage, companyId);
  const person = async (name: string, role: 'worker' | 'manager') => {
    const email = `${name.toLowerCase()}@${domain}`;
    const id = await addUser(storage, companyId, { name, email, role, weeklyTargetHours: 40 });
    return { id, companyId, role, email, token: await startSession(storage, writer.company, id) };
  };
  const people = {
    manager: await person('Vreni', 'manager'),
    worker: await person('Ueli', 'worker'),
    colleague: await person('Res', 'worker'),
  };
  const centres = await writeCompany(storage, writer, (ledger) =>
    ledger.run(() => ledger.find('costCentre', 'code', '100')),
  );
  return { companyId, company: writer.company, costCentreId: centres[0]!.id, ...people };
}
