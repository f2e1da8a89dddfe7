import type { FastifyBaseLogger } from 'fastify';
import { isDiskFull } from './storage/disk-full';

/** An error's message can quote a record, so only its name, its code and the place are logged. */
export function logFault(log: FastifyBaseLogger, error: unknown, where: object): void {
  const { name, code, stack } = error as NodeJS.ErrnoException;
  const at = stack?.split('\n').filter((line) => line.startsWith('    at '));
  log.error({ ...where, name, code, at }, isDiskFull(error) ? 'the disk is full' : 'the server failed');
}
