import { getOrInsert } from '../lists/get-or-insert';
import type { Entity, Share } from './entity';
import type { Values } from './parse';
import type { StoredRecord } from './types';

export const shareOf = (entity: Entity, record: StoredRecord | undefined): Share | undefined =>
  record && !record.deleted ? entity.addsTo?.(record) : undefined;

/** How some changes move the totals that their records add to. */
export class TotalChanges {
  /** By the total's id. The amounts are whole hundredths, which add up exactly. */
  private readonly moves = new Map<string, Share>();

  note(entity: Entity, before: StoredRecord | undefined, after: StoredRecord | undefined): void {
    this.add(shareOf(entity, before), -1);
    this.add(shareOf(entity, after), 1);
  }

  /** Each total that a noted record adds to, or did. */
  get touched(): Omit<Share, 'amounts'>[] {
    return [...this.moves.values()];
  }

  /** The fields of that total that these changes move, with their new values. */
  appliedTo(id: string, total: Values | undefined): Record<string, number> {
    const moved = Object.entries(this.moves.get(id)?.amounts ?? {}).filter(([, by]) => by !== 0 || !total);
    const sum = (field: string, by: number): number => (Math.round(Number(total?.[field] ?? 0) * 100) + by) / 100;
    return Object.fromEntries(moved.map(([field, by]) => [field, sum(field, by)]));
  }

  private add(share: Share | undefined, sign: 1 | -1): void {
    if (!share) return;
    const { amounts } = getOrInsert(this.moves, share.id, (): Share => ({ ...share, amounts: {} }));
    for (const field in share.amounts) {
      amounts[field] = (amounts[field] ?? 0) + sign * Math.round(share.amounts[field]! * 100);
    }
  }
}
