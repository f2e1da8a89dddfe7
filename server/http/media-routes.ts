import { relative } from 'node:path';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { fileKey } from '@forestry/core/records/fields';
import { LIMITS } from '@forestry/core/wire/limits';
import type { FastifyInstance } from 'fastify';
import { Failure } from '../failure';
import { mayReadFile } from '../media/access';
import { receiveFile, tooLarge } from '../media/receive';
import type { Storage } from '../storage/storage';

/** Room for the multipart framing around a file at the limit. */
const FRAMING_BYTES = 64 * 1024;

/** Whatever its bytes are, a browser saves the file and never shows it as a page. */
const INERT_HEADERS = {
  'content-type': 'application/octet-stream',
  'content-disposition': 'attachment',
  'content-security-policy': "default-src 'none'; sandbox",
};

const malformed = (): Failure => new Failure(400, 'bad_request', 'Send one file as the multipart field `file`');

/** A body that breaks off is the sender's fault, and not the server's. */
async function* bodyOf(stream: AsyncIterable<Uint8Array>): AsyncIterable<Uint8Array> {
  try {
    yield* stream;
  } catch {
    throw malformed();
  }
}

export async function mediaRoutes(app: FastifyInstance, storage: Storage): Promise<void> {
  const { media } = storage;
  await app.register(multipart, { limits: { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 10, fieldSize: 1000 } });
  await app.register(fastifyStatic, { root: media.root, serve: false, contentType: false, cacheControl: false });

  app.post('/media', async (request) => {
    if (Number(request.headers['content-length']) > LIMITS.fileBytes + FRAMING_BYTES) throw tooLarge();
    const part = await request.file().catch(() => undefined);
    if (part?.fieldname !== 'file') throw malformed();
    const file = await receiveFile(storage, request.session, bodyOf(part.file));
    return { remoteKey: file.key };
  });

  app.get<{ Params: { key: string } }>('/media/:key', { compress: false }, async (request, reply) => {
    const { company, actor } = request.session;
    const key = fileKey.safeParse(request.params.key).data;
    if (!key || !(await mayReadFile(storage.db, company, actor, key))) {
      throw new Failure(404, 'not_found', 'There is no such file');
    }
    return reply.headers(INERT_HEADERS).sendFile(relative(media.root, media.pathOf(actor.companyId, key)));
  });
}
