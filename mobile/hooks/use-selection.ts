import type { Reader } from '@forestry/sync/records';
import { useState } from 'react';
import { useLive } from './use-live';

type Selection = ReadonlySet<string> | undefined;

/** The chosen rows of a list, or `undefined` while nobody is choosing. A row that leaves the list leaves the choice. */
export function useSelection(
  key: readonly unknown[],
  readIds: (read: Reader) => Promise<readonly string[]>,
): [Selection, (chosen: Selection) => void] {
  const [chosen, setChosen] = useState<Selection>();
  const choosing = !!chosen;
  const listed = useLive([key, choosing], async (read) => (choosing ? new Set(await readIds(read)) : undefined));
  return [chosen && listed ? new Set([...chosen].filter((id) => listed.has(id))) : chosen, setChosen];
}
