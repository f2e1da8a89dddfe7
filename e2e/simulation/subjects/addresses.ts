export const addresses = {
  address: {
    make: ({ word }) => ({ name: word(), town: word() }),
    edits: [
      ({ word }) => ({ name: word() }),
      ({ word }) => ({ town: word() }),
      ({ word }) => ({ town: word(), street: word() }),
    ],
  },
};
