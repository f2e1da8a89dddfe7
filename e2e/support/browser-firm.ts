import { hashPassword } from '@forestry/server/accounts/passwords';
import { openStorage } from '@forestry/server/storage/storage';
import { seedCompany } from '@forestry/server/testing/company';
import { scratchDir } from '@forestry/server/testing/scratch';
import { expect, onTestFinished } from 'vitest';
import { AppPage } from './app-page';
import { launchProfile } from './chromium';
import { serve } from './server-process';

export const PASSWORD = 'a long password';

/** The built server with one company, for tests in Chromium. `env` goes to the server. */
export async function browserFirm(env = {}) {
  const place = { dataDir: scratchDir() };
  const storage = await openStorage(place);
  const people = await seedCompany(storage);
  await storage.db
    .updateTable('accounts')
    .set({ password_hash: await hashPassword(PASSWORD) })
    .execute();
  let server = await serve(place, { env });
  onTestFinished(() => server.stop().then(storage.close));

  const call = async ({ token }, path, body?) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
    return (
      await fetch(server.url + path, { method: body ? 'POST' : 'GET', headers, body: JSON.stringify(body) })
    ).json();
  };

  /** A browser profile. `restart()` closes the browser and opens it again. An error on the page fails the test. */
  async function browser(options = {}, dir = scratchDir()) {
    const { context, page } = await launchProfile(dir, options);
    const errors = [];
    context.on('weberror', (error) => errors.push(error.error().stack));
    const app = new AppPage(page, server.url);
    onTestFinished(async ({ task }) => {
      if (task.result?.state === 'fail' && !page.isClosed()) await app.shot(`failed-${dir.slice(-6)}`);
      await context.close();
      expect(errors).toEqual([]);
    });
    return Object.assign(app, {
      context,
      offline: (offline = true) => context.setOffline(offline),
      async restart(more = {}) {
        await context.close();
        const again = await browser({ ...options, ...more }, dir);
        await again.open();
        return again;
      },
    });
  }

  return {
    ...people,
    place,
    storage,
    url: server.url,
    browser,
    async signedIn(user, options?) {
      const app = await browser(options);
      await app.signIn(user.email, PASSWORD);
      return app;
    },
    /** Writes over HTTP, and fails the test unless every item is accepted. */
    async push(user, ...items) {
      const { results } = await call(user, '/outbox', { items });
      expect(results.filter(({ status }) => status !== 'ok')).toEqual([]);
    },
    /** The live records of a type, as the server has them. */
    stored: async (entity) =>
      ((await call(people.manager, '/sync?since=0')).records[entity] ?? []).filter(({ deleted }) => !deleted),
    stopServer: () => server.stop(),
    startServer: async () => void (server = await serve(place, { env, port: server.port })),
  };
}
