import type { Tile } from '@forestry/core/places/tiles';
import type { Reading } from '../local/database';
import { readKept } from '../local/kept';
import { columnOf } from '../local/query';
import { planTiles } from '../map/tile-plan';
import { pinnedSql } from './pins';

export const DEFAULT_BUDGET_BYTES = 2 ** 30;
export const STORAGE_CHOICE = 'storage';

export interface StorageChoice {
  budgetBytes: number;
  /** Set by freeing space: documents up to this version are not downloaded by themselves again. */
  freedUpTo?: number;
}

/** The files that should be on this device, each list in the order in which to fetch it. */
export interface OfflinePlan {
  /** The one that the plan was made for. The user may have changed it since. */
  choice: StorageChoice;
  pinned: string[];
  /** The maps of active projects, by key. They have the room that the pinned files leave. */
  tiles: Map<string, Tile>;
  thumbnails: string[];
  /** Of active projects: the newest that fit into what the pinned files and the maps leave of the budget. */
  automatic: string[];
  /** How many files of active projects do not fit. */
  overBudget: number;
}

type Candidate = [key: string, size: number | null, thumbnailKey: string | null, pinned: number, version: number];

/** The server's measure of a file comes before its sender's. */
const CANDIDATES = `
  SELECT json_group_array(json_array(d.key, coalesce(f.size, t.body ->> '$.size', d.size),
                                     t.body ->> '$.thumbnailKey', d.pinned, d.version) ORDER BY d.created DESC) AS list
  FROM (SELECT id, version, ${columnOf('fileKey')} AS key, ${columnOf('size')} AS size, ${columnOf('createdAt')} AS created,
          ${columnOf('projectId')} AS project,
          ${pinnedSql('document', 'id')} OR ${pinnedSql('project', columnOf('projectId'))} AS pinned
        FROM records_document WHERE deleted = 0) d
  LEFT JOIN files f ON f.key = d.key
  LEFT JOIN records_documentText t INDEXED BY by_documentText_documentId
    ON (t.body ->> '$.documentId') = +d.id AND +(t.body ->> '$.fileKey') = d.key
  WHERE d.pinned OR d.project IN (
    SELECT id FROM records_project WHERE deleted = 0 AND ${columnOf('status')} = 'active')`;

export const readStorageChoice = async (sql: Reading): Promise<StorageChoice> =>
  (await readKept(sql, STORAGE_CHOICE)) ?? { budgetBytes: DEFAULT_BUDGET_BYTES };

export async function planOffline(sql: Reading): Promise<OfflinePlan> {
  const choice = await readStorageChoice(sql);
  const { budgetBytes, freedUpTo = 0 } = choice;
  const [row] = await sql.all<{ list: string }>(CANDIDATES);
  const candidates: Candidate[] = JSON.parse(row!.list);
  const isFreed = (version: number): boolean => version > 0 && version <= freedUpTo;
  const pinnedSizes = new Map(candidates.flatMap(([key, size, , pinned]) => (pinned ? [[key, size ?? 0]] : [])));
  const pinnedBytes = [...pinnedSizes.values()].reduce((sum, size) => sum + size, 0);
  const maps = await planTiles(sql, budgetBytes - pinnedBytes, isFreed);
  const plan: OfflinePlan = { choice, pinned: [], tiles: maps.tiles, thumbnails: [], automatic: [], overBudget: 0 };
  const seen = new Set<string>();
  let room = budgetBytes - maps.bytes;
  for (const [key, size, thumbnailKey, pinned, version] of candidates.sort((a, b) => b[3] - a[3])) {
    // A file whose sender gave no size waits until the server has measured it.
    if (seen.has(key) || (!pinned && (isFreed(version) || size === null))) continue;
    seen.add(key);
    if (!pinned && size! > room) {
      plan.overBudget++;
      continue;
    }
    room -= size ?? 0;
    (pinned ? plan.pinned : plan.automatic).push(key);
    if (thumbnailKey) plan.thumbnails.push(thumbnailKey);
  }
  return plan;
}

/** Everything in the plan, in the order in which to fetch it. */
export const keysOf = ({ pinned, tiles, thumbnails, automatic }: OfflinePlan): string[] => [
  ...pinned,
  ...tiles.keys(),
  ...thumbnails,
  ...automatic,
];
