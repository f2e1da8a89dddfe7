import { create } from '@forestry/server/testing/test-server';
import { expect } from 'vitest';
import { browserFirm } from '../../support/browser-firm';

const FOREST = { geolocation: { latitude: 46.886, longitude: 7.862 }, permissions: ['geolocation'] };

/** Offline with the project loaded, Emergency shows the nearest rescue points with distances, and the numbers. */
export async function emergencyOffline() {
  const firm = await browserFirm();
  await firm.push(
    firm.manager,
    create('project', { name: 'Rämisgummen' }),
    create('rescuePoint', { code: 'BE-1', name: 'Brücke', lat: 46.904, lon: 7.862 }),
    create('rescuePoint', { code: 'BE-2', name: 'Kehrplatz', lat: 46.8887, lon: 7.862, accessNote: 'Barrier code 12' }),
  );
  let phone = await firm.signedIn(firm.worker, FOREST);
  await phone.tab('Projects');
  await phone.sees('Rämisgummen');
  await firm.stopServer();
  phone = await phone.restart();
  await phone.offline();
  await phone.page.getByRole('tab').first().waitFor();

  await phone.tap('SOS Emergency');
  for (const number of [/^144 Ambulance/, /^1414 /, /^112 /, /^117 /, /^118 /, /^145 /])
    await phone.button(number).waitFor();
  await phone.sees('Nearest rescue points', '46.88600 N, 7.86200 E', 'Barrier code 12');
  const shown = await phone.text(/^BE-\d|^[\d.]+\sk?m$/).allInnerTexts();
  expect(shown).toEqual(['BE-2 Kehrplatz', '300\u00a0m', 'BE-1 Brücke', '2.0\u00a0km']);
}
