import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { AppPage } from './app-page';
import { layoutFaults } from './layout-faults';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const SERIOUS = `axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations
  .filter(({ impact }) => impact === 'serious' || impact === 'critical')
  .map(({ id, nodes }) => id + ' ' + nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)))`;
const SETTLED = `new Promise((resolve) => {
  const done = () => (changes.disconnect(), resolve());
  let timer = setTimeout(done, 250);
  const changes = new MutationObserver(() => (clearTimeout(timer), (timer = setTimeout(done, 250))));
  changes.observe(document.body, { childList: true, subtree: true });
})`;

/** Goes from screen to screen by their addresses, as the browser's own buttons do, without loading the app again. */
export class ScreenTour {
  constructor(private readonly app: AppPage) {}

  async visit(name: string, params?: Record<string, string>): Promise<void> {
    const { page } = this.app;
    const path = `/app/${name.replace(/\B[A-Z]/g, '-$&').toLowerCase()}`;
    await page.evaluate(
      (address) => {
        history.pushState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
      },
      `${path}?${new URLSearchParams(params)}`,
    );
    await page.getByRole('heading').first().waitFor();
    await this.settle();
  }

  async settle(): Promise<void> {
    await this.app.page.evaluate(SETTLED);
  }

  /** What is wrong with the layout, and what axe calls serious. */
  async faults(): Promise<string[]> {
    const { page } = this.app;
    if (!(await page.evaluate('!!window.axe'))) await page.evaluate(AXE);
    return [...(await page.evaluate(layoutFaults)), ...(await page.evaluate<string[]>(SERIOUS))];
  }
}
