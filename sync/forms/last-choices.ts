import type { Values } from '@forestry/core/records/parse';
import { entityOf } from '@forestry/core/records/registry';
import type { EntityName } from '@forestry/core/records/types';
import type { Reader } from '../local/reader';
import type { Writer } from '../local/writer';

/** Who remembers: the form of one record type, or the timer. Neither changes what another one starts with. */
export type Chooser = EntityName | 'timer';

const keyOf = (chooser: Chooser, field: string): string =>
  chooser === 'timer' ? `last:${field}` : `last:${chooser}:${field}`;

export async function rememberChoices(writer: Writer, chooser: Chooser, values: Values): Promise<void> {
  for (const [field, value] of Object.entries(values)) await writer.keep(keyOf(chooser, field), value ?? null);
}

async function isOffered(read: Reader, type: EntityName, id: string): Promise<boolean> {
  const record: Values | undefined = await read.get(type, id);
  return !!record && !record.deleted && record.status !== 'closed' && record.active !== false;
}

/** What was chosen last, where it can still be chosen. A form that was never saved starts from the timer's work. */
export async function readLastChoices<F extends string>(
  read: Reader,
  chooser: Chooser,
  fields: readonly F[],
): Promise<Partial<Record<F, string>>> {
  const { refs } = entityOf(chooser === 'timer' ? 'timeEntry' : chooser);
  const values: Partial<Record<F, string>> = {};
  for (const field of fields) {
    const own = await read.kept<string | null>(keyOf(chooser, field));
    const value = own === undefined ? await read.kept<string>(keyOf('timer', field)) : own;
    const type = refs?.[field]?.to[0];
    if (value && (!type || (await isOffered(read, type, value)))) values[field] = value;
  }
  return values;
}
