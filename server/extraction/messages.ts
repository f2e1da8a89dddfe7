import type { Format } from './format';
import type { Pass } from './queue';

/** What the server asks of the child process. */
export interface Task {
  path: string;
  format: Format;
  pass: Pass;
  /** An empty folder, which the server removes afterwards. */
  scratch: string;
  memoryBytes: number;
}

/** The child reports as it goes, so that what it found before reaching a limit is kept. */
export interface Finding {
  /** It has loaded its libraries. From here on, a failure is the file's fault. */
  started?: true;
  pages?: number;
  thumbnail?: Uint8Array;
  /** One more page. */
  text?: string;
  /** Some page is a scan, and the pass was one without OCR. */
  needsOcr?: true;
}

export type Report = (finding: Finding) => Promise<void>;
