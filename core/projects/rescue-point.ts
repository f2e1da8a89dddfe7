import { defineEntity } from '../records/entity';
import { latitude, longitude, text } from '../records/fields';
import { managersOnly } from '../records/permissions';
import type { RecordWith } from '../records/types';

const fields = {
  code: text.nullish(),
  name: text.nullish(),
  lat: latitude,
  lon: longitude,
  accessNote: text.nullish(),
};

export type RescuePoint = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    rescuePoint: RescuePoint;
  }
}

export const rescuePoint = defineEntity('rescuePoint', {
  fields,
  together: [['lat', 'lon']],
  essential: true,
  permit: managersOnly,
  check: ({ after }) => (after.code || after.name ? undefined : { code: 'required', field: 'name' }),
});
