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
  upload(files: FileStore, key: string, transfer?: Transfer): Promise<string>;
  download(key: string, transfer?: Transfer): Promise<Uint8Array>;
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
