import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Scripts come from this server alone. Data and map tiles may come from the addresses that people configure. */
const PAGE_POLICY = [
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** Serves the browser build. The app's own screens are all under `/app`. */
export async function webRoutes(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, { root, preCompressed: true, cacheControl: false, dotfiles: 'ignore' });
  app.addHook('onSend', async (request, reply) => {
    // A file that is missing may only be so on this server, or until its upgrade.
    const lasting = reply.statusCode < 400 && HASHED_NAME.test(request.url);
    reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    reply.header('content-security-policy', PAGE_POLICY);
  });
  for (const path of ['/app', '/app/*']) app.get(path, (_request, reply) => reply.sendFile('index.html'));
}
