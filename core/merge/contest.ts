import type { Edit } from './read-item';
import { CREATION, stampIn, stampsOf } from './stamps';
import type { Row, Writer } from './store';

export interface Sender {
  user: string;
  device: string | undefined;
  /** The last version that the company kept when it was last restored from a backup. */
  restoredVersion: number | undefined;
}

/** An edit weighed against what is stored, for one group of fields. */
export interface Contest {
  group: string;
  wins: boolean;
  /** The edit's stamp for this group. */
  at: number;
  /** The two authors knew of each other, so a lost value is no conflict. */
  known: boolean;
  /** The edit follows the stored value, whatever the clocks say. */
  follows: boolean;
  storedAt: number;
  writer: Writer;
}

export const isSinceRestore = (writer: Writer, { restoredVersion }: Sender): boolean =>
  restoredVersion !== undefined && writer.version > restoredVersion && writer.was === undefined;

export function contest(row: Row, edit: Edit, sender: Sender, group: string): Contest {
  const { writers } = row.history;
  const writer = writers[group] ?? writers[CREATION]!;
  const storedAt = stampIn(stampsOf(row.record), group);

  if (edit.offer) {
    const at = stampIn(edit.offer.stamps, group);
    const rival = isSinceRestore(writer, sender);
    const wins = at > storedAt || (at === storedAt && !rival && edit.offer.version > (writer.was ?? writer.version));
    return { group, wins, at, known: !rival || at <= (writer.over ?? 0), follows: false, storedAt, writer };
  }

  const own = sender.device !== undefined && writer.device === sender.device && writer.user === sender.user;
  const hadVersion = (edit.baseVersion ?? Infinity) >= writer.version;
  const seenAt = edit.seen ? stampIn(edit.seen, group) : -1;
  const follows = own || seenAt > storedAt || (seenAt === storedAt && (hadVersion || writer.was !== undefined));
  const known = follows || (!edit.seen && hadVersion);
  // On equal stamps the device id decides. Without one, the later to arrive wins.
  const later = edit.at > storedAt || (edit.at === storedAt && (sender.device ?? '') >= (writer.device ?? ''));
  const wins = edit.entity.serverOrder ? known : follows || later;
  const at = wins && (follows || !later) ? Math.max(edit.at, storedAt + 1) : edit.at;
  return { group, wins, at, known, follows, storedAt, writer };
}
