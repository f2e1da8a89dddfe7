import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { MB } from '@forestry/core/wire/limits';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { Failure } from '../failure';
import { logFault } from '../log-fault';
import { isDiskFull } from '../storage/disk-full';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large', 415: 'unsupported_type', 416: 'bad_range' };

/** An error of Fastify or a plug-in that is the sender's fault. */
function refusalOf(
  { statusCode: status = 500, code, message }: FastifyError,
  request: FastifyRequest,
): Failure | undefined {
  if (status >= 500) return undefined;
  const clearer: Record<string, string> = {
    FST_ERR_CTP_BODY_TOO_LARGE: `The body may have at most ${request.routeOptions.bodyLimit / MB} MB, unpacked`,
    FST_ERR_CTP_INVALID_MEDIA_TYPE: 'Content-Type must be application/json, or multipart/form-data for a file',
  };
  return new Failure(status, CODES[status] ?? 'bad_request', clearer[code] ?? message);
}

/** Every error leaves as `{ code, message }`. */
export function sendError(
  error: (FastifyError | Failure) & { headers?: Record<string, string> },
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  // The rest of the body is read and dropped. A sender that is cut off sees a broken connection, and not the reason.
  request.raw.unpipe().resume();
  const failure = error instanceof Failure ? error : refusalOf(error, request);
  if (failure?.status === 413) reply.header('connection', 'keep-alive');
  reply.type('application/json').headers(error.headers ?? {});
  if (failure) {
    reply.code(failure.status).send({ code: failure.code, message: failure.message, ...failure.details });
    return;
  }
  logFault(request.log, error, { route: request.routeOptions.url });
  if (isDiskFull(error)) reply.code(507).send({ code: 'disk_full', message: "The server's disk is full." });
  else reply.code(500).send({ code: 'server_error', message: 'The server failed. Send the request again.' });
}

/** Answers what Node cannot read as a request, and so never hands to a route. */
export function sendConnectionError(error: ConnectionError, socket: Duplex): void {
  const [status, code, message] =
    error.code === 'HPE_HEADER_OVERFLOW'
      ? [431, 'too_large', `The address and the headers may have at most ${maxHeaderSize / 1024} KB`]
      : [400, 'bad_request', 'The request is not valid HTTP, or it broke off'];
  const body = JSON.stringify({ code, message });
  const head = `HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nContent-Type: application/json\r\nContent-Length: ${body.length}`;
  if (socket.writable) socket.write(`${head}\r\nConnection: close\r\n\r\n${body}`);
  socket.destroy();
}
