import { create } from '@forestry/server/testing/test-server';
import { expect } from 'vitest';
import { browserFirm } from '../../support/browser-firm';

/** A worker, in an empty wood list. */
async function inWoodList() {
  const firm = await browserFirm();
  const project = create('project', { name: 'Bäregg' });
  await firm.push(firm.manager, project, create('woodList', { projectId: project.recordId, name: 'Los 1' }));
  const app = await firm.signedIn(firm.worker);
  await app.tab('Timber');
  await app.tap(/Los 1/);
  return { firm, app };
}

/** Check 4: a section stack of 4 × 3 m with heights of 1.0, 1.2 and 1.1 m and a factor of 0.7 shows 9.24 m³. */
export async function sectionVolume() {
  const { firm, app } = await inWoodList();
  await app.tap('Add stack');
  await app.select('Species', 'Spruce');
  await app.fill({ 'Length (m)': '4', 'Width (m)': '3', 'Height 1': '1.0', 'Height 2': '1.2', 'Height 3': '1.1' });
  expect(await app.field('Conversion factor').inputValue()).toBe('0.7');
  await app.sees('9.24 m³');
  await app.tap('Save');
  await expect.poll(() => firm.stored('logStack')).toMatchObject([{ volumeM3: 9.24, status: 'new' }]);
}

/** Check 5: a stem of 5 m and 40 cm shows 0.63 m³. */
export async function stemVolume() {
  const { firm, app } = await inWoodList();
  await app.tap('Add stem');
  await app.select('Species', 'Spruce');
  await app.fill({ 'Length (m)': '5', 'Diameter 1': '40' });
  await app.sees('0.63 m³');
  await app.tap('Save');
  await expect.poll(() => firm.stored('stem')).toMatchObject([{ volumeM3: 0.63, source: 'manual' }]);
}

/** Check 10: a new stack is offered only Measured, and the server rejects a jump to Delivered. */
export async function statusOrder() {
  const { firm, app } = await inWoodList();
  const [list] = await firm.stored('woodList');
  const stack = create('logStack', { woodListId: list.id, species: 'Beech', method: 'estimate', volumeM3: 35 });
  await firm.push(firm.worker, stack);

  const reply = await fetch(`${firm.url}/outbox`, {
    method: 'POST',
    headers: { authorization: `Bearer ${firm.worker.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({
      items: [{ entity: 'logStack', recordId: stack.recordId, op: 'update', payload: { status: 'delivered' } }],
    }),
  });
  expect((await reply.json()).results).toMatchObject([{ status: 'rejected', code: 'status_step' }]);

  await app.tap(/Beech/);
  const offered = app.page.getByRole('radiogroup', { name: 'Status' }).getByRole('radio');
  await expect
    .poll(() => offered.evaluateAll((radios) => radios.map((radio) => radio.ariaLabel)))
    .toEqual(['New', 'Measured']);
  await app.check('Measured');
  await app.tap('Save');
  await expect.poll(() => firm.stored('logStack')).toMatchObject([{ status: 'measured' }]);
}
