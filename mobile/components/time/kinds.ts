import type { Kinds } from '@/components/records/kind';
import { common } from '@/locales/common';
import { starterName } from '@/locales/starters';
import { time } from '@/locales/time';

export const timeKinds: Kinds = {
  timeEntry: {
    label: time.entry,
    title: ({ start, end }, { format }) => `${format.dateTime(start)}–${end ? format.time(end) : ''}`,
    fields: {
      start: time.from,
      end: time.to,
      projectId: common.project,
      costCentreId: time.costCentre,
      rate: time.rate,
      note: common.note,
      lat: common.latitude,
      lon: common.longitude,
    },
    edit: (navigation, { id }) => navigation.navigate('EntryForm', { id }),
  },
  costCentre: {
    label: time.costCentre,
    title: ({ code, name }, { t }) => `${code} ${starterName(t, name)}`,
    fields: { name: common.name, rate: time.rate },
  },
  absence: {
    label: time.absence,
    title: ({ from }, { format }) => format.date(from),
    fields: { from: time.from, to: time.to, note: common.note },
  },
  month: {
    label: time.month,
    title: ({ yearMonth }, { format }) => format.date(yearMonth, 'month'),
    fields: { state: common.status },
  },
  user: { label: common.person, fields: { name: common.name, email: common.email } },
};
