import { STACK_STATUSES } from '@forestry/core/timber/status';
import { createItem } from '@forestry/core/wire/create-item';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

const STACKS = [
  { species: 'Spruce', assortment: 'Sawlog', grade: 'B', lengthM: 12, widthM: 5, heightsM: [1.8, 2.1, 1.9] },
  { species: 'Silver fir', assortment: 'Sawlog', grade: 'C', lengthM: 9.5, widthM: 4, heightsM: [1.4, 1.6] },
  { species: 'Beech', assortment: 'Industrial wood', grade: 'D', lengthM: 14, widthM: 3, heightsM: [2, 2.2, 2.1] },
  { species: 'Beech', assortment: 'Energy wood', grade: 'D', method: 'estimate', volumeM3: 35 },
];

export function sampleTimber({ projects }: Sample): OutboxItem[] {
  const projectId = projects[0]!.recordId;
  const [stackList, stemList] = ['Polter Waldstrasse', 'Wertholz Los 1'].map((name) =>
    createItem('woodList', { projectId, name }),
  ) as [OutboxItem, OutboxItem];
  const stacks = STACKS.flatMap((stack, index) => {
    const place = { lat: 46.886 + index / 2000, lon: 7.862 + index / 1500 };
    const created = createItem('logStack', { woodListId: stackList.recordId, method: 'section', ...place, ...stack });
    const steps = STACK_STATUSES.slice(1, STACKS.length - index);
    return [created, ...steps.map((status): OutboxItem => ({ ...created, op: 'update', payload: { status } }))];
  });
  const stems = Array.from({ length: 24 }, (_, index) =>
    createItem('stem', {
      woodListId: stemList.recordId,
      species: index % 4 ? 'Spruce' : 'Larch',
      assortment: 'Sawlog',
      grade: index % 5 ? 'B' : 'A',
      lengthM: 4 + (index % 3) / 2,
      diametersCm: [34 + ((index * 7) % 25)],
    }),
  );
  return [stackList, stemList, ...stacks, ...stems];
}
