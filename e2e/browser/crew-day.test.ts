import { create } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { browserTimeFirm, figure, SOON } from '../support/browser-time-firm';

const PHONE = { viewport: { width: 390, height: 800 } };

test('a whole day with its saw is one form, the next day two taps, and so is a switch', async () => {
  const firm = await browserTimeFirm();
  const task = (title) => create('task', { title, assigneeId: firm.worker.id, dueDate: '2026-03-10' });
  await firm.push(firm.manager, task('Fetch fuel'), task('Close the road'));
  const earlier = firm.entry('2026-03-06', '07:00', '08:00', { projectId: firm.otherProjectId });
  await firm.push(firm.worker, earlier);
  const phone = await firm.signedInAt('2026-03-10T17:00:00+01:00', firm.worker, PHONE);
  await phone.open('/app/time-day?date=2026-03-09');
  await phone.tap('Add entry');
  await phone.select('Project', 'Rämisgummen');
  await phone.select('Cost centre', '100 Timber harvest');
  await phone.fill({ Start: '07:00', End: '16:30', 'Break (min)': '60' });
  await phone.check('Chainsaw (example)');
  await phone.sees('8.5 h, as the entry');
  await phone.shot('crew-day/form');
  await phone.tap('Save');
  await phone.sees('07:00–12:00', '13:00–16:30', '153.00');
  await phone.shot('crew-day/day');

  await phone.open('/');
  await phone.tap(/^Same as Mon/);
  await phone.shot('crew-day/copy');
  await phone.tap('Book this day');
  await expect.poll(() => figure(phone, 'Actual'), SOON).toBe('8:30');
  await expect.poll(() => firm.stored('usage'), SOON).toMatchObject([{ quantity: 8.5 }, { quantity: 8.5 }]);

  const tapRecent = (name) => phone.page.getByRole('dialog').getByRole('button', { name }).click();
  await phone.tap('Start timer');
  await tapRecent(/^Rämisgummen/);
  await phone.tap('Other project');
  await phone.sees('Recent work');
  await phone.shot('crew-day/switch');
  await tapRecent(/^Bäregg/);
  await expect
    .poll(() => firm.stored('timeEntry'), SOON)
    .toContainEqual(expect.objectContaining({ projectId: firm.otherProjectId, end: null }));
  await phone.seesNo('Recent work');
  await phone.shot('crew-day/today');
  const [newest, stop] = [await phone.button(/^Bäregg/).boundingBox(), await phone.button('Stop').boundingBox()];
  expect(newest.y + newest.height).toBeLessThan(stop.y);
});

test("a foreman books and starts the crew, and one person's overlap stops nobody else", async () => {
  const firm = await browserTimeFirm();
  await firm.push(firm.worker, firm.entry('2026-03-10', '07:00', '08:00'));
  const phone = await firm.signedInAt('2026-03-10T17:00:00+01:00', firm.manager, PHONE);
  await phone.tap('Day');
  await phone.tap('Add entry');
  await phone.tap('For the crew');
  await phone.check('Ueli');
  await phone.select('Project', 'Bäregg');
  await phone.select('Cost centre', '100 Timber harvest');
  await phone.fill({ Start: '07:00', End: '12:00' });
  await phone.check('Chainsaw (example)');
  await phone.tap('Save');
  await phone.sees('Booked for', 'Ueli: This overlaps');
  await phone.shot('crew-day/crew');
  await phone.fill({ Start: '09:00' });
  await phone.tap('Save');
  await expect.poll(() => firm.stored('timeEntry'), SOON).toHaveLength(3);
  expect(await firm.stored('usage')).toMatchObject([{ userId: firm.manager.id, quantity: 5 }]);

  await phone.tap('Back');
  await phone.tap('Start timer');
  await phone.select('Project', 'Bäregg');
  await phone.select('Cost centre', '100 Timber harvest');
  await phone.tap('For the crew');
  await phone.sees('Ueli');
  await phone.tap('Start timer');
  const running = async () => (await firm.stored('timeEntry')).filter(({ runningFor }) => runningFor).length;
  await expect.poll(running, SOON).toBe(2);
  await phone.tap(/^Crew’s timers/);
  await phone.tap('Stop these timers');
  await expect.poll(running, SOON).toBe(0);
});

test('a timer from yesterday asks for its end on Today', async () => {
  const firm = await browserTimeFirm();
  await firm.push(firm.worker, firm.entry('2026-03-09', '12:00', '13:00', { end: null, source: 'timer' }));
  const phone = await firm.signedInAt('2026-03-10T06:30:00+01:00', firm.worker, PHONE);
  await phone.sees('This timer was started on Mon');
  await phone.shot('crew-day/earlier');
  await phone.fill({ 'When did this work end?': '17:15' });
  await phone.tap('End at that time');
  await expect.poll(() => firm.stored('timeEntry'), SOON).toMatchObject([{ end: '2026-03-09T16:15:00.000Z' }]);
});
