import { DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import type { RuleContext } from '@forestry/core/records/entity';
import type { Actor, EntityName, RecordOf } from '@forestry/core/records/types';
import type { Device } from '../device';
import type { Filter } from './query';
import type { Reader } from './reader';

const having = <E extends EntityName>(field: string, value: string): Filter<E> =>
  ({ where: { [field]: value } }) as Filter<E>;

/** What the rules see on a device: its own database, with the user's role as last received. */
export async function deviceContext(
  { user, clock }: Device,
  reader: Reader,
  get: RuleContext['get'] = (entity, id) => reader.get(entity, id),
): Promise<RuleContext> {
  const [row] = await reader.sql.all<{ role: Actor['role'] | null; timeZone: string | null }>(
    `SELECT coalesce(
        (SELECT body ->> '$.role' FROM bases WHERE entity = 'user' AND id = ?),
        (SELECT body ->> '$.role' FROM records_user WHERE id = ?)) AS role,
      (SELECT body ->> '$.timeZone' FROM records_company) AS timeZone`,
    [user.id, user.id],
  );
  return {
    side: 'device',
    actor: { id: user.id, companyId: user.companyId, role: row!.role ?? user.role },
    now: clock.now(),
    timeZone: row!.timeZone ?? DEFAULT_TIME_ZONE,
    get,
    find: <E extends EntityName>(entity: E, field: string, value: string): Promise<RecordOf<E>[]> =>
      reader.list(entity, having<E>(field, value)),
    has: async (entity, field, value) => (await reader.list(entity, { ...having(field, value), limit: 1 })).length > 0,
  };
}
