import { expect, test } from 'vitest';
import { firm } from '../support/firm';

const outcome = (change) =>
  change.then(
    () => 'ok',
    ({ problem }) => problem.code,
  );

test('a stack starts as new, moves one step at a time, and goes back only for a manager', async () => {
  const { phone, office, settle, stack } = await firm();
  expect(await outcome(phone.create('logStack', { ...stack, status: 'ready' }))).toBe('status_step');
  const { id } = await phone.create('logStack', stack);
  const step = (device, status) => outcome(device.update('logStack', id, { status }));
  const outcomes = [];
  for (const status of ['delivered', 'measured', 'ready', 'measured']) outcomes.push(await step(phone, status));
  await settle();
  for (const status of ['new', 'measured']) outcomes.push(await step(office, status));
  expect(outcomes).toEqual(['status_step', 'ok', 'ok', 'status_step', 'status_step', 'ok']);
  await settle();
  expect(await phone.get('logStack', id)).toMatchObject({ status: 'measured', syncState: 'synced' });
});

test('the author or a manager deletes: a stack only while new, and a wood list only when empty', async () => {
  const { phone, tablet, office, settle, stack } = await firm();
  const { id } = await phone.create('logStack', stack);
  await settle();
  expect(await outcome(tablet.remove('logStack', id))).toBe('forbidden');
  expect(await outcome(office.remove('woodList', stack.woodListId))).toBe('in_use');
  await office.update('logStack', id, { status: 'measured' });
  expect(await outcome(office.remove('logStack', id))).toBe('stack_not_new');
  await office.update('logStack', id, { status: 'new' });
  await office.remove('logStack', id);
  await office.remove('woodList', stack.woodListId);
  await settle();
  expect([await phone.count('logStack'), await phone.count('woodList')]).toEqual([0, 0]);
});

test('an estimate is above 0 and at most 500 m³', async () => {
  const { phone, stack } = await firm();
  const estimates = [0, 0.004, 0.01, 500, 500.01].map((volumeM3) =>
    outcome(phone.create('logStack', { ...stack, method: 'estimate', volumeM3 })),
  );
  expect(await Promise.all(estimates)).toEqual(['out_of_range', 'out_of_range', 'ok', 'ok', 'out_of_range']);
});

test('a total is the sum of the rounded volumes', async () => {
  const { phone, stem } = await firm();
  for (let count = 0; count < 3; count++) await phone.create('stem', stem);
  // Unrounded, three of 0.6283 m³ would make 1.88.
  const totals = await phone.totals('stem', { sum: 'volumeM3', by: 'woodListId' });
  expect(totals.get(stem.woodListId)).toEqual({ count: 3, sum: 1.89 });
});

test('only managers edit species and assortments', async () => {
  const { phone, office } = await firm();
  for (const list of ['species', 'assortment']) {
    const outcomes = await Promise.all([phone, office].map((device) => outcome(device.create(list, { name: 'Arve' }))));
    expect(outcomes).toEqual(['forbidden', 'ok']);
  }
});
