import { expect, test } from 'vitest';
import { trashDaysLeft, trashStart } from './trash';

test('a record can be restored for 30 days', () => {
  const deletedAt = '2027-03-01T10:00:00.000Z';
  const state = (now) => [deletedAt > trashStart(Date.parse(now)), trashDaysLeft(deletedAt, Date.parse(now))];
  expect(state('2027-03-01T09:00:00Z')).toEqual([true, 30]);
  expect(state('2027-03-31T09:59:00Z')).toEqual([true, 1]);
  expect(state('2027-03-31T10:00:00Z')).toEqual([false, 0]);
});
