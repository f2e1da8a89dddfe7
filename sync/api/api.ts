import type {
  EpochChange,
  OutboxReply,
  PullRequest,
  SetPasswordRequest,
  SignInReply,
} from '@forestry/core/wire/messages';
import type { Page } from '@forestry/core/wire/page';
import type { FileStore } from '../files/file-store';

export interface PushRequest {
  /** Each item as the JSON text in which it was queued. */
  items: readonly string[];
  deviceId: string;
  sentAt: string;
  epoch?: string;
}

export interface Transfer {
  signal?: AbortSignal;
  onProgress?(bytes: number): void;
}

export interface UploadTransfer extends Transfer {
  /** Runs before each piece of a large file. If it throws, the upload stops there, and can be taken up again. */
  beforePiece?(): Promise<void>;
}

export interface Piece {
  bytes: Uint8Array;
  /** Of the whole file. It is absent if the reply is the whole file, as from a proxy that ignores `Range`. */
  size?: number;
}

/** A larger file is uploaded by tus. */
export const LARGE_FILE_BYTES = 5 * 2 ** 20;
/** Files travel in pieces of this size, so a broken connection costs at most one. */
export const PIECE_BYTES = 2 ** 20;

/** The server, as a device sees it. Every failure is an `ApiError`. */
export interface Api {
  /** Later calls are made as this user. */
  signIn(email: string, password: string): Promise<SignInReply>;
  signOut(): Promise<void>;
  /** For one's own password, the reply holds the token that replaces the old one. */
  setPassword(userId: string, request: SetPasswordRequest): Promise<{ token?: string }>;
  pull(request: PullRequest, transfer?: Transfer): Promise<Page>;
  push(request: PushRequest, transfer?: Transfer): Promise<OutboxReply>;
  /** Sends a stored file, and returns the key that the server gave it. */
  upload(files: FileStore, key: string, transfer?: UploadTransfer): Promise<string>;
  /** The piece of a file that begins at `start`. */
  download(key: string, start: number, transfer?: Transfer): Promise<Piece>;
}

/**
 * `network`: anything but a well-formed answer from our own server. It is worth another try.
 * `refused`: our server said no, and will say so again.
 */
export type FailureKind = 'network' | 'unauthorized' | 'inactive' | 'epoch' | 'refused';

export class ApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    readonly code: string = kind,
    readonly status?: number,
    readonly epochChange?: EpochChange,
  ) {
    super(status ? `${code} (${status})` : code);
  }
}

/** The request as a whole was too large or malformed. A smaller one may pass. */
export const isRefusedBody = (error: unknown): error is ApiError =>
  error instanceof ApiError && error.kind === 'refused' && (error.status === 413 || error.status === 400);

export function encodePush({ items, ...envelope }: PushRequest): string {
  return `${JSON.stringify({ ...envelope, ordered: true }).slice(0, -1)},"items":[${items.join(',')}]}`;
}
