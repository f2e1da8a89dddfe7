import { RuleError } from '@forestry/core/records/problem';
import { ApiError } from '@forestry/sync/api/api';
import { heldRows } from '../support/held-rows';
import { openAudit } from './audit';
import { furnish, move, Pass, SUBJECTS } from './moves';
import { Crash, openWorld } from './world';

const STEPS = 60;
const PAUSES_MS = [0, 1, 40, 5000, 600_000, 7_200_000];

function tolerate(error) {
  if (![RuleError, ApiError, Crash, Pass].some((kind) => error instanceof kind)) throw error;
}

async function exchange({ random }, { engine: { sync } }) {
  const all = async (...lanes) => (await Promise.allSettled(lanes)).forEach(({ reason }) => reason && tolerate(reason));
  await random.pick([
    () => all(sync.syncOnce()),
    () => all(sync.syncOnce()),
    () => all(sync.push()),
    () => all(sync.pull()),
    () => all(sync.upload(), sync.push(), sync.pull()),
  ])();
}

/** Syncs every device, with no faults, until a whole round changes nothing. */
async function quieten(world) {
  world.faultRate = 0;
  for (let last = '', round = 0; round < 20; round++) {
    const state = [];
    for (const { engine } of world.devices) {
      await engine.sync.syncOnce();
      state.push(await engine.sql.all('SELECT count(*), total(retry) FROM outbox'));
      state.push(Math.max(...(await heldRows(engine.sql)).map(({ version }) => version)));
    }
    if (last === (last = JSON.stringify(state))) return;
  }
  throw new Error('the devices never come to rest');
}

/** One story, from a seed. It throws if a guarantee is broken. `sabotage` breaks one on purpose. */
export async function simulate(seed: number, sabotage?) {
  const world = await openWorld(seed);
  const { random, devices } = world;
  const audit = openAudit(world);
  try {
    await quieten(world);
    await furnish(world, devices[0], audit).catch(tolerate);
    await quieten(world);
    await sabotage?.(world);
    world.faultRate = random.pick([0.05, 0.3]);
    const focus = Array.from({ length: 1 + random.below(4) }, () => random.pick(Object.keys(SUBJECTS)));
    const backupAt = random.chance(0.3) ? random.below(STEPS / 2) : Infinity;
    const restoreAt = backupAt + 1 + random.below(STEPS / 2);

    for (let step = 0; step < STEPS; step++) {
      world.now += random.pick(PAUSES_MS);
      if (step === backupAt) await world.backUp();
      if (step === restoreAt) await audit.beforeRestore().then(world.restore);
      const device = random.pick(devices);
      const mortally = async (act) => {
        if (random.chance(0.1)) device.statementsLeft = random.below(25);
        await act().catch(tolerate);
        if (device.statementsLeft !== Infinity) await device.boot();
      };
      if (random.chance(0.4)) await mortally(() => exchange(world, device));
      else await audit.watch(device, () => mortally(() => move(world, device, audit, focus)));
    }
    await quieten(world);
    await audit.check();
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}`;
    throw error;
  } finally {
    await world.close();
  }
}
