import { create } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { browserFirm } from '../support/browser-firm';

async function stockedFirm() {
  const firm = await browserFirm();
  const projects = ['Bäregg', 'Napf'].map((name) => create('project', { name }));
  const lists = projects.map(({ recordId }, index) =>
    create('woodList', { projectId: recordId, name: `Los ${index + 1}` }),
  );
  const stack = create('logStack', {
    woodListId: lists[0].recordId,
    species: 'Beech',
    method: 'estimate',
    volumeM3: 35,
  });
  await firm.push(firm.manager, ...projects, ...lists, stack);
  await firm.push(firm.manager, {
    entity: 'logStack',
    recordId: stack.recordId,
    op: 'update',
    payload: { status: 'measured' },
  });
  return firm;
}

test('wood lists are filtered by project and status, and a manager steps a stack back to delete it', async () => {
  const firm = await stockedFirm();
  const app = await firm.signedIn(firm.manager);
  await app.tab('Timber');
  await app.sees('Los 1', 'Los 2');
  await app.select('Project', 'Napf');
  await app.seesNo('Los 1');
  await app.select('Status', 'Measured');
  await app.sees('No wood list matches');
  await app.select('Project', 'All projects');
  await app.sees('Measured: 1 stack');
  await app.seesNo('Los 2');

  await app.tap(/Los 1/);
  await app.tap('Edit');
  await app.sees('only when it is empty');
  await app.tap('Back');
  await app.tap(/Beech/);
  await app.check('New');
  expect(await app.button('Delete').count()).toBe(0);
  await app.tap('Save');
  await app.tap(/Beech.*New/);
  await app.tap('Delete');
  await app.sees('Nothing in this list yet');
  await app.tap('Edit');
  await app.tap('Delete');
  await expect.poll(() => firm.stored('woodList')).toMatchObject([{ name: 'Los 2' }]);
});

test('a new species is offered, and a caliper in keyboard mode records stem after stem', async () => {
  const firm = await stockedFirm();
  const app = await firm.signedIn(firm.manager);
  await app.tab('More');
  await app.tap(/Tree species/);
  await app.tap('Add');
  await app.fill({ Name: 'spruce' });
  await app.tap('Save');
  await app.sees('in the list already');
  await app.fill({ Name: 'Arve' });
  await app.tap('Save');
  await app.button('Add').waitFor();
  await app.tap('Back');

  await app.tab('Timber');
  await app.tap(/Los 2/);
  await app.tap('Add stem');
  await app.tap('Pair caliper');
  await app.sees('needs the phone app');
  await app.tap('Back');
  await app.select('Species', 'Arve');
  await app.check('Auto-next: each reading saves a stem');
  await app.fill({ 'Length (m)': '4,5' });
  await app.field('Diameter 1').focus();
  // The box selects its text a moment after it gets the focus.
  await app.page.evaluate('new Promise((resolve) => setTimeout(resolve))');
  for (const [index, digits] of ['32', '32', '41'].entries()) {
    await app.page.keyboard.type(`${digits}\n`);
    await app.sees(`Stem ${index + 1} saved: Ø ${digits} cm`);
  }
  const stems = [
    [32, 0.36],
    [32, 0.36],
    [41, 0.59],
  ].map(([cm, volumeM3]) => ({ species: 'Arve', diametersCm: [cm], volumeM3 }));
  await expect.poll(() => firm.stored('stem')).toMatchObject(stems);
  await app.tap('Back');
  await app.sees('3 stems', '1.31 m³');
});
