import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

export function sampleTasks(_sample: Sample): OutboxItem[] {
  return [];
}
