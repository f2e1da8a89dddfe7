export const addresses = {
  address: {
    make: ({ word }) => ({ name: word(), town: word() }),
    edits: [
      ({ word }) => ({ name: word() }),
      ({ word }) => ({ town: word() }),
      ({ word }) => ({ town: word(), street: word() }),
      ({ word }) => ({ notes: word(), kind: 'organisation' }),
    ],
  },
  addressFavourite: { make: async ({ id }) => ({ addressId: await id('address') }) },
  projectContact: {
    make: async ({ id, word }) => ({ projectId: await id('project'), addressId: await id('address'), role: word() }),
    edits: [({ word }) => ({ role: word() }), async ({ id }) => ({ addressId: await id('address') })],
  },
};
