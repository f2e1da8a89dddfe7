import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { create } from '@forestry/server/testing/test-server';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { browserFirm } from '../support/browser-firm';

const [GREEN, GREY] = [
  [170, 210, 160],
  [200, 200, 200],
];
const FOREST = { geolocation: { latitude: 46.8835, longitude: 7.8585 }, permissions: ['geolocation'] };
const HOSTILE = '<img src=x> Los';

/** Plain green tiles on loopback, which the browser's own cache may not keep. */
async function tileServer() {
  const [r, g, b] = GREEN;
  const tile = await sharp({ create: { width: 256, height: 256, channels: 3, background: { r, g, b } } })
    .png()
    .toBuffer();
  const paths = [];
  const server = createServer((request, response) => {
    paths.push(request.url);
    response.writeHead(200, {
      'content-type': 'image/png',
      'access-control-allow-origin': '*',
      'cache-control': 'no-store',
    });
    response.end(tile);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const stop = () => void server.close().closeAllConnections();
  onTestFinished(stop);
  return {
    paths,
    stop,
    template: `http://127.0.0.1:${(server.address() as AddressInfo).port}/{z}/{x}/{y}.png?token=t`,
  };
}

async function onMap(env, options?) {
  const firm = await browserFirm(env);
  const project = create('project', { name: 'Bäregg' });
  const site = create('site', { projectId: project.recordId, name: HOSTILE, lat: 46.886, lon: 7.862 });
  const point = create('rescuePoint', { code: 'T 12', name: 'Brücke', lat: 46.881, lon: 7.868, accessNote: 'Barrier' });
  await firm.push(firm.manager, project, site, point);
  const app = await firm.signedIn(firm.worker, options);
  await openMap(app);
  return { firm, app };
}

async function openMap(app) {
  await app.tab('Projects');
  await app.tap(/Bäregg/);
  await app.tab('Sites');
  await app.tap('Map');
}

async function groundColour(app) {
  const picture = await app.page.screenshot({ clip: { x: 10, y: 200, width: 1, height: 1 } });
  return [...(await sharp(picture).removeAlpha().raw().toBuffer())];
}

test('the map shows its markers, adds a site on a long press, and keeps its tiles offline', async () => {
  const tiles = await tileServer();
  const { firm, app } = await onMap({ MAP_TILE_URL: tiles.template, MAP_ATTRIBUTION: '© Test map' }, FOREST);
  await app.sees('© Test map', HOSTILE);
  await app.page.getByRole('img', { name: 'My position' }).waitFor();
  await expect.poll(() => groundColour(app)).toEqual(GREEN);
  expect(tiles.paths.filter((path) => !/^\/\d+\/\d+\/\d+\.png\?token=t$/.test(path))).toEqual([]);
  await app.shot('map');
  await app.tap('Rescue point T 12 Brücke');
  await app.sees('Barrier');
  await app.tap('Close');

  const pin = await app.button(`Work site ${HOSTILE}`).boundingBox();
  await app.page.mouse.move(pin.x + pin.width / 2, pin.y - 30);
  await app.page.mouse.down();
  await app.field('Name').waitFor();
  await app.page.mouse.up();
  await app.fill({ Name: 'Seilbahn' });
  await app.tap('Save');
  await app.button('Work site Seilbahn').waitFor();
  await expect.poll(() => firm.stored('site')).toHaveLength(2);
  const added = (await firm.stored('site')).find(({ name }) => name === 'Seilbahn');
  expect([added.lat > 46.886, added.lat < 46.891, added.lon.toFixed(3)]).toEqual([true, true, '7.862']);

  tiles.stop();
  await firm.stopServer();
  const offline = await app.restart({ offline: true });
  await openMap(offline);
  await expect.poll(() => groundColour(offline)).toEqual(GREEN);
  for (let step = 0; step < 3; step++) await offline.tap('Zoom out');
  await expect.poll(() => groundColour(offline)).toEqual(GREY);
  await offline.button('Work site Seilbahn').waitFor();
});

test('a tile address that is set later arrives without a sign-in, with Mapbox’s credits, and a refusal is told', async () => {
  const env = {};
  const { firm, app } = await onMap(env);
  await app.sees('No map is set up');
  await firm.stopServer();
  // Our own server refuses a tile that is asked for with no sign-in.
  Object.assign(env, { MAP_TILE_URL: `${firm.url}/tiles/{z}/{x}/{y}`, MAP_ATTRIBUTION: '© Mapbox' });
  await firm.startServer();
  await app.open();
  await openMap(app);
  await app.sees('The map service refused tiles (error 401)');
  await app.page.getByRole('link', { name: 'Improve this map' }).waitFor();
  await app.shot('map-refused');
});

test('with no tiles set up, the map is the list of sites with their coordinates', async () => {
  const { firm, app } = await onMap({});
  await app.sees('No map is set up', '46.88600 N, 7.86200 E');
  await app.tap('Add site');
  await app.fill({ Name: 'Rigi', Coordinates: '46,04413056 N, 8.73049722 E' });
  await app.tap('Save');
  await app.sees('46.04413 N, 8.73050 E', '2 700 000 / 1 100 000');
  await expect.poll(() => firm.stored('site')).toHaveLength(2);
});

test('a project shows its output in each unit and its cost, and is closed when it cannot be deleted', async () => {
  const firm = await browserFirm();
  const customer = create('address', { name: 'Burgergemeinde Trub' });
  const plan = { customerAddressId: customer.recordId, startDate: '2026-03-01', endDate: '2026-04-30' };
  const project = create('project', { name: 'Bäregg', ...plan, outputTarget: 100, outputUnit: 'm3', budget: 150 });
  const list = create('woodList', { projectId: project.recordId, name: 'Los 1' });
  const wood = { woodListId: list.recordId, species: 'Beech' };
  const work = { projectId: project.recordId, costCentreId: firm.costCentreId, rate: 80 };
  await firm.push(
    firm.manager,
    customer,
    project,
    list,
    create('logStack', { ...wood, method: 'estimate', volumeM3: 35 }),
    create('stem', { ...wood, lengthM: 5, diametersCm: [40] }),
    create('timeEntry', { ...work, start: '2026-03-10T08:00:00Z', end: '2026-03-10T10:30:00Z' }),
  );
  const app = await firm.signedIn(firm.manager);
  await app.tab('Projects');
  await app.tap(/Bäregg/);
  await app.sees('Burgergemeinde Trub', '35.63 m³', 'of 100.00 m³', 'CHF 200.00', 'CHF 50.00 over budget');

  await app.tap('Edit');
  await app.check('Hours');
  await app.tap('Save');
  await app.sees('2:30 h', 'of 100:00 h');
  await app.tap('Edit');
  await app.tap('Delete');
  await app.sees('other records use it');
  await app.check('Pieces');
  await app.fill({ 'Pieces done': '12' });
  await app.check('Closed');
  await app.tap('Save');
  await app.sees('12 pieces', 'of 100 pieces');
  await expect.poll(() => firm.stored('project')).toMatchObject([{ status: 'closed', pieceCount: 12 }]);
});
