import { HOUR_MS } from '@forestry/core/calendar/zone';
import { create, update } from '@forestry/server/testing/test-server';
import { approveMonth, readReview, returnMonth, submitMonth } from '@forestry/sync/actions/month';
import { sendAgain } from '@forestry/sync/actions/settle';
import { addPosition, startScanned, startTimer, stopTimer } from '@forestry/sync/actions/timer';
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

  test('of two timers started offline, the earlier ends where the later starts', async () => {
    const { phone, device, server, work, later, settle } = await timeFirm();
    const second = await device(server.worker);
    await settle();
    const first = await startTimer(phone, work);
    later(HOUR_MS);
    const next = await startTimer(second, work);
    await settle(second, phone);
    expect((await phone.get('timeEntry', first.id)).end).toBe(next.start);
  });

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
      update('user', me, { weeklyTargets: [{ hours: 40 }, { hours: 20 }] }),
    ),
  ).toEqual(['invalid', 'ok', 'invalid']);
  await settle();
  expect(await tablet.count('openingBalance')).toBe(0);
});
