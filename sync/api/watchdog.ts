import type { Clock } from '../clock';

/** A request fails when nothing has moved for this long. There is no limit on its total time. */
export const STALL_MS = 30_000;
/** The system takes this much of a body at once, and says nothing of how it gets on with it. */
const SEND_BUFFER_BYTES = 2 ** 20;
const SLOWEST_BYTES_A_MS = 4;

/** How long a body may take to leave the system's buffer on the slowest link. */
export const drainMsOf = (bytes: number): number => Math.ceil(Math.min(bytes, SEND_BUFFER_BYTES) / SLOWEST_BYTES_A_MS);

export interface Patience {
  /** How much longer than `STALL_MS` the request may be silent before its reply begins. */
  quietMs?: number;
  /** Asked when the request has been silent for too long. While the answer is yes, it is not cut off. */
  isMoving?(): Promise<boolean>;
}

/** Gives up a request that has stalled, or that its caller no longer wants. */
export class Watchdog {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private cancelTimer: (() => void) | undefined;
  private round = 0;

  constructor(
    private readonly clock: Clock,
    private readonly patience: Patience,
    private readonly callerSignal: AbortSignal | undefined,
  ) {
    if (callerSignal?.aborted) this.stop();
    callerSignal?.addEventListener('abort', this.stop);
    this.sent();
  }

  sent = (): void => this.allow(STALL_MS + (this.patience.quietMs ?? 0));

  received = (): void => this.allow(STALL_MS);

  stop = (): void => {
    this.controller.abort();
    this.cancelTimer?.();
    this.callerSignal?.removeEventListener('abort', this.stop);
  };

  private allow(ms: number): void {
    this.cancelTimer?.();
    // A progress event can still arrive after the end, and must start no new timer.
    if (this.signal.aborted) return;
    const round = ++this.round;
    this.cancelTimer = this.clock.after(ms, async () => {
      const moving = await this.patience.isMoving?.().catch(() => false);
      if (moving) this.sent();
      else if (round === this.round) this.stop();
    });
  }
}
