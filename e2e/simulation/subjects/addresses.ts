import { linkContact, unlinkContact } from '@forestry/sync/addresses/links';
import { setFavourite } from '@forestry/sync/addresses/book';

export const addresses = {
  address: {
    make: ({ word }) => ({ name: word(), town: word() }),
    edits: [
      ({ word }) => ({ name: word() }),
      ({ word }) => ({ town: word() }),
      ({ word }) => ({ town: word(), street: word() }),
      ({ word }) => ({ notes: word(), kind: 'organisation' }),
      async ({ id }) => ({ mergedIntoId: await id('address') }),
    ],
  },
  addressFavourite: {
    make: async ({ id }) => ({ addressId: await id('address') }),
    acts: [async ({ engine, id, chance }) => setFavourite(engine, await id('address'), chance(0.5))],
  },
  projectContact: {
    make: async ({ id, word }) => ({ projectId: await id('project'), addressId: await id('address'), role: word() }),
    edits: [({ word }) => ({ role: word() }), async ({ id }) => ({ addressId: await id('address') })],
    acts: [
      async ({ engine, id, word }) =>
        linkContact(engine, { projectId: await id('project'), addressId: await id('address') }, word()),
      async ({ engine, one }) => unlinkContact(engine, await one('projectContact')),
    ],
  },
};
