import type { EntityName, RecordOf } from '@forestry/core/records/types';
import type { Engine } from '@forestry/sync/engine';
import { lastChoiceKey } from '@forestry/sync/local/kept';
import type { Reader } from '@forestry/sync/local/reader';
import { entityOf } from '@forestry/core/records/registry';
import { useEffect, useEffectEvent, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { attempt } from '@/hooks/use-action';
import { useEngine } from '@/stores/session';

export interface DraftOptions<E extends EntityName> {
  entity: E;
  /** The record to edit. With none, the form makes a new one. */
  id?: string;
  /** A new record's first values. */
  defaults?: FieldValues;
  /** Tells the drafts of new records apart, such as by their wood list. */
  scope?: string;
  /** Fields in which a new record starts with what was chosen last. */
  remember?: readonly string[];
  /** The form's values, if they are not simply the record's fields. */
  toValues?(record: RecordOf<E>, read: Reader): FieldValues | Promise<FieldValues>;
}

export interface Draft<E extends EntityName> {
  key: string;
  values: FieldValues;
  /** The record as it was when the editing began. */
  seen: RecordOf<E> | undefined;
  /** The values were left unsaved earlier. */
  restored: boolean;
}

async function lastChoices(engine: Engine, entity: EntityName, fields: readonly string[]): Promise<FieldValues> {
  const values: FieldValues = {};
  for (const field of fields) {
    const value = await engine.kept<string>(lastChoiceKey(field));
    const type = entityOf(entity).refs?.[field]?.to[0];
    const target = value && type ? ((await engine.get(type, value)) as FieldValues | undefined) : undefined;
    const usable = !type || (target && !target.deleted && target.status !== 'closed' && target.active !== false);
    if (value && usable) values[field] = value;
  }
  return values;
}

async function load<E extends EntityName>(
  engine: Engine,
  key: string,
  options: DraftOptions<E>,
): Promise<Draft<E> | null> {
  const { entity, id, defaults = {}, remember = [], toValues } = options;
  const kept = await engine.kept<Pick<Draft<E>, 'values' | 'seen'>>(key);
  if (kept) return { ...kept, key, restored: true };
  if (!id) {
    const given = Object.fromEntries(Object.entries(defaults).filter(([, value]) => value !== undefined));
    return {
      key,
      values: { ...(await lastChoices(engine, entity, remember)), ...given },
      seen: undefined,
      restored: false,
    };
  }
  const seen = await engine.get(entity, id);
  if (!seen || seen.deleted) return null;
  return { key, values: (await toValues?.(seen, engine)) ?? seen, seen, restored: false };
}

/** What a form starts with: `undefined` while it loads, and `null` if its record is gone. */
export function useDraft<E extends EntityName>(
  options: DraftOptions<E>,
): { draft: Draft<E> | null | undefined; discard(): Promise<void> } {
  const engine = useEngine();
  const key = `draft:${options.entity}:${options.id ?? `new:${options.scope ?? ''}`}`;
  const [draft, setDraft] = useState<Draft<E> | null>();
  const open = async (): Promise<void> => setDraft(await load(engine, key, options));
  const onKey = useEffectEvent(open);
  useEffect(() => void attempt(() => onKey()), [key]);
  return {
    draft: draft && draft.key !== key ? undefined : draft,
    discard: () => engine.keep(key, undefined).then(open),
  };
}

/** Stores the form after each change that the user makes, so that it survives a phone call or a killed app. */
export function useDraftSaving<E extends EntityName>({ key, seen }: Draft<E>, { subscribe }: UseFormReturn): void {
  const engine = useEngine();
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, type }) => void (type === 'change' && attempt(() => engine.keep(key, { values, seen }))),
      }),
    [engine, key, seen, subscribe],
  );
}
