import { fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { constants, setPriority, tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { MINUTE_MS } from '@forestry/core/calendar/zone';
import { CappedText } from './capped-text';
import type { Finding, Task } from './messages';

const TIME_LIMITS_MS = { text: MINUTE_MS, ocr: 5 * MINUTE_MS };
const START_MS = 2 * MINUTE_MS;
const MEMORY_BYTES = 2 ** 30;

/** `.js` in a build. Run from source, the child needs tsx. */
const EXTENSION = extname(import.meta.url);
const WORKER = new URL(`read-file.worker${EXTENSION}`, import.meta.url);

export interface ReadOptions {
  signal?: AbortSignal;
  timeMs?: number;
  memoryBytes?: number;
}

/** Reads one file in a process of its own, so that no file can stall or crash the server. Returns what was found. */
export async function readInChild(
  task: Pick<Task, 'path' | 'format' | 'pass'>,
  { signal, timeMs = TIME_LIMITS_MS[task.pass], memoryBytes = MEMORY_BYTES }: ReadOptions,
): Promise<Finding & { text: string }> {
  const scratch = await mkdtemp(join(tmpdir(), 'forestry-read-'));
  // It gets none of the server's settings, and its output, which can quote the file, goes to no log.
  const child = fork(WORKER, [JSON.stringify({ ...task, scratch, memoryBytes } satisfies Task)], {
    env: {},
    execArgv: EXTENSION === '.ts' ? ['--import', 'tsx'] : [],
    serialization: 'advanced',
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const kill = (): void => void child.kill('SIGKILL');
  let timer = setTimeout(kill, START_MS);
  const found: Finding = {};
  const text = new CappedText();
  child.on('message', (finding: Finding) => text.add(Object.assign(found, { text: '' }, finding).text));
  child.once('message', () => {
    clearTimeout(timer);
    timer = setTimeout(kill, timeMs);
  });
  signal?.addEventListener('abort', kill);
  try {
    if (signal?.aborted) kill();
    else if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    await once(child, 'close');
  } finally {
    kill();
    clearTimeout(timer);
    signal?.removeEventListener('abort', kill);
    await rm(scratch, { recursive: true, force: true });
  }
  if (!found.started && !signal?.aborted) {
    throw Object.assign(new Error('The process that reads files did not start'), { code: 'reader_not_started' });
  }
  return { ...found, text: String(text) };
}
