import type { PayrollMonth } from '@forestry/core/reports/month-sheet';
import { monthIdOf } from '@forestry/core/time/month';
import type { TimeEntry } from '@forestry/core/time/time-entry';
import type { Reader } from '../local/reader';
import { readRefused, withoutRefused } from '../time/refused';
import { readTimesheet } from '../time/timesheet';
import { readUsages } from '../usage/queries';

export async function readPayrollMonth(
  read: Reader,
  userId: string,
  yearMonth: string,
  today: string,
): Promise<PayrollMonth> {
  const monthId = monthIdOf(userId, yearMonth);
  const [user, month, timesheet, shown, refused, usages] = await Promise.all([
    read.get('user', userId),
    read.get('month', monthId),
    readTimesheet(read, userId, yearMonth, today),
    read.list('timeEntry', { where: { monthId } }),
    readRefused(read),
    readUsages(read, { monthId }),
  ]);
  const entries = withoutRefused<TimeEntry, TimeEntry>(shown, refused.timeEntry, (entry) => entry.monthId === monthId)
    .filter(({ end }) => end)
    .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  return {
    name: user?.name ?? '',
    state: month?.state ?? 'open',
    timesheet,
    entries,
    usages,
    unsettled: shown.filter(({ id }) => !entries.some((entry) => entry.id === id)).length,
  };
}
