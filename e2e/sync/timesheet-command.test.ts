import { expect, test } from 'vitest';
import { runCli } from '../support/server-process';
import { inEachDeviceZone, timeFirm } from '../support/time-firm';

inEachDeviceZone(() => {
  test('the timesheet command prints what the screens show', async () => {
    const { server, phone, office, log, away, sheet, settle, me } = await timeFirm({ startDate: '2026-05-04' });
    await log('2026-05-04 07:00 16:00');
    await phone.remove('timeEntry', (await log('2026-05-05 07:00 16:00')).id);
    await log('2026-05-05 07:00 16:00', {}, office);
    await away('holiday', '2026-05-11', { to: '2026-05-17' });
    await office.create('openingBalance', { id: `${me}:2026`, flexitimeMinutes: 30, holidayDays: 1.5 });
    await settle();
    const run = (...more) =>
      runCli(server.place, ['timesheet', 'Ueli@example.ch', '2026-05', '--today', '2026-05-06', ...more]);
    const printed = JSON.parse((await run('--json')).stdout);
    expect(printed).toMatchObject({ flexitimeMinutes: -390, holidayDaysLeft: 14, days: { length: 31 } });
    expect(printed.days[3]).toEqual({
      date: '2026-05-04',
      targetMinutes: 480,
      workedMinutes: 540,
      differenceMinutes: 60,
      warnings: ['break_short'],
    });
    const { days, flexitimeMinutes, holidayDaysLeft } = await sheet('2026-05', '2026-05-06');
    expect({ days, flexitimeMinutes, holidayDaysLeft }).toMatchObject(printed);
    expect((await run()).stdout).toMatch(/^2026-05-04 +8:00 +9:00 +0:00 +1:00 +break_short$[^]*^Flexitime: -6:30$/m);
  });
});

test('the timesheet command names what is wrong, in one line', async () => {
  const { server } = await timeFirm();
  for (const [cause, ...args] of [
    ['no account for nobody@example.ch', 'nobody@example.ch', '2026-05'],
    ['YYYY-MM', 'ueli@example.ch', '2026-13'],
    ['YYYY-MM-DD', 'ueli@example.ch', '2026-05', '--today', '2026-02-30'],
  ]) {
    const { code, stderr } = await runCli(server.place, ['timesheet', ...args]);
    expect([code, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(cause)]]);
  }
});
