import { accuracyM } from '../places/accuracy';
import { defineEntity } from '../records/entity';
import { latitude, longitude, text } from '../records/fields';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

const fields = {
  code: text.nullish(),
  name: text.nullish(),
  lat: latitude,
  lon: longitude,
  accuracyM,
  accessNote: text.nullish(),
};

export type RescuePoint = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    rescuePoint: RescuePoint;
  }
}

export const rescuePointTitle = ({ code, name }: Pick<RescuePoint, 'code' | 'name'>): string =>
  [code, name].filter(Boolean).join(' ');

export const rescuePoint = defineEntity('rescuePoint', {
  fields,
  together: [['lat', 'lon', 'accuracyM']],
  essential: true,
  sortName: rescuePointTitle,
  permit: managersOnly,
  check: ({ after }) => (rescuePointTitle(after).trim() ? undefined : { code: 'required', field: 'name' }),
});
