import { allowedSteps } from '@forestry/core/timber/status';

const rename = ({ word }) => ({ name: word() });
const timberOf = async ({ id, word }) => ({ woodListId: await id('woodList'), species: word(), assortment: word() });
const reclassify = [
  ({ word }) => ({ species: word() }),
  ({ word }) => ({ assortment: word() }),
  ({ below }) => ({ number: below(5) }),
  async ({ id }) => ({ woodListId: await id('woodList') }),
];
const lengthen = ({ below }) => ({ lengthM: 1 + below(9) });

export const timber = {
  letterhead: { make: rename, edits: [rename, ({ word }) => ({ certificate: word() })] },
  species: { make: rename, edits: [rename] },
  assortment: { make: rename, edits: [rename] },
  woodList: {
    make: async (hand) => ({ ...rename(hand), projectId: await hand.id('project') }),
    edits: [rename, ({ chance }) => ({ roundDown: chance(0.5) })],
  },
  logStack: {
    make: async (hand) => ({
      ...(await timberOf(hand)),
      method: hand.pick(['section', 'stems']),
      lengthM: 4,
      widthM: 3,
      heightsM: [1.15],
    }),
    edits: [
      ...reclassify,
      lengthen,
      ({ pick }) => ({ method: pick(['section', 'stems']) }),
      ({ pick, user }, { status }) => ({ status: pick(allowedSteps(status, user.role)) }),
    ],
  },
  stem: {
    make: async (hand) => ({ ...(await timberOf(hand)), lengthM: 5, diametersCm: [40] }),
    edits: [
      ...reclassify,
      lengthen,
      ({ below }) => ({ diametersCm: [20 + below(50)] }),
      async ({ one }) => ({ stackId: (await one('logStack', { where: { method: 'stems' } })).id }),
      () => ({ stackId: null }),
    ],
  },
  photo: {
    make: async ({ id, file, pick }) => ({
      ownerId: await id(pick(['logStack', 'document'])),
      remoteKey: await file(),
    }),
  },
};
