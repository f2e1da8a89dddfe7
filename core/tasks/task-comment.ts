import { defineEntity, partOf } from '../records/entity';
import { id, name } from '../records/fields';
import { crewWrites } from '../records/permissions';
import { FORBIDDEN } from '../records/problem';
import type { RecordWith } from '../records/types';

const fields = { taskId: id, text: name };

export type TaskComment = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    taskComment: TaskComment;
  }
}

export const taskComment = defineEntity('taskComment', {
  fields,
  fixed: ['taskId'],
  refs: { taskId: partOf('task') },
  lookups: ['taskId'],

  /** Nobody puts words into a colleague's mouth. */
  permit(change, context) {
    const { before, after } = change;
    const reworded = before && before.text !== after.text;
    return reworded && after.createdBy !== context.actor.id ? FORBIDDEN : crewWrites(change, context);
  },
});
