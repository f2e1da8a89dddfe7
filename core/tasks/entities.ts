import type { Entity } from '../records/entity';
import { checklistItem } from './checklist-item';
import { task } from './task';
import { taskComment } from './task-comment';
import { taskTemplate } from './task-template';

export const taskEntities: readonly Entity[] = [task, checklistItem, taskComment, taskTemplate];
