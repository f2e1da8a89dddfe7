import { HOUR_MS } from '@forestry/core/calendar/zone';
import { create, update } from '@forestry/server/testing/test-server';
import { approveMonth, readReview, returnMonth, submitMonth } from '@forestry/sync/time/month';
import { sendAgain } from '@forestry/sync/queue/settle';
import { removeHoliday, saveHoliday } from '@forestry/sync/time/settings';
import { addPosition, startScanned, startTimer, stopTimer } from '@forestry/sync/time/timer';
import { expect, test } from 'vitest';
import { refusals, unsent } from '../support/firm';
import { inEachDeviceZone, timeFirm } from '../support/time-firm';

const refused = (action, code) => expect(action).rejects.toMatchObject({ problem: { code } });

inEachDeviceZone(() => {
  test('a timer past 16 hours stops with no end, counts nothing and blocks its month until it has one', async () => {
    const { phone, work, later, setNow, day, me, settle } = await timeFirm();
    await setNow('2040-06-05 07:00');
    const forgotten = await startTimer(phone, work);
    later(17 * HOUR_MS);
    await startTimer(phone, work);
    await refused(submitMonth(phone, me, '2040-06'), 'month_unfinished');
    later(HOUR_MS);
    await stopTimer(phone);
    expect(await phone.get('timeEntry', forgotten.id)).toMatchObject({ end: null, overrun: true });
    expect((await day('2040-06-05')).workedMinutes).toBe(0);
    await refused(submitMonth(phone, me, '2040-06'), 'month_unfinished');
    await phone.update('timeEntry', forgotten.id, { end: '2040-06-05T14:00:00Z' });
    await submitMonth(phone, me, '2040-06');
    await settle();
    expect([Math.round((await day('2040-06-05')).workedMinutes), await unsent(phone)]).toEqual([540, 0]);
  });

  test.for(['still runs', 'was stopped'])(
    'of two timers started offline, the earlier ends where the later starts, which %s',
    async (state) => {
      const { phone, device, server, work, later, settle } = await timeFirm();
      const second = await device(server.worker);
      await settle();
      const first = await startTimer(phone, work);
      later(HOUR_MS);
      const next = await startTimer(second, work);
      if (state === 'was stopped') {
        later(HOUR_MS);
        await stopTimer(second);
      }
      await settle(second, phone);
      expect((await phone.get('timeEntry', first.id)).end).toBe(next.start);
    },
  );

  test('of two entries that overlap the second is kept and flagged, counts nothing and blocks its month', async () => {
    const { phone, office, log, day, me, settle } = await timeFirm();
    await log('2026-05-04 08:00 12:00', { userId: me }, office);
    const late = await log('2026-05-04 11:00 13:00');
    await settle(office, phone);
    expect([await refusals(phone), (await phone.get('timeEntry', late.id)).syncState]).toEqual([
      ['time_overlap'],
      'conflict',
    ]);
    expect([(await day('2026-05-04')).workedMinutes, (await day('2026-05-04', office)).workedMinutes]).toEqual([
      240, 240,
    ]);
    await refused(submitMonth(phone, me, '2026-05'), 'month_unfinished');
  });

  test('a month submitted offline is locked there, and waits for its unsent entries', async () => {
    const { phone, office, log, away, me, settle } = await timeFirm();
    await log('2026-05-04 08:00 12:00', { userId: me }, office);
    const clashing = await log('2026-05-04 11:00 13:00');
    const { id } = await submitMonth(phone, me, '2026-05');
    expect(await phone.get('month', id)).toMatchObject({ state: 'submitted', syncState: 'pending' });
    await refused(log('2026-05-05 08:00 12:00'), 'month_locked');
    await refused(away('sick', '2026-04-30', { to: '2026-05-01' }), 'month_locked');
    await settle(office, phone);
    expect(await office.get('month', id)).toBeUndefined();
    await phone.update('timeEntry', clashing.id, { start: '2026-05-04T10:00:00Z' });
    await settle();
    expect([(await office.get('month', id)).state, await office.count('timeEntry')]).toEqual(['submitted', 2]);
  });

  test('a timer starts in an approved month, is flagged, and is booked once the month is returned', async () => {
    const { phone, office, work, me, settle, setNow, later, day } = await timeFirm();
    await setNow('2040-06-29 07:00');
    const { id } = await submitMonth(phone, me, '2040-06');
    await settle();
    await approveMonth(office, id);
    await settle();
    const entry = await startTimer(phone, work);
    later(2 * HOUR_MS);
    await stopTimer(phone);
    await settle();
    expect([(await refusals(phone))[0], await office.count('timeEntry')]).toEqual(['month_locked', 0]);
    await refused(returnMonth(office, id, ' '), 'required');
    await returnMonth(office, id, 'For Friday');
    await settle();
    await sendAgain(phone, 'timeEntry', entry.id);
    await settle();
    expect(Math.round((await day('2040-06-29', office)).workedMinutes)).toBe(120);
  });

  test('a manager records and submits for another, sees what needs a look, and approves their own month', async () => {
    const { phone, office, server, log, me, settle } = await timeFirm();
    await log('2026-05-04 06:00 16:00');
    await log('2026-05-05 06:00 16:01', { rate: 100 });
    await log('2026-05-06 08:00 09:00', { userId: me }, office);
    await office.create('absence', { userId: me, type: 'sick', from: '2026-05-07', to: '2026-05-07' });
    await settle();
    await submitMonth(office, me, '2026-05');
    await approveMonth(office, (await submitMonth(office, server.manager.id, '2026-05')).id);
    await settle();
    const byManager = { where: { recordedBy: server.manager.id } };
    expect([await phone.count('timeEntry', byManager), await phone.count('absence', byManager)]).toEqual([1, 1]);
    expect(await readReview(office, '2026-05')).toMatchObject([
      { name: 'Res', month: undefined, workedMinutes: 0 },
      { name: 'Ueli', month: { state: 'submitted' }, workedMinutes: 1261, longEntries: 1, changedRates: 1 },
      { name: 'Vreni', month: { state: 'approved', syncState: 'synced' } },
    ]);
  });
});

test("a running timer's start cannot be moved back over an earlier entry", async () => {
  const { phone, work, log, setNow } = await timeFirm();
  await setNow('2040-06-05 10:00');
  const morning = await log('2040-06-05 07:00 09:00', { source: 'timer' });
  const { id } = await startTimer(phone, work);
  await refused(phone.update('timeEntry', id, { start: '2040-06-05T06:30:00Z' }), 'time_overlap');
  expect(await phone.update('timeEntry', id, { start: morning.end })).toMatchObject({ end: null });
});

test('a refused entry does not hide the first day', async () => {
  const { phone, office, log, day, me, settle } = await timeFirm();
  await log('2026-05-04 08:00 12:00', { userId: me }, office);
  await log('2026-05-04 07:00 09:00');
  await settle(office, phone);
  expect([await refusals(phone), (await day('2026-06-02')).targetMinutes]).toEqual([['time_overlap'], 480]);
});

test('an absence that began in a locked month can be changed in the open one, and only there', async () => {
  const { phone, away, me, settle } = await timeFirm();
  const { id } = await away('sick', '2026-04-27', { to: '2026-05-15' });
  await submitMonth(phone, me, '2026-04');
  await settle();
  for (const change of [
    { to: '2026-04-29' },
    { from: '2026-05-01' },
    { halfDay: true },
    { type: 'holiday' },
    { note: 'Flu' },
  ])
    await refused(phone.update('absence', id, change), 'month_locked');
  await refused(phone.remove('absence', id), 'month_locked');
  await phone.update('absence', id, { to: '2026-04-30' });
  await settle();
  expect(await phone.get('absence', id)).toMatchObject({ to: '2026-04-30', syncState: 'synced' });
});

/** The worker has no start date, and began on 4 May, which is approved. */
async function approvedMay() {
  const firm = await timeFirm();
  await firm.log('2026-05-04 08:00 16:00');
  const { id } = await submitMonth(firm.phone, firm.me, '2026-05');
  await firm.settle();
  await approveMonth(firm.office, id);
  await firm.settle();
  return { ...firm, id, target: async () => (await firm.sheet('2026-05')).total.targetMinutes / 60 };
}

test('a target, a start date or a leaving date changes an approved month only once it is returned', async () => {
  const { office, server, me, id, settle, target } = await approvedMay();
  const halfFrom = (from) => ({ weeklyTargets: [{ value: 40 }, { from, value: 20 }] });
  const changes = [halfFrom('2026-05-29'), { startDate: '2026-05-01' }, { leavingDate: '2026-05-28' }];
  for (const change of changes) await refused(office.update('user', me, change), 'month_locked');
  const verdicts = await server.as(server.manager).push(changes.map((change) => update('user', me, change)));
  expect(verdicts.map(({ code }) => code)).toEqual(Array(3).fill('month_locked'));
  await office.update('user', me, { ...halfFrom('2026-05-30'), startDate: '2026-05-02', leavingDate: '2026-06-30' });
  await settle();
  expect([await target(), await refusals(office)]).toEqual([144, []]);
  await returnMonth(office, id, 'Half time from Friday');
  await office.update('user', me, halfFrom('2026-05-29'));
  await settle();
  expect(await target()).toBe(140);
});

test('so does a public holiday, though one can be renamed', async () => {
  const { office, server, id, day, settle, target } = await approvedMay();
  const ascension = { id: (await day('2026-05-14')).publicHoliday.id, date: '2026-05-14' };
  const bridge = { name: 'Brücke', date: '2026-05-15', halfDay: false, onward: false };
  const renamed = { ...bridge, date: ascension.date };
  await refused(saveHoliday(office, bridge), 'month_locked');
  await refused(saveHoliday(office, { ...renamed, halfDay: true }, ascension), 'month_locked');
  await refused(removeHoliday(office, ascension, false), 'month_locked');
  const [verdict] = await server
    .as(server.manager)
    .push([create('publicHoliday', { name: 'x', dates: [bridge.date] })]);
  expect(verdict.code).toBe('month_locked');
  await removeHoliday(office, { ...ascension, date: '2027-05-06' }, true);
  await saveHoliday(office, renamed, ascension);
  await settle();
  expect([await target(), (await day(ascension.date)).publicHoliday.name]).toEqual([144, 'Brücke']);
  await returnMonth(office, id, 'The Friday was off');
  await saveHoliday(office, bridge);
  await settle();
  expect([await target(), await refusals(office)]).toEqual([136, []]);
});

test('a year that nobody can have meant is refused', async () => {
  const { server, me } = await timeFirm();
  const verdicts = await server
    .as(server.manager)
    .push([
      create('absence', { type: 'sick', from: '9999-12-30', to: '9999-12-31' }),
      create('absence', { type: 'sick', from: '0027-01-04', to: '0027-01-05' }),
      update('user', me, { leavingDate: '0027-06-30' }),
      update('month', `${me}:9999-12`, { state: 'submitted' }),
    ]);
  expect(verdicts.map(({ code }) => code)).toEqual(Array(4).fill('invalid'));
});

test('only a code of ours, for work that can be booked on, starts the timer', async () => {
  const { phone, office, work, settle } = await timeFirm();
  const code = (more) => JSON.stringify({ t: 'fc-time', p: work.projectId, c: work.costCentreId, ...more });
  const others = [
    '',
    'null',
    '[]',
    'https://example.ch',
    code({ t: 'x' }),
    code({ p: 'x' }),
    code({ c: 7 }),
    code({ x: 1 }),
  ];
  for (const text of others) expect(await startScanned(phone, text)).toBeUndefined();
  const entry = await startScanned(phone, code());
  expect(entry).toMatchObject({ ...work, source: 'qr', end: null });
  await phone.remove('timeEntry', entry.id);
  await addPosition(phone, entry.id, { lat: 46.9, lon: 7.9 });
  await office.update('project', work.projectId, { status: 'closed' });
  await settle();
  expect([await startScanned(phone, code()), await phone.count('timeEntry')]).toEqual([undefined, 0]);
});

test('the server holds a client that skips the forms to the same rules', async () => {
  const { server, entry, me, tablet, settle } = await timeFirm();
  const first = create('timeEntry', entry('06:00', '10:00'));
  const month = `${me}:2026-03`;
  const verdicts = async (user, ...items) =>
    (await server.as(user).push(items)).map(({ code, status }) => code ?? status);
  expect(
    await verdicts(
      server.worker,
      first,
      create('timeEntry', entry('09:00', '11:00')),
      create('timeEntry', entry('00:00', '16:01', '2026-03-11')),
      create('publicHoliday', { name: 'Birthday', dates: ['2026-03-12'] }),
      { ...create('openingBalance', { flexitimeMinutes: 600 }), recordId: `${me}:2026` },
      update('user', me, { weeklyTargetHours: 1 }),
      update('month', month, { state: 'submitted' }),
      update('timeEntry', first.recordId, { note: 'Later' }),
      update('month', month, { state: 'approved' }),
    ),
  ).toEqual([
    'ok',
    'time_overlap',
    'time_too_long',
    'forbidden',
    'forbidden',
    'forbidden',
    'ok',
    'month_locked',
    'forbidden',
  ]);
  expect(
    await verdicts(
      server.manager,
      create('openingBalance', {}),
      { ...create('openingBalance', { holidayDays: 3 }), recordId: `${me}:2026` },
      update('user', me, { weeklyTargets: [{ value: 40 }, { value: 20 }] }),
    ),
  ).toEqual(['invalid', 'ok', 'invalid']);
  await settle();
  expect(await tablet.count('openingBalance')).toBe(0);
});
