import { tableOf } from '@forestry/sync/local/query';
import { storedEntities } from '@forestry/sync/local/schema';

/** Every row of every record table on a device, hidden and deleted ones too. */
export async function heldRows(sql) {
  const selects = (await storedEntities(sql)).map(
    (entity) => `SELECT '${entity}' AS entity, version, deleted, search, json(body) AS body FROM ${tableOf(entity)}`,
  );
  return sql.all(selects.join(' UNION ALL '));
}
