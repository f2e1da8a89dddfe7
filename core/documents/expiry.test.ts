import { expect, test } from 'vitest';
import { expiryOf } from './expiry';

test('a document is valid through its last day, and gives notice 30 days ahead', () => {
  const states = ['2027-03-09', '2027-03-10', '2027-04-09', '2027-04-10'].map((date) => expiryOf(date, '2027-03-10'));
  expect(states).toEqual(['expired', 'soon', 'soon', 'valid']);
});
