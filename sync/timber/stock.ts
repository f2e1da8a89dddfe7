import type { LogStack } from '@forestry/core/timber/log-stack';
import { isCollected, nextStatus, STACK_STATUSES, type StackStatus } from '@forestry/core/timber/status';
import { resolveAddresses } from '../addresses/successors';
import type { Engine } from '../engine';
import type { Local, Reader } from '../local/reader';
import { readCurrentNames, readStackedStems } from './queries';

/** Under today's names. A stack of stems has their sum. */
export type StockedStack = Local<'logStack'> & { listName: string; buyer: string | undefined };

const IN_FOREST = STACK_STATUSES.filter((status) => !isCollected(status));

/** The stacks in a status, or all that lie in the forest. The oldest come first. */
export async function readStock(read: Reader, status?: StackStatus): Promise<StockedStack[]> {
  const stacks = await read.list('logStack', { where: { status: { in: status ? [status] : IN_FOREST } } });
  const where = { id: { in: [...new Set(stacks.map(({ woodListId }) => woodListId))] } };
  const lists = await read.pluck('woodList', ['id', 'name', 'buyerAddressId'], { where });
  const listsById = new Map(lists.map((list) => [list.id, list]));
  const buyers = await resolveAddresses(
    read,
    lists.flatMap(({ buyerAddressId }) => buyerAddressId ?? []),
  );
  const stems = await readStackedStems(
    read,
    stacks.map(({ id }) => id),
  );
  const speciesName = await readCurrentNames(read, 'species');
  const assortmentName = await readCurrentNames(read, 'assortment');
  return stacks
    .sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1))
    .map((stack) => {
      const list = listsById.get(stack.woodListId);
      return {
        ...stack,
        species: speciesName(stack.species),
        assortment: stack.assortment && assortmentName(stack.assortment),
        volumeM3: stems.get(stack.id)?.sum ?? stack.volumeM3,
        listName: list?.name ?? '',
        buyer: buyers.get(list?.buyerAddressId ?? '')?.name,
      };
    });
}

/** Moves each stack one step from the status that was on screen. One that has moved since stays. Returns how many moved. */
export function advanceStacks(engine: Engine, seen: readonly Pick<LogStack, 'id' | 'status'>[]): Promise<number> {
  return engine.write(async (writer) => {
    let moved = 0;
    for (const { id, status } of seen) {
      const stack = await writer.get('logStack', id);
      const next = nextStatus(status);
      if (!stack || stack.deleted || stack.status !== status || !next) continue;
      await writer.update('logStack', id, { status: next });
      moved++;
    }
    return moved;
  });
}
