import type { Entity } from '../records/entity';
import { instant, isId } from '../records/fields';
import { parsePatch, parseRecord, type Values } from '../records/parse';
import type { Problem } from '../records/problem';
import { findEntity } from '../records/registry';
import type { Stamps } from '../records/types';
import type { Op } from '../wire/messages';
import { CREATION, DELETION } from './stamps';

/** An outbox item that is well formed, with its stamp on the server's clock. */
export interface Edit {
  itemId: string | undefined;
  entity: Entity;
  recordId: string;
  op: Op;
  values: Values;
  /** An update that brings a deleted record back. */
  undeletes: boolean;
  at: number;
  sentStamp: number | undefined;
  baseVersion: number | undefined;
  seen: Stamps | undefined;
  seenUpTo: number | undefined;
  needs: readonly unknown[] | undefined;
  offer: Offer | undefined;
}

/** What an offered record was before the restore. */
export interface Offer {
  stamps: Stamps;
  version: number;
  deleted: boolean;
  createdBy: string;
  createdAt: string;
}

export interface Clocks {
  now: number;
  /** How far the sender's clock is behind the server's. */
  shiftMs: number;
}

const isObject = (value: unknown): value is Values =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
const invalid = (field: string): Problem => ({ code: 'invalid', field });
const isCount = (value: unknown): value is number => Number.isSafeInteger(value) && (value as number) >= 0;
const countOf = (value: unknown): number | undefined => (isCount(value) ? value : undefined);

export const itemIdOf = (item: unknown): string | undefined => (isObject(item) && isId(item.id) ? item.id : undefined);
export const entityNameOf = (item: unknown): string => (isObject(item) && isId(item.entity) ? item.entity : '');
export const recordIdOf = (item: unknown): string => (isObject(item) && isId(item.recordId) ? item.recordId : '');

function readStamps(entity: Entity, value: unknown, latest: number): Stamps | undefined {
  if (!isObject(value)) return undefined;
  const stamps: Stamps = {};
  for (const [group, at] of Object.entries(value)) {
    const known = group === CREATION || group === DELETION || entity.groupOf.has(group);
    if (known && isCount(at)) stamps[group] = Math.min(at, latest);
  }
  return stamps;
}

/** A stamp that is lifted above a value its author saw may run a little ahead of the clock. */
const LIFT_ALLOWANCE_MS = 1000;

function readOffer(entity: Entity, payload: Values, sentStamp: number, now: number): Offer | undefined {
  const createdAt = instant.safeParse(payload.createdAt).data;
  if (!isId(payload.createdBy) || !createdAt) return undefined;
  const latest = now + LIFT_ALLOWANCE_MS;
  return {
    stamps: { [CREATION]: Math.min(sentStamp, latest), ...readStamps(entity, payload.stamps, latest) },
    version: countOf(payload.version) ?? 0,
    deleted: payload.deleted === true,
    createdBy: payload.createdBy,
    createdAt,
  };
}

export function readItem(item: unknown, { now, shiftMs }: Clocks): Edit | Problem {
  if (!isObject(item)) return invalid('item');
  const { op, recordId } = item;
  const entity = typeof item.entity === 'string' ? findEntity(item.entity) : undefined;
  const payload = item.payload ?? {};
  if (!entity) return { code: 'unknown_entity', field: 'entity' };
  if (item.id !== undefined && item.id !== null && !isId(item.id)) return invalid('id');
  if (!isId(recordId)) return invalid('recordId');
  if (op !== 'create' && op !== 'update' && op !== 'delete') return invalid('op');
  if (!isObject(payload)) return invalid('payload');

  const sentStamp =
    payload.updatedAt === undefined ? undefined : Date.parse(instant.safeParse(payload.updatedAt).data!);
  if (Number.isNaN(sentStamp)) return invalid('updatedAt');
  const offer = item.offer === true && op === 'create' ? readOffer(entity, payload, sentStamp ?? 0, now) : undefined;
  if (item.offer === true && !offer) return invalid('offer');

  // An offer of a record's public part is not a whole record.
  const parse = op === 'create' && !offer ? parseRecord : parsePatch;
  const parsed = op === 'delete' ? { values: {} } : parse(entity, payload);
  if (parsed.problems) return parsed.problems[0];
  return {
    itemId: item.id ?? undefined,
    entity,
    recordId,
    op,
    values: parsed.values,
    undeletes: op === 'update' && payload.deleted === false,
    at: sentStamp === undefined ? now : Math.max(0, Math.min(sentStamp + shiftMs, now)),
    sentStamp,
    baseVersion: countOf(item.baseVersion),
    seen: readStamps(entity, item.seen, Infinity),
    seenUpTo: countOf(item.seenUpTo),
    needs: Array.isArray(item.needs) ? item.needs : undefined,
    offer,
  };
}
