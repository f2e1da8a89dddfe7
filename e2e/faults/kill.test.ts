import { setTimeout as sleep } from 'node:timers/promises';
import { HttpApi } from '@forestry/sync/api/http-api';
import { expect, onTestFinished, test } from 'vitest';
import { randomFrom } from '../simulation/random';
import { firm, unsent } from '../support/firm';
import { serve } from '../support/server-process';

test(
  '50 kills of the server lose nothing that was acknowledged, and double nothing',
  { timeout: 600_000 },
  async () => {
    const { server, phone, tablet, office, work, stack } = await firm();
    let running = await serve(server.place);
    onTestFinished(() => running.stop());
    const senders = [phone, tablet];
    for (const engine of [...senders, office])
      engine.device.api = new HttpApi({ baseUrl: running.url, token: engine.device.user.token });

    let rounds = 0;
    let interrupted = 0;
    let alive = true;
    async function keepSending(engine) {
      while (alive) {
        const start = Date.UTC(2020, 0, 1) + rounds++ * 3_600_000;
        await engine.write(async (writer) => {
          await writer.create('timeEntry', {
            ...work,
            start: new Date(start).toISOString(),
            end: new Date(start + 3_600_000).toISOString(),
          });
          const { id } = await writer.create('logStack', stack);
          for (const status of ['measured', 'ready']) await writer.update('logStack', id, { status });
        });
        await engine.sync.push().catch(() => interrupted++);
      }
    }
    const { below } = randomFrom(1);
    for (let kill = 0; kill < 50; kill++) {
      alive = true;
      const sending = senders.map(keepSending);
      await sleep(20 + below(200));
      alive = false;
      await Promise.all([running.stop('SIGKILL'), ...sending]);
      running = await serve(server.place, { port: running.port });
    }
    for (const engine of [...senders, office]) await engine.sync.syncOnce();

    expect(interrupted).toBeGreaterThan(25);
    expect([await unsent(phone), await unsent(tablet), await office.count('conflict')]).toEqual([0, 0, 0]);
    expect([await office.count('timeEntry'), await office.count('logStack', { where: { status: 'ready' } })]).toEqual([
      rounds,
      rounds,
    ]);
    expect(await office.list('projectTotal')).toMatchObject([{ cost: 85 * rounds }]);
  },
);
