import { create, update } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { browserTimeFirm } from '../support/browser-time-firm';
import { DESKTOP } from '../support/chromium';

test('a second tap does not hit what has taken the first control’s place', async () => {
  const firm = await browserTimeFirm();
  const task = create('task', {
    title: 'Grease',
    assigneeId: firm.worker.id,
    dueDate: '2026-03-02',
    repeat: 'FREQ=DAILY',
  });
  const step = create('checklistItem', { taskId: task.recordId, title: 'Chain', position: 1 });
  await firm.push(firm.worker, task, step);
  const phone = await firm.signedIn(firm.worker);
  await phone.tap('Start timer');
  await phone.select('Project', 'Bäregg');
  await phone.select('Cost centre', '100 Timber harvest');
  await phone.tap('Start timer');
  await phone.tapTwice(phone.button('Stop'));
  await phone.tapTwice(phone.button('Resume'));
  await phone.sees('Running since');
  await phone.tap('Stop');
  await expect.poll(async () => (await firm.stored('timeEntry')).map(({ end }) => !!end)).toEqual([true, true]);

  await phone.open(`/app/task?id=${task.recordId}`);
  await phone.tapTwice(phone.page.getByRole('checkbox', { name: 'Chain' }));
  await expect.poll(() => firm.stored('checklistItem')).toMatchObject([{ done: true }]);
  await phone.open('/app/tasks');
  await phone.tapTwice(phone.page.getByRole('checkbox', { name: 'Done: Grease' }).last());
  await expect.poll(async () => (await firm.stored('task')).map(({ done }) => done).sort()).toEqual([false, true]);

  await phone.open('/app/time-month?yearMonth=2026-03');
  await phone.sees('No time is recorded');
  await phone.tapTwice(phone.button('Earlier'));
  await phone.sees('January 2026');
  await phone.tapTwice(phone.button('Submit month'));
  await phone.button('Submit').waitFor();
  expect(await firm.stored('month')).toEqual([]);
});

test('a selection and a pane follow their list', async () => {
  const firm = await browserTimeFirm();
  const [fence, road] = ['Fence', 'Road'].map((title) => create('task', { title, assigneeId: firm.manager.id }));
  await firm.push(firm.manager, fence, road);
  const office = await firm.signedIn(firm.manager, { viewport: DESKTOP });
  await office.open('/app/tasks');
  await office.tap('More actions');
  await office.tap('Select several');
  await office.tap('Select all');
  await office.sees('2 selected');
  await firm.push(firm.manager, update('task', road.recordId, { assigneeId: firm.worker.id }));
  await office.sees('1 selected');
  await office.tap('Delete');
  await expect.poll(() => firm.stored('task')).toMatchObject([{ title: 'Road' }]);

  await office.open('/app/time-week?date=2026-03-15');
  await office.sees('Week 11', '15 March 2026');
  await office.tap('Later');
  await office.sees('Week 12', '16 March 2026');
  await office.page.getByRole('button', { name: 'Later' }).first().click();
  await office.sees('Week 13', '23 March 2026');
  await office.button(/Mon.*23/).waitFor();
  await office.shot('week-wide');
});

test('an address that is cut short, or is not for this person, says so', async () => {
  const firm = await browserTimeFirm();
  const phone = await firm.signedIn(firm.worker);
  const bare =
    'stack-form stem-form site-form wood-list project project-map task document address-merge acceptance-form';
  for (const path of bare.split(' ')) {
    await phone.open(`/app/${path}`);
    await phone.sees('This link is incomplete');
  }
  for (const path of ['people', 'person', 'review', 'listed-names', `time-month?userId=${firm.colleague.id}`]) {
    await phone.open(`/app/${path}`);
    await phone.sees('This screen is for managers');
  }
  await phone.shot('for-managers');
  await phone.tap('Back');
  await phone.tab('More');
  await phone.tap(/Sign out/);
  await phone.sees('Signing in again needs signal');
  await phone.tap('Sign out');
  await phone.field('Password').waitFor();
  expect(await phone.button('Back').count()).toBe(0);
});
