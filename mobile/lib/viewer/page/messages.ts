import type { Ref } from 'react';

/** From the app to the viewer's page. */
export type Command =
  | { type: 'open'; view: 'pdf' | 'image'; size: number; background: string }
  /** The answer to `read`. A WebView takes only text, so there the bytes are in base64. */
  | { type: 'bytes'; id: number; bytes: Uint8Array | string }
  | { type: 'password'; password: string }
  | { type: 'page'; page: number }
  | { type: 'zoom'; factor: number }
  | { type: 'turn' }
  | { type: 'find'; words: string[] };

/** What the page tells the screen. */
export type ViewerEvent =
  { type: 'shown'; page: number; pages: number } | { type: 'locked'; wrong: boolean } | { type: 'broken' };

/** From the page to the app. The page has no access to files, and asks for the pieces that it needs. */
export type Report = ViewerEvent | { type: 'ready' } | { type: 'read'; id: number; begin: number; end: number };

export interface ViewerHandle {
  send(command: Command): void;
}

export interface ViewerProps {
  ref: Ref<ViewerHandle>;
  /** Of a file on this device. For another file, render a new viewer. */
  uri: string;
  view: 'pdf' | 'image';
  label: string;
  background: string;
  onEvent(event: ViewerEvent): void;
}
