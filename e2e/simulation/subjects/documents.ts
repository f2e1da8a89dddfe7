import { replaceFile } from '@forestry/sync/documents/commands';

async function replace({ engine, id, file }) {
  const [documentId, fileKey] = [await id('document'), await file()];
  await engine.write((writer) => replaceFile(writer, documentId, { fileKey, mime: 'application/pdf' }));
}

async function removeVersion({ engine, id }) {
  await engine.remove('documentVersion', await id('documentVersion'));
}

export const documents = {
  documentType: { make: ({ word }) => ({ name: word() }) },
  document: {
    make: async ({ word, file }) => ({ title: word(), fileKey: await file(), mime: 'application/pdf' }),
    edits: [
      ({ word }) => ({ title: word() }),
      ({ word }) => ({ notes: word() }),
      async ({ id }) => ({ projectId: await id('project') }),
      async ({ file }) => ({ fileKey: await file() }),
      (_hand, { managersOnly }) => ({ managersOnly: !managersOnly }),
    ],
  },
  documentVersion: { acts: [replace, removeVersion] },
};
