import type { Storage } from '../storage/storage';

/** Throws unless the database and the media folder can both be written. */
export async function checkWritable({ db, media, now }: Storage): Promise<void> {
  await db
    .insertInto('heartbeat')
    .values({ id: 1, at: now() })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ at: now() }))
    .execute();
  await media.probe();
}
