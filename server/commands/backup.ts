import type { Command } from 'commander';
import { typedPath, withStorage } from './command';

export function backupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database and the media into one file')
    .action(async (file: string, _options: unknown, command: Command) => {
      const { backup } = await import('../storage/backup');
      const { path, missing } = await withStorage(command, (storage) => backup(storage, typedPath(file)));
      if (missing === 0) return;
      throw new Error(
        `The backup is written to ${path}, but without ${missing} of the files, which the media folder lacks`,
      );
    });
  program
    .command('restore <file>')
    .description('load a backup and end all sign-ins; stop the server first')
    .option('--force', 'replace what the store holds')
    .action(async (file: string, { force = false }: { force?: boolean }, command: Command) => {
      const { restore } = await import('../storage/restore');
      await withStorage(command, (storage) => restore(storage, typedPath(file), force), { create: true });
    });
}
