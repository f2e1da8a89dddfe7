import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

export function sampleAddresses(_sample: Sample): OutboxItem[] {
  return [];
}
