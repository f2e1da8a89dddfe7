const place = ({ next }) => ({ lat: 46 + next(), lon: 7 + next() });
const rename = ({ word }) => ({ name: word() });

export const projects = {
  user: {
    acts: [
      ({ engine, firm, pick }) => engine.update('user', firm.colleague.id, { role: pick(['worker', 'manager']) }),
      ({ engine, firm, word }) => engine.update('user', firm.worker.id, { name: word() }),
    ],
  },
  project: { make: rename, edits: [rename, ({ pick }) => ({ status: pick(['active', 'closed']) })] },
  site: {
    make: async (hand) => ({ ...rename(hand), ...place(hand), projectId: await hand.id('project') }),
    edits: [rename, place],
  },
  rescuePoint: { make: (hand) => ({ ...rename(hand), ...place(hand) }), edits: [rename, place] },
  emergencyNumber: {
    make: ({ word }) => ({ label: word(), number: '144' }),
    edits: [({ word }) => ({ label: word() })],
  },
};
