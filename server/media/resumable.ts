import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { FileStore } from '@tus/file-store';
import { Server } from '@tus/server';
import { Failure } from '../failure';
import type { Storage } from '../storage/storage';
import type { Writer } from '../sync/write';
import { hasUploaded } from './access';
import { receiveFile } from './receive';

/** An upload is named after its sender and its bytes. So a device needs to remember nothing, and finds only its own. */
const uploadId = ({ company, actor }: Writer, key: string): string =>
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
  async finishedSize({ company, actor }: Writer, key: string): Promise<number | undefined> {
    if (!(await hasUploaded(this.storage.db, company, actor, key))) return undefined;
    return this.storage.media.sizeOf(actor.companyId, key);
  }

  /** Answers one tus request. An upload is reported as complete only once it is checked and stored. */
  async handle(writer: Writer, key: string, request: Request): Promise<Response> {
    const id = uploadId(writer, key);
    this.ids.set(request, id);
    const response = await this.tus.handleWeb(request);
    if (response.status >= 500) throw Object.assign(new Error('The upload could not be written'), { code: 'tus' });
    if (response.ok) await this.finish(writer, key, id);
    return response;
  }

  private async finish(writer: Writer, key: string, id: string): Promise<void> {
    const { offset, size, storage: partial } = await this.store.getUpload(id);
    if (offset !== size) return;
    // A second request may be finishing the same upload, and have removed it.
    const discard = (): Promise<void> => this.store.remove(id).catch(() => undefined);
    try {
      await receiveFile(this.storage, writer, createReadStream(partial!.path), key);
    } catch (error) {
      if (error instanceof Failure) await discard();
      throw error;
    }
    await discard();
  }
}
