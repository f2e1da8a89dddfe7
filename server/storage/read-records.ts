import type { EntityName, RecordOf } from '@forestry/core/records/types';
import { holds } from '../sync/visibility';
import type { Db } from './tables';

/** A company's records of one type, deleted ones included, for a command that only reads. */
export async function readRecords<E extends EntityName>(
  db: Db,
  company: number,
  entity: E,
  having?: { field: keyof RecordOf<E> & string; value: string },
): Promise<RecordOf<E>[]> {
  let query = db.selectFrom('records').select('body').where('company', '=', company).where('entity', '=', entity);
  if (having) query = query.where(holds('body', `"${having.field}":${JSON.stringify(having.value)}`));
  const records = (await query.execute()).map(({ body }): RecordOf<E> => JSON.parse(body));
  return records.filter((record) => !record.erased && (!having || record[having.field] === having.value));
}
