import { instantAt } from '@forestry/core/calendar/zone';
import { spanOfTyped } from '@forestry/core/time/typed-span';
import { readDays, readTimesheet } from '@forestry/sync/time/timesheet';
import { afterAll, beforeAll, describe, expect, vi } from 'vitest';
import { firm } from './firm';

export const ZONE = 'Europe/Zurich';
const LATER = '2050-01-01';

/** Runs the tests on devices at home, far to the west and far to the east. */
export function inEachDeviceZone(tests) {
  describe.each([ZONE, 'America/Los_Angeles', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
    beforeAll(() => {
      vi.stubEnv('TZ', zone);
      expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
    });
    afterAll(() => void vi.unstubAllEnvs());
    tests();
  });
}

/** A firm in Bern whose worker has 40 hours a week, and these `details`. */
export async function timeFirm(details = {}) {
  const world = await firm();
  const { server, phone, office, work, settle } = world;
  const me = server.worker.id;
  await office.update('user', me, details);
  await settle(office, phone);
  const sheet = (yearMonth, today = LATER, device = phone) => readTimesheet(device, me, yearMonth, today);
  return {
    ...world,
    me,
    sheet,
    /** Takes `2026-05-04 08:00 12:00`, as typed into the form. */
    log(typed, more = {}, device = phone) {
      const [date, start, end] = typed.split(' ');
      return device.create('timeEntry', { ...work, ...spanOfTyped({ date, start, end }, ZONE), ...more });
    },
    away: (type, from, more = {}) => phone.create('absence', { type, from, to: from, ...more }),
    day: async (date, device = phone) => (await readDays(device, me, [date, date], LATER))[0],
    flexitime: async (today) => (await sheet(today.slice(0, 7), today)).flexitimeMinutes,
    /** Sets every clock to a time in Zurich. Everyone signs in again, since sessions do not last for years. */
    async setNow(typed) {
      const now = Date.parse(instantAt(...typed.split(' '), ZONE));
      server.clock.shiftMs = now - Date.now();
      for (const device of [office, phone, world.tablet]) await device.signInAgain();
      return now;
    },
  };
}
