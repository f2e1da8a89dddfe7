import { fileKey } from '@forestry/core/records/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { Failure } from '../failure';
import { checkFileSize } from '../media/receive';
import { ResumableUploads } from '../media/resumable';
import type { Storage } from '../storage/storage';
import { leaveBodiesUnread, read } from './request';

const PATH = '/media/uploads';
const CODES: Record<number, string> = { 404: 'not_found', 409: 'wrong_offset', 410: 'not_found', 413: 'too_large' };

/** The library would also judge a proxy's `X-Forwarded-Proto`, which is nothing to an upload. */
const TUS_HEADER = /^(tus-|upload-|content-(type|length)$)/;

const creation = z.object({
  'upload-length': z.string().regex(/^\d+$/, 'It must be a number of bytes').transform(Number),
  'upload-concat': z.never('Uploads cannot be joined').optional(),
  'upload-metadata': z
    .string()
    .transform((pairs) => Buffer.from(/(?:^|,)sha256 ([^,]+)/.exec(pairs)?.[1] ?? '', 'base64').toString())
    .refine((key) => fileKey.safeParse(key).success, 'It must hold `sha256`, the hash of the file in hex'),
});
const address = z.object({ key: fileKey });

/** The tus protocol, for files that do not go in one piece. An upload's address ends in the file's hash, which is its key once it is whole. */
export function resumableRoutes(app: FastifyInstance, storage: Storage): void {
  const uploads = new ResumableUploads(storage);
  leaveBodiesUnread(app);
  app.addHook('onRequest', async (_request, reply) => void reply.header('tus-resumable', '1.0.0'));

  async function forward(request: FastifyRequest, reply: FastifyReply, key: string): Promise<void> {
    const { method, raw } = request;
    const headers = Object.entries(request.headers).filter(([name]) => TUS_HEADER.test(name));
    const body = method === 'HEAD' ? undefined : raw.iterator({ destroyOnReturn: false });
    const init = { method, headers, body, duplex: 'half' } as RequestInit;
    const forwarded = new Request(`http://localhost${PATH}/${key}`, init);
    const response = await uploads.handle(request.session, key, forwarded).catch((error: unknown) => {
      // What arrived of a piece that broke off is kept, and that is no fault of the server's.
      throw raw.readableAborted ? new Failure(400, 'bad_upload', 'The piece broke off') : error;
    });
    if (!response.ok) {
      throw new Failure(response.status, CODES[response.status] ?? 'bad_upload', (await response.text()).trim());
    }
    for (const [name, value] of response.headers) if (name.startsWith('upload-')) reply.header(name, value);
    reply.code(response.status);
  }

  app.post(PATH, async (request, reply) => {
    const { 'upload-length': size, 'upload-metadata': key } = read(creation, request.headers);
    checkFileSize(size);
    await uploads.begin(request.session, key, size);
    await forward(request, reply, key);
    return reply.header('location', `${PATH}/${key}`).send();
  });

  app.head(`${PATH}/:key`, async (request, reply) => {
    const { key } = read(address, request.params);
    const size = await uploads.finishedSize(request.session, key);
    if (size === undefined) await forward(request, reply, key);
    else reply.headers({ 'upload-offset': size, 'upload-length': size });
    return reply.send();
  });

  app.get(`${PATH}/:key`, { exposeHeadRoute: false }, async (request) => ({
    received: await uploads.receivedBytes(request.session, read(address, request.params).key),
  }));

  app.patch(`${PATH}/:key`, async (request, reply) => {
    await forward(request, reply, read(address, request.params).key);
    return reply.send();
  });
}
