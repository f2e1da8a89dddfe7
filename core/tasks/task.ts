import { z } from 'zod';
import { defineEntity, links } from '../records/entity';
import { date, id, name } from '../records/fields';
import { crewWrites } from '../records/permissions';
import type { RecordWith } from '../records/types';

const fields = {
  projectId: id.nullish(),
  title: name,
  dueDate: date.nullish(),
  assigneeId: id.nullish(),
  done: z.boolean().default(false),
};

export type Task = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    task: Task;
  }
}

export const task = defineEntity('task', {
  fields,
  refs: { projectId: links('project'), assigneeId: links('user') },
  search: (task) => [task.title],
  permit: crewWrites,
});
