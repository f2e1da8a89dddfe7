import { getOrInsert } from '@forestry/core/lists/get-or-insert';

/** Wakes the requests that are waiting for a company to change. */
export class WakeUps {
  private readonly waiting = new Map<number, Set<() => void>>();

  /** Calls back on each change, until the returned function is called. */
  watch(company: number, onChange: () => void): () => void {
    const watchers = getOrInsert(this.waiting, company, () => new Set());
    watchers.add(onChange);
    return () => watchers.delete(onChange);
  }

  /** With no company, wakes all. */
  wake(company?: number): void {
    const groups = company === undefined ? this.waiting.values() : [this.waiting.get(company) ?? []];
    for (const watchers of groups) for (const onChange of watchers) onChange();
  }
}
