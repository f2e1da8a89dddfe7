import { relative } from 'node:path';
import multipart from '@fastify/multipart';
import fastifyStatic from '@fastify/static';
import { fileKey } from '@forestry/core/records/fields';
import { LIMITS } from '@forestry/core/wire/limits';
import type { FastifyInstance } from 'fastify';
import { Failure } from '../failure';
import { mayReadFile, noteUpload } from '../media/access';
import type { Storage } from '../storage/storage';

/** Room for the multipart framing around a file at the limit. */
const FRAMING_BYTES = 64 * 1024;

/** Whatever its bytes are, a browser saves the file and never shows it as a page. */
const INERT_HEADERS = {
  'content-type': 'application/octet-stream',
  'content-disposition': 'attachment',
  'content-security-policy': "default-src 'none'; sandbox",
};

const tooLarge = (): Failure =>
  new Failure(413, 'file_too_large', `A file may have at most ${LIMITS.fileBytes / 2 ** 20} MB`);
const malformed = (): Failure => new Failure(400, 'bad_request', 'Send one file as the multipart field `file`');

export async function mediaRoutes(app: FastifyInstance, storage: Storage): Promise<void> {
  const { media } = storage;
  await app.register(multipart, { limits: { fileSize: LIMITS.fileBytes + 1, files: 1, fields: 10, fieldSize: 1000 } });
  await app.register(fastifyStatic, { root: media.root, serve: false, contentType: false, cacheControl: false });

  app.post('/media', async (request) => {
    if (Number(request.headers['content-length']) > LIMITS.fileBytes + FRAMING_BYTES) throw tooLarge();
    const part = await request.file().catch(() => undefined);
    if (part?.fieldname !== 'file') throw malformed();
    const file = await media
      .store(request.session.actor.companyId, part.file, ({ size }) => {
        if (size > LIMITS.fileBytes) throw tooLarge();
        if (size === 0) throw new Failure(400, 'file_empty', 'The file is empty');
      })
      .catch((error: NodeJS.ErrnoException) => {
        // What is neither ours nor the disk's comes from a body that broke off.
        throw error instanceof Failure || error.syscall ? error : malformed();
      });
    await noteUpload(storage, request.session, file);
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
