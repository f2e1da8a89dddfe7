/**
 * Rules are plain functions that never wait. When one asks for records that are not in memory, its context throws
 * this, and whoever runs the rule loads them and runs it again from the start. So a rule must not catch it.
 */
export class NotLoaded {
  constructor(readonly load: () => Promise<unknown>) {}
}

/** Runs the work until it has all that it asks for. */
export async function withLoading<T>(work: () => T): Promise<T> {
  for (;;) {
    try {
      return work();
    } catch (thrown) {
      if (!(thrown instanceof NotLoaded)) throw thrown;
      await thrown.load();
    }
  }
}
