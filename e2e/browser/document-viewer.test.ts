import { readFileSync } from 'node:fs';
import { scratchDir } from '@forestry/server/testing/scratch';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import { browserFirm } from '../support/browser-firm';
import { launchProfile } from '../support/chromium';
import { faxPdf, named, pdfOf, sidewaysJpeg } from '../support/papers';

const CAMERA = {
  permissions: ['camera'],
  args: ['--use-fake-ui-for-media-stream', '--use-fake-device-for-media-stream'],
};

const widthOf = async (element) => Math.round((await element.boundingBox()).width);
const brightnessOf = async (element) => (await sharp(await element.screenshot()).stats()).channels[0].mean / 255;

test('with no connection, each kind of file is shown or says what to do', async () => {
  const firm = await browserFirm();
  const phone = await firm.signedIn(firm.worker);
  const viewer = phone.page.frameLocator('iframe');
  await phone.offline();
  await phone.tab('More');
  await phone.tap('Documents');
  await phone.chooseFiles('Add files', [
    named('plan.pdf', await pdfOf(['Erste Seite', 'Zweite Seite', 'Dritte Seite', 'Vierte Seite'])),
    named('locked.pdf', await pdfOf(['Geheim'], { password: 'tanne' })),
    named('fax.pdf', await faxPdf()),
    named('photo.jpg', await sidewaysJpeg(), 'image/jpeg'),
    named('broken.pdf', '%PDF-1.7 and nothing else'),
    named('page.html', '<h1>Injected</h1><script>document.title = "ran"</script>', 'text/html'),
  ]);
  await phone.sees('page.html ·');
  await phone.tap('Save');

  await phone.tap(/^plan.pdf/);
  await viewer.getByText('Erste Seite').waitFor();
  await phone.tap('Next page');
  await phone.tap('2 / 4');
  await phone.tap('Page 3');
  await phone.sees('3 / 4');
  await viewer.getByText('Dritte Seite').waitFor();
  const third = viewer.locator('.page').nth(2);
  const fitted = await widthOf(third);
  await phone.tap('Zoom in');
  await expect.poll(async () => (await widthOf(third)) / fitted).toBeCloseTo(1.5, 1);
  await phone.tap('Turn');
  await expect.poll(async () => (await third.boundingBox()).height).toBeLessThan(fitted);
  await phone.tap('Back');

  await phone.tap(/^locked.pdf/);
  await phone.fill({ Password: 'fichte' });
  await phone.tap('Open');
  await phone.sees('That password is wrong');
  await phone.fill({ Password: 'tanne' });
  await phone.tap('Open');
  await viewer.getByText('Geheim').waitFor();
  await phone.seesNo('needs a password');
  await phone.tap('Back');

  await phone.tap(/^fax.pdf/);
  await expect.poll(() => brightnessOf(viewer.locator('.page'))).toBeCloseTo(0.5, 1);
  await phone.tap('Back');

  await phone.tap(/^photo.jpg/);
  const photo = viewer.locator('img');
  const { width, height } = await photo.boundingBox();
  expect(height / width).toBeCloseTo(1.5, 1);
  await phone.tap('Zoom in');
  await expect.poll(async () => (await widthOf(photo)) / width).toBeCloseTo(1.5, 1);
  await phone.tap('Back');

  await phone.tap(/^broken.pdf/);
  await phone.sees('This file cannot be shown');
  await phone.tap('Back');

  await phone.tap(/^page.html/);
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Open in another app')]);
  expect(download.suggestedFilename()).toBe('page.html');
  expect(readFileSync(await download.path(), 'utf8')).toContain('<h1>Injected</h1>');
  expect([await phone.text('Injected').count(), await phone.page.title()]).toEqual([0, 'Forestry Time Timber']);
});

test('a match is marked in a browser that cannot iterate a stream, as Safari cannot', async () => {
  const firm = await browserFirm();
  const phone = await firm.signedIn(firm.worker);
  await phone.page.addInitScript('delete ReadableStream.prototype[Symbol.asyncIterator]');
  await phone.tab('More');
  await phone.tap('Documents');
  await phone.chooseFiles('Add files', [
    named('Schutzwald.pdf', await pdfOf(['Erste Seite', 'Im Schutzwald'])),
    named('Plan.pdf', await pdfOf(['Plan'])),
  ]);
  await phone.sees('Plan.pdf ·');
  await phone.tap('Save');
  await phone.sees('Plan.pdf');
  await phone.fill({ Search: 'schutzwald' });
  await phone.seesNo('Plan.pdf');
  await phone.tap(/^Schutzwald.pdf/);
  await phone.page.frameLocator('iframe').locator('.highlight', { hasText: 'Schutzwald' }).waitFor();
});

test('a transparent picture is scanned as a white page, and a manager removes that version later', async () => {
  const firm = await browserFirm();
  const office = await firm.signedIn(firm.manager, CAMERA);
  await office.tab('More');
  await office.tap('Documents');
  await office.tap('Scan');
  await office.tap('Close');
  const clear = sharp({ create: { width: 600, height: 400, channels: 4, background: '#0000' } });
  await office.chooseFiles('Library', [named('plan.png', await clear.png().toBuffer(), 'image/png')]);
  await office.sees('Page 1');
  await office.tap('Make PDF');
  await office.fill({ Title: 'Skizze' });
  await office.tap('Save');
  await office.tap(/^Skizze/);
  const scanned = office.page.frameLocator('iframe').locator('.page');
  await scanned.locator('.endOfContent').waitFor({ state: 'attached' });
  expect(await brightnessOf(scanned)).toBeGreaterThan(0.95);

  await office.tab('Versions');
  await office.chooseFiles('Replace file', [named('Plan.pdf', await pdfOf(['Plan']))]);
  await office.sees('Version 2');
  await office.tap(/^Version 1/);
  await office.sees('Restore');
  await office.shot('documents-version');
  await office.tap('Delete');
  await office.seesNo('Version 2');
  await office.tap('Undo');
  await office.sees('Version 2');
});

test('the page that phones get works through a text-only bridge, and zooms by a pinch', async () => {
  const { context, page } = await launchProfile(scratchDir(), { hasTouch: true });
  onTestFinished(() => context.close());
  const file = await faxPdf();
  const html = readFileSync(new URL('../../mobile/lib/viewer/page/dist/viewer.html', import.meta.url), 'utf8');
  const requested = [];
  await context.route(
    /^http/,
    (route) => (requested.push(route.request().url()), route.fulfill({ contentType: 'text/html', body: html })),
  );

  const reports = [];
  const send = (command) => page.evaluate(`window.postMessage(${JSON.stringify(command)}, '*')`);
  await page.exposeFunction('bridge', async (text) => {
    const { type, id, begin, end } = JSON.parse(text);
    reports.push(type);
    if (type === 'ready') await send({ type: 'open', view: 'pdf', size: file.length, background: '#fff' });
    if (type === 'read') await send({ type: 'bytes', id, bytes: file.subarray(begin, end).toString('base64') });
  });
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => bridge(text) }');
  await page.goto('https://viewer.invalid/');
  await expect.poll(() => reports).toContain('shown');
  const sheet = page.locator('.page');
  await expect.poll(() => brightnessOf(sheet)).toBeCloseTo(0.5, 1);

  const fitted = await widthOf(sheet);
  const touch = await context.newCDPSession(page);
  const fingers = (spread) => [-spread, spread].map((x, id) => ({ id, x: 180 + x, y: 200 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(50) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(100) });
  await expect.poll(async () => (await widthOf(sheet)) / fitted).toBeCloseTo(2, 1);
  expect(requested).toEqual(['https://viewer.invalid/']);
});
