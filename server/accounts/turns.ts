import { getOrInsert } from '@forestry/core/lists/get-or-insert';

/** Runs a few tasks at once. Those that wait take turns by group, so that one group's pile holds up no other. */
export class Turns<Group> {
  /** The group that has waited longest comes first. */
  private readonly waiting = new Map<Group, (() => void)[]>();
  private running = 0;

  constructor(private readonly atOnce: number) {}

  async run<T>(group: Group, task: () => Promise<T>): Promise<T> {
    if (this.running < this.atOnce) this.running++;
    else await new Promise<void>((start) => getOrInsert(this.waiting, group, () => []).push(start));
    try {
      return await task();
    } finally {
      this.handOn();
    }
  }

  private handOn(): void {
    const [next] = this.waiting;
    if (!next) {
      this.running--;
      return;
    }
    const [group, [start, ...rest]] = next;
    this.waiting.delete(group);
    if (rest.length > 0) this.waiting.set(group, rest);
    start?.();
  }
}
