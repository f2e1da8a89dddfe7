import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { chunksOf } from '@forestry/core/lists/chunks';
import { TABLES } from '@forestry/server/storage/backup-format';

/** Copies a server's database and media. The returned function puts the copy back, and tells the server nothing. */
export async function snapshot({ db, media }, dir) {
  const tables = [];
  for (const [table] of TABLES) tables.push([table, await db.selectFrom(table).selectAll().execute()]);
  const copy = join(dir, `media-${Math.random()}`);
  cpSync(media.root, copy, { recursive: true });
  return async () => {
    for (const [table, rows] of tables) {
      await db.deleteFrom(table).execute();
      for (const chunk of chunksOf(rows, 100)) await db.insertInto(table).values(chunk).execute();
    }
    rmSync(media.root, { recursive: true, force: true });
    cpSync(copy, media.root, { recursive: true });
  };
}
