import { accuracyM } from '../places/accuracy';
import { defineEntity, uses } from '../records/entity';
import { id, latitude, longitude, name, text } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

/** The emergency card, in the order in which it is read out. */
export const CARD_FIELDS = ['wayIn', 'meetingPoint', 'helicopterSpot', 'hazards', 'signal', 'inCharge'] as const;
export type CardField = (typeof CARD_FIELDS)[number];

const fields = {
  projectId: id,
  name,
  lat: latitude,
  lon: longitude,
  accuracyM,
  note: text.nullish(),
  wayIn: text.nullish(),
  meetingPoint: text.nullish(),
  helicopterSpot: text.nullish(),
  hazards: text.nullish(),
  signal: text.nullish(),
  inCharge: text.nullish(),
};

export type Site = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    site: Site;
  }
}

export const site = defineEntity('site', {
  fields,
  together: [['lat', 'lon', 'accuracyM']],
  refs: { projectId: uses('project') },
  lookups: ['projectId'],
  essential: true,
  search: (site) => [site.name],
  sortName: (site) => site.name,
  permit: crewWrites,
});
