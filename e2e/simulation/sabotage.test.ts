import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { simulate } from './simulate';

const onInsert = (body) => (world) =>
  sql.raw(`CREATE TRIGGER sabotage AFTER INSERT ON records BEGIN ${body}; END`).execute(world.storage.db);

/** Answers some requests with "ok" without delivering them. */
function acknowledgeBlindly({ devices, random }) {
  for (const { link } of devices) {
    link.meddle = (request, deliver) => {
      if (request.path !== '/outbox' || random.chance(0.7)) return deliver();
      const results = JSON.parse(request.payload).items.map(({ id }) => ({ id, status: 'ok', version: 1 }));
      return { status: 200, data: JSON.stringify({ results }) };
    };
  }
}

test.for([
  ['6, an item leaves only when the server has it', acknowledgeBlindly, /lost|differ/],
  [
    '13, a worker holds only what they may read',
    onInsert("UPDATE records SET audience = '' WHERE rowid = new.rowid"),
    /may not read/,
  ],
  ['15, a losing value is kept', onInsert("DELETE FROM records WHERE entity = 'conflict'"), /saved values were lost/],
])('the simulation catches a break of guarantee %s', async ([, sabotage, complaint]) => {
  const someSeeds = async () => {
    for (let seed = 1; seed <= 40; seed++) await simulate(seed, sabotage);
  };
  await expect(someSeeds()).rejects.toThrow(complaint);
});
