import { createItem } from '@forestry/core/wire/create-item';
import type { OutboxItem } from '@forestry/core/wire/messages';
import type { Sample } from './sample';

const SITES = [
  { project: 0, name: 'Seillinie 1', lat: 46.886, lon: 7.862 },
  { project: 0, name: 'Lagerplatz', lat: 46.8892, lon: 7.8571 },
  { project: 1, name: 'Pflegefläche Nord', lat: 46.9054, lon: 7.8418 },
  { project: 2, name: 'Durchlass', lat: 46.8987, lon: 7.8806 },
];

const RESCUE_POINTS = [
  { code: 'S-1', name: 'Kehrplatz (sample)', lat: 46.8884, lon: 7.8598 },
  { code: 'S-2', name: 'Brücke (sample)', lat: 46.9012, lon: 7.8467 },
  { code: 'S-3', name: 'Alphütte (sample)', lat: 46.8951, lon: 7.8842 },
];

export function samplePlaces({ projects }: Sample): OutboxItem[] {
  return [
    ...SITES.map(({ project, ...site }) =>
      createItem('site', { ...site, projectId: projects[project]!.recordId, note: 'Sample site' }),
    ),
    ...RESCUE_POINTS.map((point) =>
      createItem('rescuePoint', { ...point, accessNote: 'Sample, not a real rescue point' }),
    ),
  ];
}
