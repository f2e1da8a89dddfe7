import type { Progress } from './local/kept';

export interface SyncStatus extends Pick<Progress, 'lastSyncAt' | 'download'> {
  /** As the last request found it. */
  connection: 'unknown' | 'online' | 'offline' | 'unauthorized' | 'inactive' | 'deactivated';
  /** How far this device's clock is ahead of the server's. */
  clockErrorMs: number;
  /** For each file that is being downloaded, by key, the bytes that have come. */
  transfers: Readonly<Record<string, number>>;
  /** The keys of the files that the server was asked for, and lacks. */
  lacking?: readonly string[];
  /** What went wrong in the last try, on this device or on a server that was reached. */
  fault?: unknown;
}

/** Holds the status, and tells its listeners of each change. */
export class StatusBoard {
  private readonly listeners = new Set<(status: SyncStatus) => void>();
  current: SyncStatus = { connection: 'unknown', clockErrorMs: 0, transfers: {} };

  set(change: Partial<SyncStatus>): void {
    this.current = { ...this.current, ...change };
    for (const listener of this.listeners) listener(this.current);
  }

  /** With no `bytes`, the transfer is over. */
  setTransfer(key: string, bytes?: number): void {
    const { [key]: _ended, ...others } = this.current.transfers;
    this.set({ transfers: bytes === undefined ? others : { ...others, [key]: bytes } });
  }

  subscribe(listener: (status: SyncStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
