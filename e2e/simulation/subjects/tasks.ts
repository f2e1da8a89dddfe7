const retitle = ({ word }) => ({ title: word() });
const toggle = (_hand, { done }) => ({ done: !done });

export const tasks = {
  task: {
    make: async ({ word, id }) => ({ title: word(), projectId: await id('project') }),
    edits: [retitle, toggle],
  },
  checklistItem: {
    make: async ({ word, id }) => ({ title: word(), taskId: await id('task') }),
    edits: [retitle, toggle],
  },
  taskComment: {
    make: async ({ word, id }) => ({ text: word(), taskId: await id('task') }),
    edits: [({ word }) => ({ text: word() })],
  },
  taskTemplate: {
    make: ({ word }) => ({ name: word(), tasks: [{ title: word() }] }),
    edits: [({ word }) => ({ name: word() })],
  },
};
