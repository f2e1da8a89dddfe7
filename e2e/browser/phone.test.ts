import { readFileSync } from 'node:fs';
import { create } from '@forestry/server/testing/test-server';
import { expect, test } from 'vitest';
import { browserFirm } from '../support/browser-firm';

const SIDEWAYS = { width: 852, height: 393 };
const IN_THE_STAND = {
  args: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'],
  permissions: ['geolocation', 'camera'],
  geolocation: { latitude: 46.886, longitude: 7.862, accuracy: 8 },
};

async function acceptanceForm(options) {
  const firm = await browserFirm();
  await firm.push(firm.manager, create('project', { name: 'Rämisgummen' }));
  const phone = await firm.signedIn(firm.worker, options);
  await phone.tab('Projects');
  await phone.tap(/Rämisgummen/);
  await phone.tab(/Acceptance/);
  await phone.tap('New acceptance report');
  await phone.fill({ 'For the customer': 'Anna Bärtschi', Findings: 'The road is clean.' });
  return { firm, phone };
}

async function draw({ page }, length) {
  await page.locator('canvas').hover({ position: { x: 20, y: 100 } });
  const { x, y } = await page.locator('canvas').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 20 + length, y + 100, { steps: 5 });
  await page.mouse.up();
}

async function expectInView(control) {
  const { x, y, width, height } = await control.boundingBox();
  expect([x >= 0, y >= 0, x + width <= SIDEWAYS.width, y + height <= SIDEWAYS.height]).not.toContain(false);
}

test('the check tries what a browser has, and shares its result', async () => {
  const firm = await browserFirm();
  const phone = await firm.signedIn(firm.worker, IN_THE_STAND);
  await phone.tab('More');
  await phone.tap(/Settings/);
  await phone.tap('Check this phone');
  await phone.tap('Start the check');
  await phone.button('Share the result').waitFor();
  await phone.shot('check');
  const shared = phone.page.waitForEvent('download', (file) => file.suggestedFilename() === 'check.txt');
  await phone.tap('Share the result');
  const result = readFileSync(await (await shared).path(), 'utf8');
  expect(result).toMatch(/^Forestry Time Timber \d+\.\d+\.\d+, Expo \d/);
  expect(
    result
      .replace(/ · \d+ kB/g, '')
      .split('\n')
      .slice(4, 14),
  ).toEqual([
    'Database: Works',
    'Files: Works',
    'Camera: Works',
    'GPS: Works · ±8 m',
    'Bluetooth: Not on this device',
    'Notifications: Not on this device',
    'Printing to PDF: Works',
    'PDF viewer: Works',
    'Sharing: Works',
    'Background sync: Not on this device',
  ]);
});

test('a tap is no signature, and changed findings must be signed again, also held sideways', async () => {
  const { firm, phone } = await acceptanceForm({ viewport: SIDEWAYS });
  await phone.tap('Sign');
  await draw(phone, 2);
  expect(await phone.button('OK').isDisabled()).toBe(true);
  await draw(phone, 200);
  await phone.shot('signature-sideways');
  await expectInView(phone.button('OK'));
  await expectInView(phone.page.locator('canvas'));
  await phone.tap('OK');
  await phone.button('Sign again').waitFor();

  await phone.fill({ Findings: 'The road is ruined.' });
  await phone.tap('Save');
  await phone.sees('Not saved', /changed since it was signed/);
  await phone.page.setViewportSize({ width: 360, height: 740 });
  await phone.tap('Sign again');
  await draw(phone, 200);
  await phone.shot('signature');
  await phone.tap('OK');
  await phone.seesNo(/changed since it was signed/);
  await phone.tap('Save');
  await expect.poll(() => firm.stored('document')).toMatchObject([{ kind: 'acceptance' }]);
});

test('the camera gives about 4 MP, and held sideways shows a 4:3 picture beside its button', async () => {
  const { phone } = await acceptanceForm({ ...IN_THE_STAND, viewport: SIDEWAYS });
  await phone.tap('Camera');
  await phone.button('Take photo').waitFor();
  await phone.shot('camera-sideways');
  await expectInView(phone.button('Take photo'));
  const video = phone.page.locator('video');
  await expectInView(video);
  const { width, height } = await video.boundingBox();
  expect(width / height).toBeCloseTo(4 / 3, 1);
  expect(height).toBeGreaterThan(280);
  expect(await video.evaluate(({ videoWidth, videoHeight }) => videoWidth * videoHeight)).toBeGreaterThan(3_500_000);
  await phone.tap('Take photo');
  await phone.button('Photo 1').waitFor();
});

test('a rough position is improved while the stack form is open', async () => {
  const firm = await browserFirm();
  const project = create('project', { name: 'Rämisgummen' });
  const list = create('woodList', { name: 'Los 1', projectId: project.recordId });
  await firm.push(firm.manager, project, list);
  const geolocation = { latitude: 46.9, longitude: 7.9, accuracy: 800 };
  const phone = await firm.signedIn(firm.worker, { ...IN_THE_STAND, geolocation });
  await phone.tab('Timber');
  await phone.tap(/Los 1/);
  await phone.tap('Add stack');
  await phone.sees(/±800.m so far/);
  await phone.context.setGeolocation(IN_THE_STAND.geolocation);
  await phone.sees(/46\.886.* · ±8.m/);
});
