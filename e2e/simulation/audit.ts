import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { sumHundredths } from '@forestry/core/numbers/decimal';
import { mayRead } from '@forestry/core/records/audience';
import { entityOf } from '@forestry/core/records/registry';
import { stackVolume } from '@forestry/core/timber/log-stack';
import { stemVolume } from '@forestry/core/timber/volume';
import { checkLength, costOf, findOverlap } from '@forestry/core/time/span';
import { listOutbox } from '@forestry/sync/local/outbox';
import { heldRows } from '../support/held-rows';

const wordsIn = (value) => new Set(JSON.stringify(value).match(/word\d+x/g));
const keyOf = (entity, id) => `${entity}:${id}`;

async function serverRows({ storage }) {
  const rows = await storage.db.selectFrom('records').selectAll().execute();
  return rows.map((row) => ({ ...row, record: JSON.parse(row.body) }));
}

async function heldBy({ engine }) {
  const rows = await heldRows(engine.sql);
  return rows.map(({ entity, body }) => ({ entity, record: JSON.parse(body) }));
}

/** The words that a device shows, in live records and in unsent changes. */
async function shownBy({ engine }) {
  const live = (await heldRows(engine.sql)).filter(({ entity, deleted }) => !deleted && entity !== 'conflict');
  const refused = await engine.sql.all(
    "SELECT item FROM outbox WHERE problem IS NOT NULL AND item ->> 'offer' IS NULL",
  );
  return wordsIn([live.map(({ body }) => body), refused]);
}

/** Follows every saved word, to show that none is lost without someone's knowledge. */
export function openAudit(world) {
  let count = 0;
  const owed = new Set();
  const excused = new Set();
  return {
    word: () => `word${++count}x`,
    excuse: (value) => wordsIn(value).forEach((word) => excused.add(word)),

    /** What appears on the screen was saved. What leaves it by the user's own move was knowingly overwritten. */
    async watch(device, act) {
      const [first, before] = [count, await shownBy(device)];
      await act();
      const after = await shownBy(device);
      for (const word of before) if (!after.has(word)) excused.add(word);
      for (let n = first + 1; n <= count; n++) if (after.has(`word${n}x`)) owed.add(`word${n}x`);
    },

    /** What only the server held dies with it: no device can offer that. */
    async beforeRestore() {
      const held = (await Promise.all(world.devices.map(heldBy))).flat().filter(({ record }) => !record.hidden);
      const rows = await serverRows(world);
      const [anywhere, heldKeys] = [wordsIn(held), new Set(held.map(({ entity, record }) => keyOf(entity, record.id)))];
      for (const word of wordsIn(rows.map(({ record }) => record))) if (!anywhere.has(word)) excused.add(word);
      this.excuse(rows.filter(({ entity, id }) => entity === 'conflict' && !heldKeys.has(keyOf(entity, id))));
    },

    async check() {
      const rows = await serverRows(world);
      const outboxes = await Promise.all(world.devices.map(({ engine }) => listOutbox(engine.sql, 'all')));
      const kept = wordsIn([rows.map(({ record }) => record), outboxes]);
      assert.deepEqual(
        [...owed].filter((word) => !kept.has(word) && !excused.has(word)),
        [],
        'saved values were lost',
      );
      checkRules(world, rows);
      for (const [index, device] of world.devices.entries()) await checkDevice(device, outboxes[index], rows);
    },
  };
}

async function checkDevice(device, outbox, rows) {
  assert(outbox.length === 0 || outbox.some(({ problem }) => problem), 'items are stuck with nothing flagged');
  const actor = rows.find(({ entity, id }) => entity === 'user' && id === device.user.id).record;
  const unsent = new Set(outbox.map(({ item }) => keyOf(item.entity, item.recordId)));
  const visible = (entries) =>
    Object.fromEntries(entries.filter(([key, record]) => record && !record.hidden && !unsent.has(key)));
  const held = visible((await heldBy(device)).map(({ entity, record }) => [keyOf(entity, record.id), record]));
  for (const [key, record] of Object.entries(held)) {
    const secret = record.managersOnly || (/^(timeEntry|absence|month):/.test(key) && record.userId !== actor.id);
    assert(!secret || actor.role === 'manager', `a worker holds ${key}, which they may not read`);
  }
  const due = rows.map((row) => [
    keyOf(row.entity, row.id),
    mayRead(row.audience, actor) ? row.record : JSON.parse(row.outside),
  ]);
  assert.deepEqual(held, visible(due), 'a device and the server differ');
}

function checkRules({ storage, firm }, rows) {
  const live = rows.filter(({ deleted }) => !deleted);
  const all = (name) => live.filter(({ entity }) => entity === name).map(({ record }) => record);
  const entries = all('timeEntry');
  for (const entry of entries) {
    const own = entries.filter(({ userId }) => userId === entry.userId);
    assert.equal(checkLength(entry) ?? findOverlap(entry, own), undefined, `${entry.id} breaks a time rule`);
    assert(own.filter(({ end, overrun }) => !end && !overrun).length <= 1, 'two timers run');
  }
  for (const { projectId, cost } of all('projectTotal')) {
    assert.equal(
      cost,
      sumHundredths(entries.filter((entry) => entry.projectId === projectId).map(costOf)),
      'a total is off',
    );
  }
  for (const stem of all('stem')) assert.equal(stem.volumeM3, stemVolume(stem.lengthM, stem.diametersCm));
  for (const stack of all('logStack')) {
    const photoIds = all('photo').flatMap(({ id, ownerId }) => (ownerId === stack.id ? id : []));
    assert.deepEqual([stack.volumeM3, stack.photoIds], [stackVolume(stack), photoIds.sort()]);
  }
  for (const { entity, record } of live) {
    const { references, files = [] } = entityOf(entity);
    for (const [field, { to, kind }] of references) {
      const targets = (kind === 'uses' ? live : rows).filter(
        (row) => to.includes(row.entity) && row.id === record[field],
      );
      assert(!record[field] || targets.length > 0, `${entity} ${record.id} is stranded without its ${field}`);
    }
    for (const field of files)
      assert(!record[field] || existsSync(storage.media.pathOf(firm.companyId, record[field])), 'a file is missing');
  }
}
