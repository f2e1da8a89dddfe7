import { create } from '@forestry/server/testing/test-server';
import { HttpApi } from '@forestry/sync/api/http-api';
import { expect, onTestFinished, test, vi } from 'vitest';
import { firm } from '../support/firm';
import { serve } from '../support/server-process';

test('10. no change is ever skipped, with two servers and 8 writers at once', async () => {
  const { server, office, stem } = await firm();
  const servers = [await serve(server.place), await serve(server.place)];
  onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())));
  const apiAt = (index, { token }) => new HttpApi({ baseUrl: servers[index % 2].url, token });
  const send = (api) =>
    api.push({ items: [JSON.stringify(create('stem', stem))], deviceId: 'writer', sentAt: new Date().toISOString() });
  office.device.api = apiAt(0, server.manager);
  office.sync.start();

  await Promise.all(
    Array.from({ length: 8 }, async (_, writer) => {
      for (let i = 0; i < 50; i++) await send(apiAt(writer, server.worker));
    }),
  );
  await vi.waitFor(async () => expect(await office.count('stem')).toBe(400), 15_000);
  // Only a notification can wake a pull that waits at the other server.
  await send(apiAt(1, server.worker));
  await vi.waitFor(async () => expect(await office.count('stem')).toBe(401), 15_000);
});
