import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

export function sampleDocuments(_sample: Sample): OutboxItem[] {
  return [];
}

export async function sampleFiles(): Promise<Uint8Array[]> {
  return [];
}
