import { hash, randomBytes, timingSafeEqual } from 'node:crypto';
import type { StoredRecord } from '@forestry/core/records/types';

/** 96 bits. Cut to less than half, SHA-256 gives away too little of its state for anyone to extend the text. */
const SEAL_CHARACTERS = 16;

export const newSealKey = (): string => randomBytes(32).toString('hex');

/** Marks the records that a company's server issues with a keyed hash, so that it knows them again. */
export class Sealer {
  constructor(private readonly key: string) {}

  /** The record as JSON, with its seal. */
  text(entity: string, record: StoredRecord): string {
    const text = unsealedText(record);
    return `${text.slice(0, -1)},"seal":"${this.sealOf(entity, text)}"}`;
  }

  sealed(entity: string, record: StoredRecord): StoredRecord {
    return record.seal ? record : { ...record, seal: this.sealOf(entity, unsealedText(record)) };
  }

  isGenuine(entity: string, record: StoredRecord): boolean {
    if (typeof record.seal !== 'string') return false;
    const [given, right] = [Buffer.from(record.seal), Buffer.from(this.sealOf(entity, unsealedText(record)))];
    return given.length === right.length && timingSafeEqual(given, right);
  }

  private sealOf(entity: string, text: string): string {
    return hash('sha256', `${this.key}${entity} ${text}`, 'base64url').slice(0, SEAL_CHARACTERS);
  }
}

const unsealedText = (record: StoredRecord): string =>
  JSON.stringify(record.seal === undefined ? record : { ...record, seal: undefined });
