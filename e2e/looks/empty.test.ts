import { create, update } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { common } from '@forestry/core/locales/common';
import { imports } from '../../mobile/locales/imports';
import { sync } from '../../mobile/locales/sync';
import { time } from '@forestry/core/locales/time';
import { screensWith } from '../../mobile/testing/screens';
import { browserFirm, PASSWORD } from '../support/browser-firm';
import { profileOf, TABS } from '../support/screen-tour';
import { LOOKS, MeasuringTour } from './looks';

const LONG_NAME = 'Schutzwaldpflege Oberer Rämisgummen, Etappe 2, Burgergemeinde Langnau';
/** The forms that need no other record. */
const BLANK_FORMS = /^(?!Site|Stack|Stem|Acceptance|ListedName|OpeningBalance).*Form$/;
const OWNERS = 'Name;Vorname;Gemeinde;Natel\nMüller;Ueli;Trub;079 555 01 02\n;;Bern;';

test.for(LOOKS)('a new company’s screens are whole: $name', async (look) => {
  const firm = await browserFirm();
  const app = await firm.browser(profileOf(look));
  const tour = new MeasuringTour(app, look);
  await app.open();
  await app.submitSignIn(firm.manager.email, 'a wrong password');
  await app.page.getByRole('alert').first().waitFor();
  await tour.inspect('empty/SignIn');
  await app.signIn(firm.manager.email, PASSWORD);
  for (const [screen, params] of Object.entries({ ...TABS, ...screensWith(() => '') })) {
    if (params && !BLANK_FORMS.test(screen)) continue;
    await tour.visit(screen);
    await tour.inspect(`empty/${screen}`);
  }
  expect(tour.faults).toEqual([]);
});

test.for(LOOKS)('a worker’s errors, queue and conflicts are whole: $name', async (look) => {
  const firm = await browserFirm();
  const project = create('project', { name: LONG_NAME });
  const projectId = project.recordId;
  const list = create('woodList', { projectId, name: 'Los 1' });
  await firm.push(firm.manager, project);
  await firm.push(firm.worker, list);
  const app = await firm.signedIn(firm.worker, profileOf(look));
  const tour = new MeasuringTour(app, look);
  const { t } = tour;
  const stop = (name) => tour.inspect(`trouble/${name}`);
  await app.offline();

  await tour.visit('WoodList', { id: list.recordId });
  await stop('WoodList');
  await tour.visit('StackForm', { woodListId: list.recordId });
  await tour.tap(common.save);
  await stop('StackForm');
  await tour.visit('WoodListForm', { id: list.recordId });
  await app.fill({ [t(common.name)]: 'Los Ost' });
  await tour.visit('More');
  await tour.visit('WoodListForm', { id: list.recordId });
  await stop('Draft');
  await tour.tap(common.save);

  await tour.visit('Project', { id: projectId });
  await app.select(t(time.costCentre), '100');
  await tour.tap(time.start);
  await stop('Project');
  await tour.visit('Time');
  await stop('Time');
  await tour.visit('Sync');
  await stop('Queue');

  await firm.push(firm.manager, update('woodList', list.recordId, { name: 'Los West' }));
  await app.offline(false);
  await app.sees(t(sync.flagged));
  await stop('Sync');
  await tour.tap(common.open);
  await stop('Conflict');
  await tour.leave();
  await tour.visit('Timber');
  await stop('Timber');

  await tour.visit('Import', { entity: 'address' });
  await app.chooseFiles(t(imports.chooseFile), { name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from(OWNERS) });
  await app.sees('Ueli Müller');
  await stop('Import');
  await tour.tap(imports.columns);
  await stop('ImportColumns');

  await tour.visit('WoodListForm', { id: list.recordId });
  await tour.tap(common.delete);
  await stop('Undo');
  expect(tour.faults).toEqual([]);
});
