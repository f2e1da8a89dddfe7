import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, unlessCurrent } from './setup.mjs';

/** Bundles the command line, and each `server/**\/*.worker.ts`, into `dist/server`. */
export function buildServer() {
  return unlessCurrent(
    'dist/server/.built',
    ['core', 'server', 'package-lock.json', 'scripts/build-server.mjs'],
    async () => {
      const { build } = await import('esbuild');
      const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
      const workers = readdirSync(join(ROOT, 'server'), { recursive: true }).filter((path) =>
        path.endsWith('.worker.ts'),
      );
      rmSync(join(ROOT, 'dist/server'), { recursive: true, force: true });
      await build({
        absWorkingDir: ROOT,
        entryPoints: ['cli.ts', ...workers].map((path) => join('server', path)),
        entryNames: '[name]',
        outdir: 'dist/server',
        bundle: true,
        splitting: true,
        format: 'esm',
        platform: 'node',
        target: 'node20',
        external: Object.keys(dependencies),
        // Bundled CommonJS packages call `require`.
        banner: {
          js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
      });
    },
  );
}
