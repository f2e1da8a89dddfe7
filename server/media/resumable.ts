import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { FileStore } from '@tus/file-store';
import { Server } from '@tus/server';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Caller } from '../sync/caller';
import { hasUploaded } from './access';
import { checkAllowance } from './allowance';
import { receiveFile } from './receive';

/** An upload is named after its sender and its bytes. So a device needs to remember nothing, and finds only its own. */
const uploadId = ({ company, actor }: Caller, key: string): string =>
  createHash('sha256').update(`${company}|${actor.id}|${key}`).digest('hex');

/** Uploads by tus 1.0. They wait in the media folder, so any server can take the next piece. */
export class ResumableUploads {
  private readonly ids = new WeakMap<object, string>();
  private readonly store: FileStore;
  private readonly tus: Server;

  constructor(private readonly storage: Storage) {
    this.store = new FileStore({ directory: storage.media.partialFolders.resumable });
    const idOf = (request: object): string => this.ids.get(request)!;
    this.tus = new Server({ path: '/', datastore: this.store, namingFunction: idOf, getFileIdFromRequest: idOf });
  }

  /** The size of a file that this person has already sent whole. The reply to the last piece may have been lost. */
  async finishedSize({ company, actor }: Caller, key: string): Promise<number | undefined> {
    if (!(await hasUploaded(this.storage.db, company, actor, key))) return undefined;
    return this.storage.media.sizeOf(actor.companyId, key);
  }

  /** How much has arrived. Unlike tus's own question, it does not interrupt a piece that is under way. */
  async receivedBytes(caller: Caller, key: string): Promise<number> {
    const partial = await this.store.getUpload(uploadId(caller, key)).catch(() => undefined);
    return partial?.offset ?? (await this.finishedSize(caller, key)) ?? 0;
  }

  /** Counts a new upload, in full, towards its sender's limit. */
  async begin(caller: Caller, key: string, size: number): Promise<void> {
    const { db, media, now } = this.storage;
    await checkAllowance(this.storage, caller, size, key);
    await mkdir(media.partialFolders.resumable, { recursive: true });
    await db
      .insertInto('partial_uploads')
      .values({ company: caller.company, user_id: caller.actor.id, key, size, at: now() })
      .onConflict((conflict) => conflict.columns(['company', 'user_id', 'key']).doUpdateSet({ size, at: now() }))
      .execute();
  }

  /** Answers one tus request. An upload is reported as complete only once it is checked and stored. */
  async handle(caller: Caller, key: string, request: Request): Promise<Response> {
    const id = uploadId(caller, key);
    this.ids.set(request, id);
    const response = await this.tus.handleWeb(request);
    if (response.status >= 500) {
      // tus keeps the cause to itself. If it is a full disk, this throws it.
      await this.storage.media.probe();
      throw Object.assign(new Error('The upload could not be written'), { code: 'tus' });
    }
    if (response.ok) await this.finish(caller, key, id);
    return response;
  }

  private async finish(caller: Caller, key: string, id: string): Promise<void> {
    const { offset, size, storage: partial } = await this.store.getUpload(id);
    if (offset !== size) return;
    const discard = async (): Promise<void> => {
      // A second request may be finishing the same upload, and have removed it.
      await this.store.remove(id).catch(() => undefined);
      await this.storage.db
        .deleteFrom('partial_uploads')
        .where((where) => where.and({ company: caller.company, user_id: caller.actor.id, key }))
        .execute();
    };
    try {
      await receiveFile(this.storage, caller, createReadStream(partial!.path), key);
    } catch (error) {
      if (error instanceof Failure) await discard();
      throw error;
    }
    await discard();
  }
}
