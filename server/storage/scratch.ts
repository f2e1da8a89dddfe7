import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS } from '@forestry/core/calendar/zone';

const NAME = /^(forestry-backup-)?scratch-[A-Za-z0-9]{6}$/;
const PREFIXES = { backup: 'forestry-backup-scratch-', restore: 'scratch-' };

/** Gives the work a folder of its own inside `parent`, and removes it afterwards. */
export async function withScratch<T>(
  parent: string,
  purpose: keyof typeof PREFIXES,
  work: (dir: string) => Promise<T>,
): Promise<T> {
  const dir = await mkdtemp(join(parent, PREFIXES[purpose]));
  return work(dir).finally(() => rm(dir, { recursive: true, force: true }));
}

/** A killed backup leaves a copy of every record behind. One that is a day old is no longer at work. */
export async function removeOldScratch(parent: string, now: number, purpose?: keyof typeof PREFIXES): Promise<void> {
  for (const name of await readdir(parent).catch(() => [])) {
    if (!NAME.test(name) || (purpose && !name.startsWith(PREFIXES[purpose]))) continue;
    const folder = await stat(join(parent, name)).catch(() => undefined);
    if (folder && folder.mtimeMs < now - DAY_MS) await rm(join(parent, name), { recursive: true, force: true });
  }
}
