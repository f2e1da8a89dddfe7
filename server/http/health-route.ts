import type { FastifyInstance } from 'fastify';
import { Failure } from '../failure';
import { logFault } from '../log-fault';
import { isDiskFull } from '../storage/disk-full';
import type { Storage } from '../storage/storage';
import { checkWritable } from '../upkeep/health';

export function healthRoute(app: FastifyInstance, storage: Storage): void {
  // Anyone may ask, so those who ask at once share one write.
  let checking: Promise<void> | undefined;
  app.get('/health', async (request) => {
    try {
      await (checking ??= checkWritable(storage).finally(() => (checking = undefined)));
      return { status: 'ok' };
    } catch (error) {
      logFault(request.log, error, { route: '/health' });
      if (isDiskFull(error)) throw new Failure(503, 'disk_full', "The server's disk is full");
      throw new Failure(503, 'unavailable', 'The database or the media folder cannot be written');
    }
  });
}
