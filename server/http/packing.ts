import { promisify } from 'node:util';
import { brotliCompress, constants } from 'node:zlib';
import type { FastifyCompressOptions } from '@fastify/compress';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** The fastest settings, since a page is packed afresh for each reader. A small window spares the reader's memory. */
export const COMPRESSION: FastifyCompressOptions = {
  encodings: ['br', 'gzip'],
  brotliOptions: {
    chunkSize: 256 * 1024,
    params: { [constants.BROTLI_PARAM_QUALITY]: 1, [constants.BROTLI_PARAM_LGWIN]: 18 },
  },
  zlibOptions: { chunkSize: 256 * 1024, level: 1 },
};

/** The app says how it has packed a body in a second header too, since Android drops the standard one. */
export async function restoreEncoding({ headers }: FastifyRequest): Promise<void> {
  if (headers['body-encoding'] === 'gzip') headers['content-encoding'] = 'gzip';
}

const TIGHT_FROM = 1024;
const TIGHT_UP_TO = 512 * 1024;
const TIGHT = { params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 19 } };

/** A device on a weak link asks for small pages. There every byte counts, and packing one well takes little time. */
export async function packTightly(
  text: string,
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<string | Buffer> {
  const takesBrotli = /(^|,)\s*br\s*(,|$)/.test(request.headers['accept-encoding'] ?? '');
  if (!takesBrotli || text.length < TIGHT_FROM || text.length > TIGHT_UP_TO) return text;
  reply.header('content-encoding', 'br').header('vary', 'accept-encoding');
  return promisify(brotliCompress)(text, TIGHT);
}
