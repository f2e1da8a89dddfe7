import { resolve } from 'node:path';
import { InvalidArgumentError, type Command } from 'commander';
import { readNumber } from '@forestry/core/numbers/typed-number';
import { openStorage, type Storage } from '../storage/storage';

/** npm runs a script in the package's folder, but a path that someone typed starts from their own. */
export const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

export function storageOf(command: Command): Promise<Storage> {
  const { data } = command.optsWithGlobals<{ data?: string }>();
  return openStorage({ dataDir: data ? typedPath(data) : resolve('data'), databaseUrl: process.env.DATABASE_URL });
}

export async function withStorage<T>(command: Command, work: (storage: Storage) => Promise<T>): Promise<T> {
  const storage = await storageOf(command);
  return work(storage).finally(() => storage.close());
}

export function numberOption(typed: string): number {
  const value = readNumber(typed);
  if (value === null || Number.isNaN(value)) throw new InvalidArgumentError('It must be a number.');
  return value;
}
