import type { Command } from 'commander';
import { withStorage } from './command';

export function upkeepCommands(program: Command): void {
  program
    .command('check')
    .description('fail, with the cause, if the database, a file or the disk is unsound')
    .action(async (_options: unknown, command: Command) => {
      const { findFaults } = await import('../upkeep/check');
      const faults = await withStorage(command, findFaults);
      if (faults.length > 0) throw new Error(faults.join(' '));
    });
  program
    .command('clean-up')
    .description('do the daily erasure now')
    .action(async (_options: unknown, command: Command) => {
      const { cleanUp } = await import('../upkeep/clean-up');
      await withStorage(command, cleanUp);
    });
}
