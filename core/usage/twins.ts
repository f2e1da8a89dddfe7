import { groupBy } from '../lists/group-by';
import type { Usage } from './usage';

type Booking = Pick<Usage, 'id' | 'userId' | 'resourceId' | 'projectId' | 'date' | 'createdBy'>;

/** The ids of bookings that two authors made for the same person, resource, project and day. */
export function findTwinUsages(usages: readonly Booking[]): Set<string> {
  const groups = groupBy(usages, ({ userId, resourceId, projectId, date }) =>
    [userId, resourceId, projectId, date].join('|'),
  );
  const twins = [...groups.values()].filter((group) => new Set(group.map(({ createdBy }) => createdBy)).size > 1);
  return new Set(twins.flat().map(({ id }) => id));
}
