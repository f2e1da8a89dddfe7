import type { AxiosRequestConfig } from 'axios';
import type { FileStore } from '../files/file-store';
import { ApiError, PIECE_BYTES, type Transfer, type UploadTransfer } from './api';

export type ReplyHeaders = Record<string, unknown>;
type Send = (config: AxiosRequestConfig, transfer: Transfer) => Promise<ReplyHeaders>;

const UPLOADS = '/media/uploads';
const TUS = { 'tus-resumable': '1.0.0' };

/** A reply without it, such as a hotel network's page, is not from our server. */
function offsetIn(headers: ReplyHeaders, from: number, to: number): number {
  const offset = Number(headers['upload-offset'] ?? NaN);
  if (offset >= from && offset <= to) return offset;
  throw new ApiError('network');
}

/** Sends a file by tus, from wherever the server has got to. The server checks the whole against `key`. */
export async function uploadInPieces(
  send: Send,
  files: FileStore,
  key: string,
  { signal, onProgress, beforePiece }: UploadTransfer = {},
): Promise<void> {
  const size = await files.sizeOf(key);
  const url = `${UPLOADS}/${key}`;
  let offset = 0;
  try {
    offset = offsetIn(await send({ method: 'HEAD', url, headers: TUS }, { signal }), 0, size);
  } catch (error) {
    if (!(error instanceof ApiError && [404, 410].includes(error.status ?? 0))) throw error;
    // `false` keeps axios from calling the empty body a form.
    const headers = { ...TUS, 'content-type': false, 'upload-length': size, 'upload-metadata': `sha256 ${btoa(key)}` };
    await send({ method: 'POST', url: UPLOADS, headers }, { signal });
  }
  while (offset < size) {
    const start = offset;
    onProgress?.(start);
    await beforePiece?.();
    // A copy, since axios sends the whole buffer behind a view.
    const data = new Uint8Array(await files.readPiece(key, start, PIECE_BYTES)).buffer;
    const headers = { ...TUS, 'content-type': 'application/offset+octet-stream', 'upload-offset': start };
    const piece: Transfer = { signal, onProgress: (bytes) => onProgress?.(start + bytes) };
    offset = offsetIn(await send({ method: 'PATCH', url, headers, data }, piece), start + 1, size);
  }
}
