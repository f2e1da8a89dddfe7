import type { Engine } from '../engine';

/** The server can only give a password to a person whom it has heard of. */
export async function setPasswordOf(engine: Engine, userId: string, password: string): Promise<void> {
  if ((await engine.get('user', userId))?.syncState !== 'synced') await engine.sync.syncOnce();
  await engine.device.api.setPassword(userId, { password });
}
