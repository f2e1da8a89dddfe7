import type { Engine } from '../engine';
import type { TrashedEntity } from './queries';

/** Restores all of them or none. One that a colleague has restored meanwhile stays as it is. */
export function restoreAll(engine: Engine, entity: TrashedEntity, ids: readonly string[]): Promise<void> {
  return engine.write(async (writer) => {
    await writer.preload(entity, ids);
    for (const id of ids) if ((await writer.get(entity, id))?.deleted) await writer.restore(entity, id);
  });
}
