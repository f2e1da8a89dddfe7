import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { scratchDir } from '@forestry/server/testing/scratch';
import { expect, onTestFinished, test } from 'vitest';
import { screensWith } from '../../mobile/testing/screens';
import { AppPage } from '../support/app-page';
import { DESKTOP, launchProfile, PHONE } from '../support/chromium';
import { serve } from '../support/server-process';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const SETTLED = `new Promise((resolve) => {
  let timer = setTimeout(resolve, 700);
  new MutationObserver(() => (clearTimeout(timer), (timer = setTimeout(resolve, 700))))
    .observe(document.body, { childList: true, subtree: true });
})`;
const FAULTS = `axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .map(({ id, nodes }) => id + ' ' + nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)))`;

const pathOf = (name, params) => `/app/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}?${new URLSearchParams(params)}`;

test.for([
  ['phone-light', { viewport: PHONE }],
  ['desktop-dark', { viewport: DESKTOP, colorScheme: 'dark' }],
])(
  'every screen of the sample company opens offline in German, with no serious fault of access: %s',
  { timeout: 900_000 },
  async ([look, options]) => {
    const server = await serve({ dataDir: scratchDir() }, { args: ['--sample'] });
    const { context, page } = await launchProfile(scratchDir(), { locale: 'de-CH', ...options });
    onTestFinished(() => context.close().then(() => server.stop()));
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    const app = new AppPage(page, server.url);
    const downloaded = page.waitForResponse(/\/sync\?since=0/).then((response) => response.json());
    await app.signIn(...server.output.match(/(manager@\S+) +(\S+)/).slice(1));
    const { records } = await downloaded;
    await context.setOffline(true);

    const screens = screensWith((entity, index = 0) => records[entity]?.[index].id ?? 'none');
    for (const [name, params] of [
      ...['Timber', 'Projects', 'More', 'Time'].map((tab) => [tab]),
      ...Object.entries(screens),
    ]) {
      await app.open(pathOf(name, params));
      await page.getByRole('heading').first().waitFor();
      await page.evaluate(SETTLED);
      await page.evaluate(AXE);
      const found = await page.evaluate(FAULTS);
      if (await app.text('schiefgelaufen').count()) found.push('it broke down');
      if (name !== 'Time' && !new URL(page.url()).pathname.endsWith(pathOf(name).slice(0, -1)))
        found.push(`it is at ${page.url()}`);
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      await app.shot(`${look}/${name}`);
    }
    expect(faults).toEqual([]);
  },
);
