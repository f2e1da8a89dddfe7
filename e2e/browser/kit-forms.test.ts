import { create, update } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { browserTimeFirm } from '../support/browser-time-firm';

const note = (name) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(name) });

test('a draft is what was typed: not the timer’s end, a colleague’s field or an old position', async () => {
  const firm = await browserTimeFirm();
  const list = create('woodList', { projectId: firm.work.projectId, name: 'Los 1' });
  const start = new Date(Date.now() - 3_600_000).toISOString();
  const running = create('timeEntry', { ...firm.work, start, source: 'timer' });
  await firm.push(firm.worker, list, running);
  const phone = await firm.signedIn(firm.worker, {
    permissions: ['geolocation'],
    geolocation: { latitude: 46.04413, longitude: 8.7305 },
  });
  await phone.open(`/app/entry-form?id=${running.recordId}`);
  await phone.fill({ Note: 'Thinning' });
  await phone.tap('Back');
  await phone.tap('Stop');
  await firm.push(firm.manager, update('timeEntry', running.recordId, { projectId: firm.otherProjectId }));
  await phone.tap(/Bäregg/);
  await phone.button('Project: Bäregg').waitFor();
  await phone.shot('draft');
  await phone.tap('Save');
  await expect
    .poll(() => firm.stored('timeEntry'))
    .toMatchObject([{ note: 'Thinning', projectId: firm.otherProjectId, end: expect.any(String) }]);
  expect(await firm.stored('conflict')).toEqual([]);

  const form = `/app/stack-form?woodListId=${list.recordId}`;
  await phone.open(form);
  await phone.sees('46.04413 N');
  await phone.fill({ 'Length (m)': '4,125' });
  await phone.check('B');
  await phone.check('B');
  await phone.tap('Back');
  await phone.context.setGeolocation({ latitude: 46.3, longitude: 8.9 });
  await phone.open(form);
  await phone.sees('46.30000 N');
  expect(await phone.field('Length (m)').inputValue()).toBe('4.125');
  expect(await phone.page.getByRole('radio', { name: 'B', exact: true }).isChecked()).toBe(false);
});

test('a new file takes nothing from an older draft, which stays', async () => {
  const firm = await browserTimeFirm();
  const office = await firm.signedIn(firm.manager);
  await office.open('/app/documents');
  await office.chooseFiles('Add files', note('wages.txt'));
  await office.select('Project', 'Bäregg');
  await office.check('Managers only');
  await office.tap('Back');
  await office.page.waitForURL(/\/documents$/);
  await office.chooseFiles('Add files', note('plan.txt'));
  await office.sees('plan.txt');
  await office.tap('Save');
  await expect.poll(() => firm.stored('document')).toMatchObject([{ title: 'plan.txt' }]);
  const [{ projectId, managersOnly }] = await firm.stored('document');
  expect([!!projectId, !!managersOnly]).toEqual([false, false]);

  await office.shot('unsaved-document');
  await office.tap(/wages.txt.*Not saved yet/);
  await office.chooseFiles('Add files', note('offer.txt'));
  await office.sees('offer.txt');
  await office.tap('Discard');
  await office.seesNo('wages.txt');
  await office.tap('Save');
  await expect.poll(async () => (await firm.stored('document')).map(({ title }) => title)).toContain('offer.txt');
});

test('31 April and 12,500 are refused, and what is stored stays', async () => {
  const firm = await browserTimeFirm();
  await firm.push(firm.manager, update('project', firm.work.projectId, { endDate: '2026-04-04' }));
  const office = await firm.signedIn(firm.manager);
  await office.open(`/app/project-form?id=${firm.work.projectId}`);
  // It reads as 31 April whether the browser puts the day or the month first.
  const monthFirst = await office
    .field('End')
    .pressSequentially('05')
    .then(() => office.field('End').inputValue());
  await office.field('End').blur();
  await office.field('End').fill('2026-04-04');
  await office.field('End').pressSequentially(monthFirst === '2026-05-04' ? '0431' : '3104');
  await office.fill({ 'Budget (CHF)': '12,500' });
  await office.tap('Save');
  await office.sees('There is no such date', "Type 12'500 for thousands");
  await office.shot('unreadable');
  await office.fill({ End: '2026-04-30', 'Budget (CHF)': "12'500" });
  await office.tap('Save');
  await expect
    .poll(() => firm.stored('project'))
    .toContainEqual(expect.objectContaining({ endDate: '2026-04-30', budget: 12_500 }));
});

test('a choice in one form changes neither Resume nor the day that quick add means', async () => {
  const firm = await browserTimeFirm();
  const phone = await firm.signedInAt('2026-03-10T23:50:00+01:00', firm.worker);
  await phone.tap('Start timer');
  await phone.select('Project', 'Rämisgummen');
  await phone.select('Cost centre', '100 Timber harvest');
  await phone.tap('Start timer');
  await phone.tap('Stop');
  await phone.tab('Timber');
  await phone.tap('New wood list');
  await phone.fill({ Name: 'Los 7' });
  await phone.select('Project', 'Bäregg');
  await phone.tap('Save');
  await phone.sees('Nothing in this list yet');
  await phone.tap('Back');
  await phone.tab('Time');
  await phone.tap('Resume');
  await expect
    .poll(async () => (await firm.stored('timeEntry')).map(({ projectId }) => projectId))
    .toEqual([firm.work.projectId, firm.work.projectId]);

  await phone.tab('More');
  await phone.tap(/Tasks/);
  await phone.fill({ 'New task': 'Fuel' });
  await phone.check('Today');
  await phone.context.clock.fastForward('20:00');
  await phone.tap('Add task');
  await expect.poll(() => firm.stored('task')).toMatchObject([{ dueDate: '2026-03-11' }]);
});
