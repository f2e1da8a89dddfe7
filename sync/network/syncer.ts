import pLimit from 'p-limit';
import { ApiError } from '../api/api';
import type { Device } from '../device';
import type { Files } from '../files/files';
import { uploadFiles } from '../files/upload';
import { Lane } from './lane';
import { offerLostRecords } from './offers';
import { pull } from './pull';
import { push } from './push';

const WAIT_SECONDS = 25;

/** Keeps a device in step with its server. Files, changes and pulls each have a lane, so none holds up another. */
export class Syncer {
  private readonly uploads: Lane;
  private readonly pushes: Lane;
  private readonly pulls: Lane;
  private readonly lanes: readonly Lane[];
  private readonly uploadInTurn = pLimit(1);
  private readonly pushInTurn = pLimit(1);
  private waitSeconds = 0;

  constructor(
    private readonly device: Device,
    private readonly files: Files,
  ) {
    const { clock, database, status } = device;
    this.uploads = new Lane(clock, (signal) => this.upload(signal));
    this.pushes = new Lane(clock, (signal) => this.push(signal));
    this.pulls = new Lane(clock, async (signal) => {
      // After a pause or a failure the first pull does not wait, so that the state of the connection is known at once.
      const wait = this.waitSeconds;
      this.waitSeconds = 0;
      await this.pull(signal, wait);
      if (!signal.aborted) this.waitSeconds = WAIT_SECONDS;
      this.pulls.wake();
    });
    this.lanes = [this.uploads, this.pushes, this.pulls];

    database.subscribe((topics) => {
      if (!topics.has('outbox')) return;
      this.pushes.wake();
      if (topics.has('files')) this.uploads.wake();
    });
    let { connection } = status.current;
    status.subscribe((current) => {
      const back = connection === 'offline' && current.connection === 'online';
      connection = current.connection;
      if (back) for (const lane of this.lanes) if (lane.isBackingOff) lane.wake();
    });
  }

  /** Syncs from now on, by itself. */
  start(): void {
    for (const lane of this.lanes) lane.start();
  }

  async stop(): Promise<void> {
    await Promise.all(this.lanes.map((lane) => lane.stop()));
  }

  /** Tries at once: the network has changed, the app is back in front, or someone tapped Sync now. */
  nudge(): void {
    this.pulls.restart();
    this.pushes.wake();
    this.uploads.wake();
  }

  /** One whole round, for a background task or a test. A file that fails keeps no record from being sent. */
  async syncOnce(): Promise<void> {
    const round = async (): Promise<void> => {
      await this.push();
      const [uploaded] = await Promise.allSettled([this.upload()]);
      await this.push();
      await this.pull();
      if (uploaded.status === 'rejected') throw uploaded.reason;
    };
    await round().catch((error: unknown) =>
      error instanceof ApiError && error.kind === 'epoch' ? round() : Promise.reject(error),
    );
  }

  /** Passes take turns, since a background task can run beside the lane and would send each file a second time. */
  upload(signal?: AbortSignal): Promise<void> {
    return this.uploadInTurn(() => this.watch(uploadFiles(this.device, this.files, signal), signal));
  }

  /** Passes take turns, since two at once could send a record's items out of order. */
  push(signal?: AbortSignal): Promise<void> {
    return this.pushInTurn(() => this.watch(push(this.device, signal), signal));
  }

  pull(signal?: AbortSignal, wait = 0): Promise<void> {
    return this.watch(pull(this.device, this.files, { signal, wait }), signal);
  }

  /** Turns a failure into the status that the screen shows. */
  private async watch(work: Promise<void>, signal?: AbortSignal): Promise<void> {
    const { status } = this.device;
    try {
      await work;
      if (status.current.fault) status.set({ fault: undefined });
    } catch (error) {
      if (signal?.aborted) throw error;
      if (!(error instanceof ApiError)) status.set({ fault: error });
      else if (error.epochChange) await offerLostRecords(this.device, error.epochChange);
      else
        status.set({ connection: error.kind === 'unauthorized' || error.kind === 'inactive' ? error.kind : 'offline' });
      throw error;
    }
  }
}
