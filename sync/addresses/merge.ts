import type { Address } from '@forestry/core/addresses/address';
import { combineAddresses } from '@forestry/core/addresses/combine';
import { sameValue, type Values } from '@forestry/core/records/parse';
import { isManager, isOwnerOrManager } from '@forestry/core/records/permissions';
import { RuleError } from '@forestry/core/records/problem';
import { referrersOf } from '@forestry/core/records/registry';
import { trashStart } from '@forestry/core/records/trash';
import type { Actor, EntityName, RecordRef, StoredRecord } from '@forestry/core/records/types';
import type { Engine } from '../engine';
import { readKept } from '../local/kept';
import type { Reader } from '../local/reader';
import type { Writer } from '../local/writer';
import { readPeople } from './employers';

/** One field that a merge changed. */
interface Step extends RecordRef {
  field: string;
  before: unknown;
  after: unknown;
}

/** What it takes to undo a merge. It stays on the device that made it. */
export interface Merge {
  keptId: string;
  droppedId: string;
  steps: Step[];
  /** The link that stands in for the dropped address's own `projectId`. */
  newLinkId?: string;
}

const mergesKey = (keptId: string): string => `address-merges:${keptId}`;
const mergesInto = async (read: Reader, keptId: string): Promise<Merge[]> =>
  (await readKept<Merge[]>(read.sql, mergesKey(keptId))) ?? [];

/** Why this user may not merge the address away: that deletes it, and gives its projects another customer. */
export async function findMergeObstacle(
  read: Reader,
  actor: Actor,
  dropped: Address,
): Promise<'notYours' | 'customer' | undefined> {
  if (!isOwnerOrManager(dropped.createdBy, actor)) return 'notYours';
  const isCustomer = (await read.count('project', { where: { customerAddressId: dropped.id } })) > 0;
  return isCustomer && !isManager(actor) ? 'customer' : undefined;
}

async function change(writer: Writer, { entity, id }: RecordRef, values: Values): Promise<Step[]> {
  const before = (await writer.get(entity, id)) as StoredRecord;
  const after = (await writer.update(entity, id, values)) as StoredRecord;
  return Object.keys(values)
    .filter((field) => !sameValue(before[field], after[field]))
    .map((field) => ({ entity, id, field, before: before[field] ?? null, after: after[field] ?? null }));
}

/** Leaves alone what the rules keep this user from changing. That finds its way through `mergedIntoId`. */
async function replaceAll(
  writer: Writer,
  entity: EntityName,
  field: string,
  from: string,
  to: string,
): Promise<Step[]> {
  const ids = (await writer.read.pluck(entity, ['id'], { where: { [field]: from } })).map(({ id }) => id);
  await writer.preload(entity, ids);
  const steps: Step[] = [];
  for (const id of ids) {
    try {
      steps.push(...(await change(writer, { entity, id }, { [field]: to })));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
    }
  }
  return steps;
}

/** Makes two addresses one. The kept one gets every value and link of the other, which goes to the trash. */
export function mergeAddresses(engine: Engine, keptId: string, droppedId: string): Promise<Merge> {
  return engine.write(async (writer) => {
    const [kept, dropped] = [await writer.get('address', keptId), await writer.get('address', droppedId)];
    if (!kept || !dropped || kept.deleted || dropped.deleted) throw new RuleError([{ code: 'not_found' }]);
    if (keptId === droppedId) throw new RuleError([{ code: 'invalid' }]);

    const people = (await readPeople(writer.read, dropped)).filter(({ id }) => id !== keptId);
    const steps = await change(writer, { entity: 'address', id: keptId }, combineAddresses(kept, dropped));
    for (const { id } of people)
      steps.push(
        ...(await change(writer, { entity: 'address', id }, { organisation: kept.name, organisationId: keptId })),
      );
    await writer.update('address', droppedId, { mergedIntoId: keptId });
    for (const { entity, field } of [...referrersOf('address', 'uses'), ...referrersOf('address', 'links')])
      steps.push(...(await replaceAll(writer, entity.name, field, droppedId, keptId)));
    await writer.remove('address', droppedId);

    const { projectId, role } = dropped;
    const needsLink = projectId && projectId !== kept.projectId;
    const link = needsLink ? await writer.create('projectContact', { projectId, addressId: keptId, role }) : undefined;
    const merge = { keptId, droppedId, steps, newLinkId: link?.id };
    await writer.keep(mergesKey(keptId), [...(await mergesInto(writer.read, keptId)), merge]);
    return merge;
  });
}

/** Parts the two again. A field that has been edited since the merge stays as it is now. */
export const undoMerge = (engine: Engine, merge: Merge): Promise<void> => engine.write((writer) => part(writer, merge));

/** Undoes the merges of this device in which one of these addresses took part, the last one first. */
export async function undoMergesOf(writer: Writer, ids: ReadonlySet<string>): Promise<void> {
  const query = { deleted: true, where: { mergedIntoId: { not: null } }, orderBy: ['-deletedAt'] } as const;
  for (const { id, mergedIntoId } of await writer.read.pluck('address', ['id', 'mergedIntoId'], query)) {
    if (!mergedIntoId || !(ids.has(id) || ids.has(mergedIntoId))) continue;
    const merge = (await mergesInto(writer.read, mergedIntoId)).find(({ droppedId }) => droppedId === id);
    if (merge) await part(writer, merge);
  }
}

async function part(writer: Writer, { keptId, droppedId, steps, newLinkId }: Merge): Promise<void> {
  await writer.update('address', droppedId, { mergedIntoId: null });
  for (const { entity, id, field, before, after } of [...steps].reverse()) {
    const record = (await writer.get(entity, id)) as StoredRecord | undefined;
    if (record && !record.deleted && sameValue(record[field], after))
      await writer.update(entity, id, { [field]: before });
  }
  if (newLinkId && (await writer.get('projectContact', newLinkId))) await writer.remove('projectContact', newLinkId);
  const others = (await mergesInto(writer.read, keptId)).filter((merge) => merge.droppedId !== droppedId);
  await writer.keep(mergesKey(keptId), others.length > 0 ? others : undefined);
}

/** The last merge into an address on this device, for as long as the other address is in the trash. */
export async function readUndoableMerge(
  read: Reader,
  keptId: string,
  now: number,
): Promise<{ merge: Merge; dropped: Address } | undefined> {
  for (const merge of (await mergesInto(read, keptId)).reverse()) {
    const dropped = await read.get('address', merge.droppedId);
    if (dropped?.deleted && dropped.mergedIntoId === keptId && dropped.deletedAt! > trashStart(now))
      return { merge, dropped };
  }
  return undefined;
}

/** Takes a pair off the review list, for everyone. Resolves to the function that undoes it. */
export function markDistinct(engine: Engine, id: string, otherId: string): Promise<() => Promise<unknown>> {
  return engine.write(async (writer) => {
    const before = (await writer.get('address', id))?.distinctFrom ?? null;
    await writer.update('address', id, { distinctFrom: [...(before ?? []), otherId] });
    return () => engine.update('address', id, { distinctFrom: before });
  });
}
