import { ENTITIES } from '@forestry/core/records/registry';
import { columnOf, tableOf } from '../local/query';

/** SQL for whether a record on this device names the file whose key is in `column`. */
export function isNamedSql(column: string): string {
  const tests = ENTITIES.flatMap(({ name, files = [] }) =>
    files.map((field) => `EXISTS (SELECT 1 FROM ${tableOf(name)} WHERE ${columnOf(field)} = +${column})`),
  );
  return `(${tests.join(' OR ')})`;
}

/** SQL for whether a row of `files` belongs to an unsent change, a half-filled form or an open conflict. */
export const IS_UNSETTLED = `(
  files.key IN (SELECT j.value FROM outbox o, json_each(o.files) j WHERE o.files IS NOT NULL)
  OR EXISTS (SELECT 1 FROM kept WHERE instr(kept.value, files.key))
  OR EXISTS (SELECT 1 FROM records_conflict WHERE deleted = 0 AND instr(json(body), files.key)))`;
