import type { StoredRecord } from '@forestry/core/records/types';
import type { Reader } from '@forestry/sync/local/reader';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AddressField } from '@/components/addresses/address-field';
import { SelectField } from '@/components/form/fields';
import type { Wording } from '@/components/records/kind';
import { describeRecord } from '@/components/records/kinds';
import type { Option } from '@/components/ui/chips';
import { useLive } from '@/hooks/use-live';
import { useFormat, useText } from '@/hooks/use-text';
import { common } from '@/locales/common';
import { tasks } from '@/locales/tasks';

const MOST_OFFERED = 300;

/** The `current` one is offered even if it lies in another project. */
function withCurrent<T extends { id: string }>(offered: T[], current: T | undefined): T[] {
  return current && !offered.some(({ id }) => id === current.id) ? [current, ...offered] : offered;
}

async function siteOptions(read: Reader, projectId: string | undefined, current: string): Promise<Option[]> {
  const sites = await read.list('site', { where: { projectId }, orderBy: ['-id'], limit: MOST_OFFERED });
  return withCurrent(sites, await read.get('site', current)).map(({ id, name }) => ({ value: id, label: name }));
}

async function stackOptions(
  read: Reader,
  projectId: string | undefined,
  current: string,
  wording: Wording,
): Promise<Option[]> {
  const lists = await read.pluck('woodList', ['id', 'name'], {
    where: { projectId },
    orderBy: ['-id'],
    limit: MOST_OFFERED,
  });
  const names = new Map(lists.map(({ id, name }) => [id, name]));
  const where = { woodListId: { in: [...names.keys()] }, status: { not: 'delivered' } };
  const stacks = await read.list('logStack', { where, orderBy: ['-id'], limit: MOST_OFFERED });
  return withCurrent(stacks, await read.get('logStack', current)).map((stack) => ({
    value: stack.id,
    label: describeRecord('logStack', stack as StoredRecord, wording).title,
    detail: names.get(stack.woodListId),
  }));
}

/** The site, stack and address that a task is about. With a project chosen, only its sites and stacks are offered. */
export function LinkFields(): ReactElement {
  const t = useText();
  const format = useFormat();
  const [chosenProject, siteId, stackId] = useWatch({ name: ['projectId', 'siteId', 'stackId'] });
  const projectId = chosenProject ?? undefined;
  const sites = useLive([projectId, siteId], (read) => siteOptions(read, projectId, siteId ?? ''));
  const stacks = useLive([projectId, stackId], (read) => stackOptions(read, projectId, stackId ?? '', { t, format }));
  const none = t(common.none);
  return (
    <>
      {sites?.length ? <SelectField name="siteId" label={t(tasks.site)} options={sites} none={none} /> : null}
      {stacks?.length ? <SelectField name="stackId" label={t(tasks.stack)} options={stacks} none={none} /> : null}
      <AddressField name="addressId" label={t(tasks.address)} optional />
    </>
  );
}
