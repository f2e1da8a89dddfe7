import { create } from '@forestry/server/testing/test-server';
import { browserFirm, PASSWORD } from './browser-firm';

export const SOON = { timeout: 30_000 };

/** A firm with two projects. `entry` takes times in UTC, an hour behind Zurich's winter. */
export async function browserTimeFirm() {
  const firm = await browserFirm();
  const [a, b] = ['Rämisgummen', 'Bäregg'].map((name) => create('project', { name }));
  await firm.push(firm.manager, a, b);
  const work = { projectId: a.recordId, costCentreId: firm.costCentreId };
  return {
    ...firm,
    work,
    otherProjectId: b.recordId,
    entry: (day, from, to, more = {}) =>
      create('timeEntry', { ...work, start: `${day}T${from}:00Z`, end: `${day}T${to}:00Z`, ...more }),
    step: (yearMonth, state) => ({
      entity: 'month',
      recordId: `${firm.worker.id}:${yearMonth}`,
      op: 'update',
      payload: { state },
    }),
    /** A device whose clock starts at that instant. */
    async signedInAt(instant, user, options?) {
      const app = await firm.browser(options);
      await app.context.clock.setSystemTime(instant);
      await app.signIn(user.email, PASSWORD);
      return app;
    },
  };
}

/** The value under a figure's label. */
export const figure = (app, label) =>
  app
    .text(new RegExp(`^${label}$`))
    .last()
    .locator('xpath=following-sibling::*')
    .textContent();
