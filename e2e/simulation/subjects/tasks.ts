import { assignTasks, postponeTasks } from '@forestry/sync/tasks/commands';
import { moveStep } from '@forestry/sync/tasks/checklist';
import { finishTasks, reopenTasks } from '@forestry/sync/tasks/finish';
import { applyTemplate } from '@forestry/sync/tasks/templates';

const retitle = ({ word }) => ({ title: word() });
const toggle = (_hand, { done }) => ({ done: !done });
const someDate = ({ below }) => `2027-0${1 + below(9)}-${10 + below(19)}`;
const taskIds = async ({ one }, done) => [(await one('task', { where: { done } })).id];
const finish = async (hand) => finishTasks(hand.engine, await taskIds(hand, false));

export const tasks = {
  task: {
    make: async (hand) => ({
      title: hand.word(),
      projectId: await hand.id('project'),
      dueDate: someDate(hand),
      repeat: hand.pick([null, 'FREQ=DAILY', 'FREQ=MONTHLY;COUNT=3']),
      repeatFromCompletion: hand.chance(0.3),
    }),
    edits: [retitle, toggle, ({ word }) => ({ notes: word() })],
    acts: [
      finish,
      finish,
      async (hand) => reopenTasks(hand.engine, await taskIds(hand, true)),
      async (hand) => assignTasks(hand.engine, await taskIds(hand, false), await hand.id('user')),
      async (hand) => postponeTasks(hand.engine, await taskIds(hand, false), someDate(hand)),
    ],
  },
  checklistItem: {
    make: async ({ word, id }) => ({ title: word(), taskId: await id('task') }),
    edits: [retitle, toggle],
    acts: [async ({ engine, one, pick }) => moveStep(engine, await one('checklistItem'), pick([-1, 1]))],
  },
  taskComment: {
    make: async ({ word, id }) => ({ text: word(), taskId: await id('task') }),
    edits: [({ word }) => ({ text: word() })],
  },
  taskTemplate: {
    make: ({ word }) => ({ name: word(), tasks: [{ title: word(), offsetDays: 2, checklist: [word()] }] }),
    edits: [({ word }) => ({ name: word() })],
    acts: [async (hand) => applyTemplate(hand.engine, await hand.one('taskTemplate'), { startDate: someDate(hand) })],
  },
};
