import { v7 as newId } from 'uuid';
import type { OutboxItem } from './messages';

export function createItem(entity: string, payload: OutboxItem['payload'], recordId: string = newId()): OutboxItem {
  return { entity, recordId, op: 'create', payload };
}
