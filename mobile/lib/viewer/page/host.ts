import type { Command, Report } from './messages';

declare const ReactNativeWebView: { postMessage(text: string): void } | undefined;

/** Small enough to cross a WebView's bridge without stalling the app. */
const PIECE_BYTES = 2 ** 21;

export const fromBase64 = (text: string): Uint8Array => {
  const binary = atob(text);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
};

export function report(message: Report): void {
  if (typeof ReactNativeWebView === 'undefined') window.parent.postMessage(message, location.origin);
  else ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Returns the function that stops listening. */
export function on<T extends Command['type']>(
  type: T,
  handle: (command: Extract<Command, { type: T }>) => void,
): () => void {
  const listener = ({ source, data }: MessageEvent): void => {
    if (source === window.parent && data?.type === type) handle(data);
  };
  window.addEventListener('message', listener);
  return () => window.removeEventListener('message', listener);
}

let lastId = 0;

function readPiece(begin: number, end: number): Promise<Uint8Array> {
  const id = ++lastId;
  return new Promise((resolve) => {
    const stop = on('bytes', (answer) => {
      if (answer.id !== id) return;
      stop();
      resolve(typeof answer.bytes === 'string' ? fromBase64(answer.bytes) : answer.bytes);
    });
    report({ type: 'read', id, begin, end });
  });
}

export async function readRange(begin: number, end: number): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(end - begin);
  for (let at = begin; at < end; at += PIECE_BYTES) {
    bytes.set(await readPiece(at, Math.min(end, at + PIECE_BYTES)), at - begin);
  }
  return bytes;
}
