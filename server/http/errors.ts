import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Failure } from '../failure';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type', 416: 'bad_range' };

/** Every error leaves as `{ code, message }`. */
export function sendError(error: FastifyError | Failure, request: FastifyRequest, reply: FastifyReply): void {
  reply.type('application/json');
  if (error instanceof Failure) {
    reply.code(error.status).send({ code: error.code, message: error.message, ...error.details });
    return;
  }
  const status = error.statusCode ?? 500;
  if (status < 500) {
    const limit = `The body may have at most ${request.routeOptions.bodyLimit / 2 ** 20} MB, unpacked`;
    reply.code(status).send({ code: CODES[status] ?? 'bad_request', message: status === 413 ? limit : error.message });
    return;
  }
  // A database's message can quote a record, so only its code and the place are logged.
  const at = error.stack?.split('\n').filter((line) => line.startsWith('    at '));
  request.log.error({ route: request.routeOptions.url, name: error.name, code: error.code, at }, 'request failed');
  reply.code(500).send({ code: 'server_error', message: 'The server failed. Nothing was changed; try again.' });
}
