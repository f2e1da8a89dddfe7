import { only } from '../records/audience';
import { defineEntity, links } from '../records/entity';
import { id } from '../records/fields';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith } from '../records/types';

const fields = { addressId: id };

export type AddressFavourite = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    addressFavourite: AddressFavourite;
  }
}

/** One user's star on an address. Nobody else gets it. */
export const addressFavourite = defineEntity('addressFavourite', {
  fields,
  fixed: ['addressId'],
  refs: { addressId: links('address') },
  readers: (favourite) => only(favourite.createdBy),
  permit: ({ after }, { actor }) => (after.createdBy === actor.id ? undefined : FORBIDDEN),
});
