import { open } from 'node:fs/promises';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import { additionsTo } from '@forestry/core/imports/addresses/completion';
import type { AddressValues } from '@forestry/core/addresses/address';
import { openImport, planImport, type ImportFile } from '@forestry/core/imports/file';
import type { Firm, ImportEntity, Plan } from '@forestry/core/imports/subject';
import type { EntityName, RecordOf } from '@forestry/core/records/types';
import { createItem } from '@forestry/core/wire/create-item';
import { LIMITS } from '@forestry/core/wire/limits';
import { findCompany } from '../accounts/accounts';
import type { Storage } from '../storage/storage';
import { applyAll, writeCompany } from '../sync/write';

export { planImport };

// Node 20's own decoder misreads Windows-1252, in which Excel saves ’, € and Œ.
globalThis.TextDecoder = TextDecoder as typeof globalThis.TextDecoder;

/** For a dry run without a company. */
export const NO_FIRM: Firm = { timeZone: DEFAULT_TIME_ZONE, records: async () => [] };

/** Reads no further than the limit, whatever the path is. */
export async function openImportFile(entity: ImportEntity, path: string): Promise<ImportFile> {
  const file = await open(path);
  const bytes = Buffer.concat(await file.createReadStream({ end: LIMITS.importBytes }).toArray());
  return openImport(entity, bytes);
}

export interface ImportOptions {
  dryRun?: boolean;
  complete?: boolean;
}

/** The comparison takes no lock, so the company's devices go on syncing. The write is one transaction. */
export async function importInto(
  storage: Storage,
  companyId: string,
  file: ImportFile,
  { dryRun, complete }: ImportOptions,
): Promise<Plan> {
  const writer = await findCompany(storage, companyId);
  const { db } = storage;
  const companyRow = db.selectFrom('companies').select('time_zone').where('company', '=', writer.company);
  const plan = await planImport(file, {
    timeZone: (await companyRow.executeTakeFirstOrThrow()).time_zone,
    async records<E extends EntityName>(entity: E): Promise<RecordOf<E>[]> {
      const rows = db.selectFrom('records').select('body').where('company', '=', writer.company);
      return (await rows.where('entity', '=', entity).execute()).map(({ body }) => JSON.parse(body));
    },
  });
  if (dryRun) return plan;

  await writeCompany(storage, writer, async (ledger) => {
    const records = plan.entries.flatMap((entry) => entry.records);
    await applyAll(
      records.map(({ entity, id, values }) => createItem(entity, values, id)),
      ledger,
    );
    for (const { completion, values } of complete ? plan.entries : []) {
      const known = completion && (await ledger.get('address', completion.id));
      if (!known) continue;
      const payload = additionsTo(known, values as AddressValues).values;
      await applyAll(
        [{ entity: 'address', recordId: known.id, op: 'update', payload, baseVersion: known.version }],
        ledger,
      );
    }
  });
  return plan;
}
