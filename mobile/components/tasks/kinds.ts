import type { Kinds } from '@/components/records/kind';
import { common } from '@/locales/common';
import { tasks } from '@/locales/tasks';

export const taskKinds: Kinds = {
  task: { label: tasks.task, fields: { title: common.name, projectId: common.project } },
};
