import { ApiError } from '../api/api';
import type { Clock } from '../clock';
import type { Pace } from './pace';

const FIRST_RETRY_MS = 1000;
export const LONGEST_RETRY_MS = 60_000;

/** Runs one kind of network work, never twice at once, and tries again with backoff and jitter until it succeeds. */
export class Lane {
  private running: Promise<void> | undefined;
  private controller = new AbortController();
  private again = false;
  private failures = 0;
  private cancelRetry: (() => void) | undefined;
  private stopped = true;

  constructor(
    private readonly clock: Clock,
    private readonly work: (signal: AbortSignal) => Promise<void>,
    /** While its transfers have been getting through, a broken link is tried again at once, however often. */
    private readonly pace: Pick<Pace, 'isLively'>,
  ) {}

  get isBackingOff(): boolean {
    return this.cancelRetry !== undefined;
  }

  start(): void {
    this.stopped = false;
    this.wake();
  }

  /** Runs the work now, or as soon as the current run is over. */
  wake(): void {
    if (this.stopped) return;
    this.clearRetry();
    this.again = true;
    this.running ??= this.run();
  }

  /** Like `wake`, but gives up the current request, which may be hanging on a network that has gone. */
  restart(): void {
    this.controller.abort();
    this.wake();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    this.clearRetry();
    this.controller.abort();
    await this.running;
  }

  private async run(): Promise<void> {
    let failure: unknown;
    while (this.again && !this.stopped) {
      this.again = false;
      this.controller = new AbortController();
      try {
        // The work begins only once `running` is set.
        await Promise.resolve(this.controller.signal).then(this.work);
        this.failures = 0;
      } catch (error) {
        failure = error;
        this.failures++;
      }
    }
    this.running = undefined;
    if (this.failures === 0 || this.stopped) return;
    if (this.pace.isLively && failure instanceof ApiError && failure.isBrokenLink) this.failures = 1;
    const longest = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    this.cancelRetry = this.clock.after((longest * (1 + this.clock.random())) / 2, () => this.wake());
  }

  private clearRetry(): void {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
  }
}
