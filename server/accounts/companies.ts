import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import type { Canton } from '@forestry/core/company/company';
import { starterRecords } from '@forestry/core/company/starters';
import { name as companyName } from '@forestry/core/records/fields';
import { createItem } from '@forestry/core/wire/create-item';
import { LIMITS } from '@forestry/core/wire/limits';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { Failure } from '../failure';
import { starterHolidays } from '../holidays';
import type { Storage } from '../storage/storage';
import { serverActor, type Caller } from '../sync/caller';
import { newEpoch } from '../sync/epoch';
import { newSealKey } from '../sync/seals';
import { applyAll, writeCompany, writeWithin } from '../sync/write';

export interface NewCompany {
  name: string;
  canton?: Canton;
  sample?: boolean;
}

export async function addCompany(storage: Storage, details: NewCompany): Promise<string> {
  const name = companyName.safeParse(details.name).data;
  if (!name) throw new Failure(400, 'invalid', `A company's name has 1 to ${LIMITS.textLength} characters`);
  const id = newId();
  const starters = [...starterRecords(details.canton), ...(await starterHolidays(details.canton))];
  await storage.db.transaction().execute(async (transaction) => {
    const { company } = await transaction
      .insertInto('companies')
      .values({
        company: sql<number>`(select coalesce(max(company), 0) + 1 from companies)`,
        id,
        time_zone: DEFAULT_TIME_ZONE,
        active: 1,
        version: 0,
        epoch: newEpoch(),
        past_epochs: '{}',
        seal_key: newSealKey(),
      })
      .returning('company')
      .executeTakeFirstOrThrow();
    await writeWithin(transaction, storage, { company, actor: serverActor(id) }, async (ledger) => {
      await ledger.run(() => ledger.put('company', id, { ...details, name, timeZone: DEFAULT_TIME_ZONE }));
      await applyAll(
        starters.map(([entity, values]) => createItem(entity, values)),
        ledger,
      );
    });
  });
  return id;
}

/** The server itself, at work in that company. */
export async function findCompany({ db }: Storage, id: string): Promise<Caller> {
  const row = await db.selectFrom('companies').select('company').where('id', '=', id).executeTakeFirst();
  if (!row) throw new Failure(404, 'not_found', `There is no company with the id ${id}`);
  return { company: row.company, actor: serverActor(id) };
}

export async function listCompanies({ db }: Storage): Promise<{ id: string; active: boolean; server: Caller }[]> {
  const rows = await db.selectFrom('companies').select(['company', 'id', 'active']).orderBy('company').execute();
  return rows.map(({ company, id, active }) => ({ id, active: !!active, server: { company, actor: serverActor(id) } }));
}

export async function setSubscription(storage: Storage, companyId: string, active: boolean): Promise<void> {
  await writeCompany(storage, await findCompany(storage, companyId), (_ledger, transaction) =>
    transaction
      .updateTable('companies')
      .set({ active: Number(active) })
      .where('id', '=', companyId)
      .execute(),
  );
}
