import type { OutboxReply, PullRequest, SetPasswordRequest, SignInReply } from '@forestry/core/wire/messages';
import { decodePage, type Page } from '@forestry/core/wire/page';
import { create, type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { systemClock, type Clock } from '../clock';
import type { FileStore } from '../files/file-store';
import {
  ApiError,
  encodePush,
  LARGE_FILE_BYTES,
  PIECE_BYTES,
  type Api,
  type Piece,
  type PushRequest,
  type Transfer,
  type UploadTransfer,
} from './api';
import { failureOf } from './failure';
import { uploadInPieces, type ReplyHeaders } from './tus';

/** A request fails when nothing has moved for this long. There is no limit on its total time. */
export const STALL_MS = 30_000;

export interface HttpApiOptions {
  baseUrl: string;
  token?: string;
  clock?: Clock;
  adapter?: AxiosAdapter;
}

/** Reads a JSON reply, and throws unless it has the field that ours would have. */
function replyWith<T>(field: keyof T & string): (text: string) => T {
  return (text) => {
    const reply = JSON.parse(text);
    if (reply[field] === undefined) throw new SyntaxError(`The reply has no ${field}`);
    return reply;
  };
}

const json = (data: string): AxiosRequestConfig => ({
  method: 'POST',
  data,
  headers: { 'content-type': 'application/json' },
  transformRequest: [],
});

export class HttpApi implements Api {
  private readonly http: AxiosInstance;
  private readonly clock: Clock;
  private token: string | undefined;

  constructor({ baseUrl, token, clock = systemClock, adapter }: HttpApiOptions) {
    this.http = create({ baseURL: baseUrl, responseType: 'text', validateStatus: null, maxRedirects: 0, adapter });
    this.clock = clock;
    this.token = token;
  }

  async signIn(email: string, password: string): Promise<SignInReply> {
    const config = { url: '/auth/sign-in', ...json(JSON.stringify({ email, password })) };
    const reply = await this.call(config, replyWith<SignInReply>('token'));
    this.token = reply.token;
    return reply;
  }

  signOut(): Promise<void> {
    return this.call({ url: '/auth/sign-out', method: 'POST' }, () => undefined);
  }

  async setPassword(userId: string, request: SetPasswordRequest): Promise<{ token?: string }> {
    const config = { url: `/users/${encodeURIComponent(userId)}/password`, ...json(JSON.stringify(request)) };
    const reply = await this.call<{ token?: string }>(config, (text) => JSON.parse(text));
    this.token = reply.token ?? this.token;
    return reply;
  }

  pull({ wait, ...params }: PullRequest, transfer?: Transfer): Promise<Page> {
    return this.call(
      { url: '/sync', params: { ...params, wait: wait || undefined } },
      decodePage,
      transfer,
      wait * 1000,
    );
  }

  push(request: PushRequest, transfer?: Transfer): Promise<OutboxReply> {
    return this.call({ url: '/outbox', ...json(encodePush(request)) }, replyWith<OutboxReply>('results'), transfer);
  }

  async upload(files: FileStore, key: string, transfer?: UploadTransfer): Promise<string> {
    if ((await files.sizeOf(key)) > LARGE_FILE_BYTES) {
      await uploadInPieces(
        (config, piece) => this.call(config, (_data, headers) => headers, piece),
        files,
        key,
        transfer,
      );
      return key;
    }
    const data = new FormData();
    data.append('file', await files.formPart(key));
    // Each platform adds the boundary. Left to itself, axios would give React Native a type that Android refuses.
    const headers = { 'content-type': 'multipart/form-data' };
    const read = replyWith<{ remoteKey: string }>('remoteKey');
    return (await this.call({ url: '/media', method: 'POST', data, headers }, read, transfer)).remoteKey;
  }

  download(key: string, start: number, transfer?: Transfer): Promise<Piece> {
    const headers = { range: `bytes=${start}-${start + PIECE_BYTES - 1}` };
    const read = (data: ArrayBuffer, reply: ReplyHeaders): Piece => {
      const size = /\/(\d+)$/.exec(String(reply['content-range']))?.[1];
      return { bytes: new Uint8Array(data), size: size === undefined ? undefined : Number(size) };
    };
    return this.call({ url: `/media/${key}`, responseType: 'arraybuffer', headers }, read, transfer);
  }

  private async call<T>(
    config: AxiosRequestConfig,
    read: (data: never, headers: ReplyHeaders) => T,
    { signal, onProgress }: Transfer = {},
    quietMs = 0,
  ): Promise<T> {
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let cancelStall = this.clock.after(STALL_MS + quietMs, abort);
    const moved = ({ loaded }: { loaded: number }): void => {
      cancelStall();
      if (!controller.signal.aborted) cancelStall = this.clock.after(STALL_MS, abort);
      onProgress?.(loaded);
    };
    if (signal?.aborted) abort();
    signal?.addEventListener('abort', abort);
    try {
      const { status, data, headers } = await this.http.request({
        ...config,
        headers: { ...config.headers, authorization: this.token && `Bearer ${this.token}` },
        signal: controller.signal,
        [config.data ? 'onUploadProgress' : 'onDownloadProgress']: moved,
      });
      if (status >= 300) throw failureOf(status, data);
      return read(data as never, headers);
    } catch (error) {
      throw error instanceof ApiError ? error : new ApiError('network');
    } finally {
      // A progress event can still arrive, and must start no new timer.
      abort();
      cancelStall();
      signal?.removeEventListener('abort', abort);
    }
  }
}
