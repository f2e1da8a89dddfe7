export const tasks = {
  task: {
    make: async ({ word, id }) => ({ title: word(), projectId: await id('project') }),
    edits: [({ word }) => ({ title: word() }), (_hand, { done }) => ({ done: !done })],
  },
};
