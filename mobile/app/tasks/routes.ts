import { anId, needing } from '../guards';
import { TaskScreen } from './task';
import { TaskFormScreen } from './task-form';
import { TasksScreen } from './tasks';
import { TemplateScreen } from './template';
import { TemplatesScreen } from './templates';

export const taskRoutes = {
  Tasks: TasksScreen,
  Task: needing(TaskScreen, anId),
  TaskForm: TaskFormScreen,
  TaskTemplates: TemplatesScreen,
  TaskTemplate: needing(TemplateScreen, anId),
};
