import { z } from 'zod';
import { defineEntity } from '../records/entity';
import { listOf, name } from '../records/fields';
import { parseRecord, type Values } from '../records/parse';
import { crewWrites } from '../records/permissions';
import { RuleError } from '../records/problem';
import type { RecordWith } from '../records/types';
import { workFields } from './task';

const templateTask = z.object({
  ...workFields,
  /** Days from the start date. Without it the task is undated. */
  offsetDays: z.int().min(0).max(36_500).nullish(),
  checklist: listOf(name).nullish(),
});
export type TemplateTask = z.output<typeof templateTask>;

/** Checks one task by itself, so that a problem names the task's own field. */
export function parseTemplateTask(input: Values): TemplateTask {
  const parsed = parseRecord({ schema: templateTask, defaulted: [] }, input);
  if (parsed.problems) throw new RuleError(parsed.problems);
  return parsed.values as TemplateTask;
}

const fields = { name, tasks: listOf(templateTask).min(1) };

export type TaskTemplate = RecordWith<typeof fields>;
declare module '../records/types' {
  interface Records {
    taskTemplate: TaskTemplate;
  }
}

export const taskTemplate = defineEntity('taskTemplate', {
  fields,
  sortName: (template) => template.name,
  permit: crewWrites,
});
