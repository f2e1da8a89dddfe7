export const documents = {
  document: {
    make: async ({ word, file }) => ({ title: word(), fileKey: await file(), mime: 'application/pdf' }),
    edits: [
      ({ word }) => ({ title: word() }),
      async ({ file }) => ({ fileKey: await file() }),
      (_hand, { managersOnly }) => ({ managersOnly: !managersOnly }),
    ],
  },
};
