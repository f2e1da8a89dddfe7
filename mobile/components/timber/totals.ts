import { sumHundredths } from '@forestry/core/numbers/decimal';
import type { Reader } from '@forestry/sync/local/reader';

export interface Subtotal {
  count: number;
  sum: number;
}

export interface ListTotals {
  stacks: Subtotal;
  stems: Subtotal;
  volumeM3: number;
}

const NONE: Subtotal = { count: 0, sum: 0 };

/** Each wood list's stacks and stems. A total is the sum of the rounded volumes, so a printed list adds up. */
export async function readTotals(read: Reader, listIds: readonly string[]): Promise<ListTotals[]> {
  const query = { sum: 'volumeM3', by: 'woodListId', where: { woodListId: { in: listIds } } } as const;
  const [allStacks, allStems] = [await read.totals('logStack', query), await read.totals('stem', query)];
  return listIds.map((id) => {
    const [stacks, stems] = [allStacks.get(id) ?? NONE, allStems.get(id) ?? NONE];
    return { stacks, stems, volumeM3: sumHundredths([stacks.sum, stems.sum]) };
  });
}
