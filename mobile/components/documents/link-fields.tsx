import type { StoredRecord } from '@forestry/core/records/types';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { SelectField } from '@/components/form/fields';
import { describeRecord } from '@/components/records/kinds';
import { useLive } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { documents } from '@/locales/documents';

/** The newest are offered, so that the form stays quick after years. An older one adds documents from its own screen. */
const NEWEST = { orderBy: ['-id'], limit: 300 } as const;

const withCurrent = <R extends { id: string }>(records: R[], current: R | undefined): R[] =>
  current && !records.some(({ id }) => id === current.id) ? [current, ...records] : records;

/** The open tasks, of the chosen project if there is one. */
export function TaskLinkField(): ReactElement {
  const t = useText();
  const [taskId, projectId] = useWatch({ name: ['taskId', 'projectId'] });
  const options = useLive([taskId, projectId], async (read) => {
    const open = await read.list('task', { where: { done: false, projectId: projectId ?? undefined }, ...NEWEST });
    // A repeating task keeps its documents with its series.
    const series = new Map(open.map((task) => [task.seriesId ?? task.id, task.title]));
    const offered = [...series].map(([id, title]) => ({ id, title }));
    const tasks = withCurrent(offered, taskId ? await read.get('task', taskId) : undefined);
    return tasks.map(({ id, title }) => ({ value: id, label: title }));
  });
  return <SelectField name="taskId" label={t(documents.task)} options={options ?? []} none={t(common.none)} />;
}

/** The stacks, of the chosen project if there is one. */
export function StackLinkField(): ReactElement {
  const wording = { t: useText(), format: useFormat() };
  const { t, format } = wording;
  const [stackId, projectId] = useWatch({ name: ['stackId', 'projectId'] });
  const options = useLive([stackId, projectId, format.locale], async (read) => {
    const lists = await read.pluck('woodList', ['id', 'name'], {
      where: { projectId: projectId ?? undefined },
      ...NEWEST,
    });
    const names = new Map(lists.map(({ id, name }) => [id, name]));
    const recent = await read.list('logStack', { where: { woodListId: { in: [...names.keys()] } }, ...NEWEST });
    return withCurrent(recent, stackId ? await read.get('logStack', stackId) : undefined).map((stack) => ({
      value: stack.id,
      label: describeRecord('logStack', stack as StoredRecord, wording).title,
      detail: [names.get(stack.woodListId), format.dateTime(stack.createdAt)].filter(Boolean).join(' · '),
    }));
  });
  return <SelectField name="stackId" label={t(documents.stack)} options={options ?? []} none={t(common.none)} />;
}
