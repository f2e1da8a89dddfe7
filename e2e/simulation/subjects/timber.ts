import { allowedSteps } from '@forestry/core/timber/status';

const rename = ({ word }) => ({ name: word() });
const timberOf = async ({ id, word }) => ({ woodListId: await id('woodList'), species: word(), assortment: word() });
const reclassify = [
  ({ word }) => ({ species: word() }),
  ({ word }) => ({ assortment: word() }),
  async ({ id }) => ({ woodListId: await id('woodList') }),
];
const lengthen = ({ below }) => ({ lengthM: 1 + below(9) });

export const timber = {
  species: { make: rename, edits: [rename] },
  assortment: { make: rename, edits: [rename] },
  woodList: { make: async (hand) => ({ ...rename(hand), projectId: await hand.id('project') }), edits: [rename] },
  logStack: {
    make: async (hand) => ({ ...(await timberOf(hand)), method: 'section', lengthM: 4, widthM: 3, heightsM: [1.15] }),
    edits: [
      ...reclassify,
      lengthen,
      ({ pick, user }, { status }) => ({ status: pick(allowedSteps(status, user.role)) }),
    ],
  },
  stem: {
    make: async (hand) => ({ ...(await timberOf(hand)), lengthM: 5, diametersCm: [40] }),
    edits: [...reclassify, lengthen, ({ below }) => ({ diametersCm: [20 + below(50)] })],
  },
  photo: {
    make: async ({ id, file, pick }) => ({
      ownerId: await id(pick(['logStack', 'document'])),
      remoteKey: await file(),
    }),
  },
};
