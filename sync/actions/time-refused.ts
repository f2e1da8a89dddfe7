import type { RecordOf } from '@forestry/core/records/types';
import type { Reader } from '../local/reader';

type Counted = 'timeEntry' | 'absence';

/** Each record with a refused change, as it is without its unsent changes. */
const REFUSED = `SELECT DISTINCT b.entity, b.body FROM outbox o
  JOIN bases b ON b.entity = o.entity AND b.id = o.record_id
  WHERE o.problem IS NOT NULL AND o.entity IN ('timeEntry', 'absence')`;

export async function readRefused({ sql }: Reader): Promise<{ [E in Counted]: RecordOf<E>[] }> {
  const rows = await sql.all<{ entity: Counted; body: string }>(REFUSED);
  const all = <E extends Counted>(name: E): RecordOf<E>[] =>
    rows.filter(({ entity }) => entity === name).map(({ body }) => JSON.parse(body));
  return { timeEntry: all('timeEntry'), absence: all('absence') };
}

/** A change that the server refused stays on show, but counts nothing, so the figures are the same on every device. */
export function withoutRefused<Part extends { id: string }, Whole extends Part & RecordOf<Counted>>(
  records: readonly Part[],
  refused: readonly Whole[],
  wanted: (record: Whole) => boolean,
): Part[] {
  const ids = new Set(refused.map(({ id }) => id));
  const accepted = refused.filter((record) => record.version > 0 && !record.deleted && wanted(record));
  return [...records.filter(({ id }) => !ids.has(id)), ...accepted];
}
