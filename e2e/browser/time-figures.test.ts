import { update } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { browserTimeFirm, SOON } from '../support/browser-time-firm';

test('a manager sets a contract, back-dates a rate and sees the marked days', async () => {
  const firm = await browserTimeFirm();
  await firm.push(firm.worker, firm.entry('2026-03-09', '06:00', '11:00'), firm.entry('2026-03-09', '11:45', '16:00'));
  await firm.push(firm.manager, update('user', firm.worker.id, { staffCategory: 'Apprentice' }));
  const office = await firm.signedInAt('2026-03-10T20:00:00+01:00', firm.manager);
  await office.tab('More');
  await office.tap(/Review/);
  await office.tap(/Days to check: 1/);
  await office.sees('Break too short');
  await office.shot('month-days');
  await office.tap('Back');
  await office.tap('Back');

  await office.tap(/Cost centres/);
  await office.tap(/^100 Timber harvest/);
  await office.check('Apprentice');
  await office.fill({ 'Apprentice (CHF/h)': '30', 'New rate from': '2026-03-01' });
  await office.check('Yes');
  await office.shot('cost-centre-rates');
  await office.tap('Save');
  await expect.poll(() => firm.stored('timeEntry'), SOON).toMatchObject([{ rate: 30 }, { rate: 30 }]);
  await office.tap('Back');

  await office.tap(/People/);
  await office.tap(/^Ueli/);
  await office.tap(/Details and target/);
  await office.page.getByRole('checkbox', { name: 'Fri' }).click();
  await office.fill({ 'New working days from': '2026-04-01' });
  await office.shot('person-working-days');
  await office.tap('Save');
  const workingWeeks = [{ value: [1, 2, 3, 4, 5] }, { from: '2026-04-01', value: [1, 2, 3, 4] }];
  await expect.poll(() => firm.stored('user'), SOON).toContainEqual(expect.objectContaining({ workingWeeks }));
});
