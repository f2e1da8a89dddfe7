import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { dateIn, DEFAULT_TIME_ZONE } from '@forestry/core/calendar/zone';
import { Option, type Command } from 'commander';
import { numberOption, storageOf } from './command';

interface ServeOptions {
  port: number;
  host: string;
  sample?: boolean;
}

async function serve({ port, host, sample }: ServeOptions, command: Command): Promise<void> {
  const storage = await storageOf(command);
  if (sample) await (await import('../sample/sample-company')).offerSample(storage);
  const { MAP_TILE_URL, MAP_ATTRIBUTION = '', TRUST_PROXY } = process.env;
  const webRoot = fileURLToPath(new URL('../web', import.meta.url));
  const { buildApp } = await import('../http/app');
  const app = await buildApp(storage, {
    webRoot: existsSync(webRoot) ? webRoot : undefined,
    map: MAP_TILE_URL ? { urlTemplate: MAP_TILE_URL, attribution: MAP_ATTRIBUTION } : undefined,
    trustProxy: TRUST_PROXY,
  });
  const { startFileJobs } = await import('../media/file-jobs');
  let stopFileJobs: (() => Promise<void>) | undefined;
  app.addHook('onClose', async () => {
    await stopFileJobs?.();
    await storage.close();
  });
  await storage.database.listen((company) => storage.wakeUps.wake(company));
  // The first use of a time zone loads its data, which would otherwise hold up the first write.
  dateIn(storage.now(), DEFAULT_TIME_ZONE);
  const address = await app.listen({ port, host });
  stopFileJobs = startFileJobs(storage, app.log);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  console.log(`Forestry Time Timber is at ${address}`);
}

export function serveCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app')
    .addOption(new Option('--port <number>').env('PORT').argParser(numberOption).default(8080))
    .option('--host <address>', 'the address to listen on', '127.0.0.1')
    .addOption(new Option('--sample', 'make a sample company if the store is empty').hideHelp())
    .action(serve);
}
